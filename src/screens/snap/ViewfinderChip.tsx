import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { Icon, Row, Text } from '../../components/ui';
import { createStyles, radius, spacing } from '../../theme';

/** Shows the snaps balance on top of the camera, a photo or an ad. */
export function ViewfinderChip({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.chip}>
      <Icon icon={Sparkles} size={16} color="accent" />
      <Text variant="captionStrong" color="onBrand" isTabular maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.viewfinderControl,
  },
}));
