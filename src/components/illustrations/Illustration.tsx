import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { SHORT_SCREEN_HEIGHT, useTheme } from '../../theme';
import { drawings } from './drawings';

export type IllustrationName = keyof typeof drawings;

/** A line drawing on a tinted disc, smaller on a short screen. */
export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const { colors } = useTheme();
  const height = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 96 : 144;
  return (
    <Svg aria-hidden width={(height * 4) / 3} height={height} viewBox="0 0 160 120">
      <Circle cx={80} cy={60} r={56} fill={colors.primaryTint} />
      <Ellipse cx={80} cy={104} rx={42} ry={4} fill={colors.primary} opacity={0.14} />
      <Path d="M18 26l2 6 6 2-6 2-2 6-2-6-6-2 6-2z" fill={colors.accent} />
      <Circle cx={144} cy={82} r={3.5} fill={colors.accent} />
      <Circle cx={138} cy={24} r={2.5} fill={colors.primary} opacity={0.4} />
      <G
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {drawings[name](colors)}
      </G>
    </Svg>
  );
}
