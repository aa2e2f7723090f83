import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

/** Lays out its children top to bottom. */
export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: StackProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}

/** Lays out its children side by side, centred vertically by default. */
export function Row({ align = 'center', style, ...stackProps }: StackProps): ReactNode {
  return <Column {...stackProps} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
