import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { HeaderPill } from '../../components/ui';
import { useIsOnline, useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import { COMPACT_WIDTH, createStyles, radius } from '../../theme';

/** Online, Offline or "3 to sync". On a narrow screen, Online is the dot alone. */
export function ConnectionPill(): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const pendingCount = useSessionStore('connection', (state) => state.pendingCount);
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;

  const status = t(isOnline ? 'common.connection.online' : 'common.connection.offline');
  const pending =
    pendingCount > 0 ? t('common.connection.pending', { count: pendingCount }) : undefined;

  return (
    <HeaderPill
      text={pending ?? (isOnline && isCompact ? undefined : status)}
      label={pending ? `${status}, ${pending}` : status}
      leading={<View style={[styles.dot, isOnline ? styles.online : styles.offline]} />}
    />
  );
}

const useStyles = createStyles((colors) => ({
  dot: { width: 8, height: 8, borderRadius: radius.full },
  online: { backgroundColor: colors.onlineDot },
  offline: { backgroundColor: colors.offlineDot },
}));
