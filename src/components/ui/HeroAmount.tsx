import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { spacing, typography } from '../../theme';
import { Text, type TextProps } from './Text';

/** Width of a tabular Inter digit as a fraction of the font size. */
const CHARACTER_WIDTH = 0.62;

interface HeroAmountProps extends Pick<TextProps, 'color' | 'align' | 'aria-label'> {
  children: string;
}

/** A large amount that shrinks to stay on one line. */
export function HeroAmount({ children, ...textProps }: HeroAmountProps): ReactNode {
  const availableWidth = useWindowDimensions().width - 2 * spacing.xxl;
  const fontSize = Math.min(
    typography.hero.fontSize,
    availableWidth / (children.length * CHARACTER_WIDTH),
  );
  return (
    <Text
      variant="hero"
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ fontSize }}
      {...textProps}
    >
      {children}
    </Text>
  );
}
