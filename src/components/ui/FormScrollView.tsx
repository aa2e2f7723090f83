import { createContext, useCallback, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { spacing } from '../../theme';
import { getRevealingOffset } from './getRevealingOffset';

/** Scrolls `field` into view. Its identity changes when the keyboard resizes the viewport. */
export const RevealFieldContext = createContext<((field: View) => void) | undefined>(undefined);

/**
 * A scroll view that keeps its focused `Field` visible, with the label and the message. The
 * platforms reveal only the caret, and iOS does not account for a footer above the keyboard.
 */
export function FormScrollView({
  contentContainerStyle,
  children,
  ...scrollProps
}: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  const revealField = useCallback(
    (field: View) => {
      if (viewportHeight === 0 || !contentRef.current) return;
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const bounds = { top: top - spacing.sm, bottom: top + height + spacing.sm };
        const y = getRevealingOffset(bounds, offsetRef.current, viewportHeight);
        if (y !== offsetRef.current) scrollRef.current?.scrollTo({ y });
      });
    },
    [viewportHeight],
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      ref={scrollRef}
      contentContainerStyle={styles.container}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} style={contentContainerStyle}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
