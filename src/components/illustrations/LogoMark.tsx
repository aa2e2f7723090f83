import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme';

/** The logo, for the brand fill: a receipt with a camera lens. assets/logo.svg has the same shapes. */
export function LogoMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        d="M10 14a10 10 0 0 1 10-10h24a10 10 0 0 1 10 10v46l-7.33-5-7.34 5L32 55l-7.33 5-7.34-5L10 60z"
        fill={colors.onBrand}
      />
      <Circle cx={32} cy={29} r={12} fill="none" stroke={colors.brand} strokeWidth={5} />
      <Circle cx={32} cy={29} r={5} fill={colors.accent} />
      <Circle cx={46} cy={13} r={2.5} fill={colors.brand} />
    </Svg>
  );
}
