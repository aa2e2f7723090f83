import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, useTheme } from '../theme';
import { Text } from './ui';

interface ProductImageProps {
  name: string;
  uri: string | undefined;
  /** Width and height, unless `style` sets them. It also scales the initials. */
  size: number;
  style?: StyleProp<ViewStyle>;
}

function getInitials(name: string): string {
  const words = name.split(/[\s\p{P}\p{Sm}]+/u).filter(Boolean);
  return words
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

/** A product's photo, over its initials, which show when the photo is absent from this device. */
export function ProductImage({ name, uri, size, style }: ProductImageProps): ReactNode {
  const { swatches } = useTheme();
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const swatch = swatches[hash % swatches.length] ?? swatches[0];
  const fontSize = Math.max(12, Math.round(size * 0.34));

  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor: swatch.tint }, style]}
    >
      <Text
        variant="headline"
        allowFontScaling={false}
        style={{ color: swatch.foreground, fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitials(name)}
      </Text>
      {uri !== undefined && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit="cover"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
  },
});
