import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { HeaderPill, Icon } from '../../components/ui';
import { useIsOnline, useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import { COMPACT_WIDTH, createStyles, radius } from '../../theme';

/** Online, Offline or "3 to sync". On a narrow screen: the dot alone, Offline or "3". */
export function ConnectionPill(): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const pendingCount = useSessionStore('connection', (state) => state.pendingCount);
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < COMPACT_WIDTH;

  const status = t(isOnline ? 'common.connection.online' : 'common.connection.offline');
  const pending =
    pendingCount > 0 ? t('common.connection.pending', { count: pendingCount }) : undefined;
  const compactStatus = isOnline ? undefined : status;
  const compactText = pending ? String(pendingCount) : compactStatus;

  return (
    <HeaderPill
      text={isCompact ? compactText : (pending ?? status)}
      label={pending ? `${status}, ${pending}` : status}
      leading={
        isOnline ? (
          <View style={styles.dot} />
        ) : (
          <Icon icon={CloudOff} size={14} color="offlineDot" />
        )
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.onlineDot },
}));
