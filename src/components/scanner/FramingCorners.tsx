import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '../../theme';

const CORNER_SIZE = 40;
const STROKE_WIDTH = 4;

export type FrameShape = 'square' | 'barcode';

/** Four corners that mark where to aim the camera. They shrink to fit the available height. */
export function FramingCorners({ shape }: { shape: FrameShape }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, styles[shape]]}>
      <View style={[styles.corner, styles.topLeft]} />
      <View style={[styles.corner, styles.topRight]} />
      <View style={[styles.corner, styles.bottomRight]} />
      <View style={[styles.corner, styles.bottomLeft]} />
      {shape === 'barcode' && <View style={styles.scanLine} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { width: '80%', maxWidth: 320, flexShrink: 1, justifyContent: 'center' },
  square: { height: 300 },
  barcode: { height: 170 },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderColor: colors.onBrand,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
  scanLine: {
    height: 2,
    marginHorizontal: CORNER_SIZE / 2,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
    boxShadow: `0 0 10px ${colors.accent}`,
  },
}));
