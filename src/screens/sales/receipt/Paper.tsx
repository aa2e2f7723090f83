import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { Column } from '../../../components/ui';
import { createStyles, radius, spacing, useTheme } from '../../../theme';

const TOOTH_COUNT = 26;
const TOOTH_WIDTH = 14;
const TOOTH_HEIGHT = 7;
const TOOTH_PATH = `l${TOOTH_WIDTH / 2} ${TOOTH_HEIGHT} l${TOOTH_WIDTH / 2} -${TOOTH_HEIGHT}`;
const EDGE_PATH = `M0 0 v1 ${TOOTH_PATH.repeat(TOOTH_COUNT)} v-1`;

/** A card with the serrated bottom edge of a till roll. */
export function Paper({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View>
      <View style={styles.sheet}>{children}</View>
      <Svg
        aria-hidden
        width="100%"
        height={TOOTH_HEIGHT + 2}
        viewBox={`0 0 ${TOOTH_COUNT * TOOTH_WIDTH} ${TOOTH_HEIGHT + 2}`}
        preserveAspectRatio="none"
        style={styles.edge}
      >
        <Path d={EDGE_PATH} fill={colors.surface} stroke={colors.border} />
      </Svg>
    </View>
  );
}

/** Rows under a dashed rule. It is drawn in SVG because iOS cannot dash a single border. */
export function PaperSection({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="md">
      <Svg aria-hidden width="100%" height={2}>
        <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors.borderStrong} strokeDasharray="4 4" />
      </Svg>
      <Column gap="sm">{children}</Column>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  edge: { marginTop: -1 },
}));
