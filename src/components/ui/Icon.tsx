import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, toneColors, useTheme, type ColorName, type Tone } from '../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={2} />
    </View>
  );
}

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

/** An icon on its tone's tint. */
export function IconTile({ icon, tone = 'primary', size = 40, isRound }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, tint } = toneColors[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? radius.full : size * 0.3,
        backgroundColor: colors[tint],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}
