import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme';

/** The logo, for the brand fill: a camera printing a receipt. assets/logo.svg has the same shapes. */
export function LogoMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        d="M12 9h7l3-4.3A4 4 0 0 1 25.3 3h13.4A4 4 0 0 1 42 4.7L45 9h7a8 8 0 0 1 8 8v17a8 8 0 0 1-8 8H12a8 8 0 0 1-8-8V17a8 8 0 0 1 8-8zM16 44.5h32V62l-4-3-4 3-4-3-4 3-4-3-4 3-4-3-4 3z"
        fill={colors.onBrand}
      />
      <Circle cx={32} cy={24.5} r={10} fill="none" stroke={colors.brand} strokeWidth={4} />
      <Circle cx={32} cy={24.5} r={4.5} fill={colors.accent} />
      <Path
        d="M51 17h.1M22.5 51.5h10M39 51.5h2.5"
        stroke={colors.brand}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
