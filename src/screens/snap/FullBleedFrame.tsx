import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { ViewfinderChip } from './ViewfinderChip';

interface FullBleedFrameProps {
  chipText: string;
  children: ReactNode;
}

/** Draws a close button and a chip over `children`, where the viewfinder has them. */
export function FullBleedFrame({ chipText, children }: FullBleedFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  return (
    <View style={styles.frame}>
      {children}
      <Row justify="space-between" style={[styles.bar, { top: insets.top + spacing.md }]}>
        <IconButton
          label={t('common.close')}
          icon={X}
          variant="viewfinder"
          onPress={navigation.goBack}
        />
        <ViewfinderChip text={chipText} />
        <View style={styles.spacer} />
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.viewfinder },
  bar: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  spacer: { width: MIN_TOUCH_SIZE },
}));
