import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, radius, useTheme, type ColorName } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  plain: { foreground: 'textSecondary', fill: 'transparent' },
  tinted: { foreground: 'primary', fill: 'primaryTint' },
  filled: { foreground: 'onBrand', fill: 'brand' },
  header: { foreground: 'onBrand', fill: 'transparent' },
  viewfinder: { foreground: 'onBrand', fill: 'viewfinderControl' },
} satisfies Record<string, { foreground: ColorName; fill: ColorName }>;

interface IconButtonProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, fill } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={{
        width: size,
        height: size,
        borderRadius: variant === 'viewfinder' ? radius.full : radius.field,
        backgroundColor: colors[fill],
        alignItems: 'center',
        justifyContent: 'center',
        opacity: isDisabled ? 0.4 : 1,
      }}
    >
      <Icon icon={icon} size={22} color={foreground} />
    </Touchable>
  );
}
