import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  createStyles,
  MIN_TOUCH_SIZE,
  radius,
  shadows,
  spacing,
  useTheme,
  type ColorName,
} from '../../theme';
import { BrandGradient } from './BrandGradient';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onBrand',
  secondary: 'text',
  tinted: 'primary',
  ghost: 'primary',
  danger: 'onBrand',
  dangerGhost: 'error',
  /** On the brand fill or the camera. */
  inverse: 'brand',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'small';
  icon?: IconComponent;
  /** Replaces `label` for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  accessibilityLabel = label,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'placeholder' : LABEL_COLORS[variant];
  const isFilled = variant !== 'ghost' && variant !== 'dangerGhost';

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.base,
        styles[size],
        isDisabled && isFilled ? styles.disabled : styles[variant],
        style,
      ]}
    >
      {variant === 'primary' && !isDisabled && (
        <BrandGradient
          style={[
            StyleSheet.absoluteFill,
            { borderRadius: size === 'large' ? radius.card : radius.field },
          ]}
        />
      )}
      {isBusy ? (
        <ActivityIndicator color={colors[labelColor]} />
      ) : (
        icon && <Icon icon={icon} size={size === 'large' ? 20 : 18} color={labelColor} />
      )}
      <Text
        variant={size === 'large' ? 'headline' : 'rowTitle'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: 52, paddingHorizontal: spacing.md, borderRadius: radius.card },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, borderRadius: radius.field },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.brand, boxShadow: shadows.brand },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  tinted: { backgroundColor: colors.primaryTint },
  ghost: {},
  danger: { backgroundColor: colors.dangerFill },
  dangerGhost: {},
  inverse: { backgroundColor: colors.onBrand },
  disabled: { backgroundColor: colors.inset },
}));
