import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '../../theme';

interface BrandGradientProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function BrandGradient({ style, children }: BrandGradientProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.brand, colors.brandDeep]} style={style}>
      {children}
    </LinearGradient>
  );
}
