import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, useTheme, type ColorName, type TextVariant } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, so that amounts line up and do not jitter. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { lineHeight, ...font } = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        font,
        // iOS scales the font but not lineHeight, so a frame that is rounded down shrinks it to 4 pt.
        textProps.adjustsFontSizeToFit ? { minHeight: lineHeight } : { lineHeight },
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
