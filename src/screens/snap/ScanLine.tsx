import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../theme';

const SWEEP_DURATION_MS = 1_600;

/** A band of light that sweeps over its parent while a photo is being recognized. */
export function ScanLine(): ReactNode {
  const { accent } = useTheme().colors;
  const topPercent = useSharedValue(10);
  useEffect(() => {
    topPercent.set(withRepeat(withTiming(80, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [topPercent]);
  const position = useAnimatedStyle(() => ({ top: `${topPercent.get()}%` }));

  if (useReducedMotion()) return null;
  return (
    <Animated.View style={[styles.band, position]}>
      <LinearGradient
        colors={[`${accent}00`, `${accent}55`, accent, `${accent}55`, `${accent}00`]}
        locations={[0, 0.48, 0.5, 0.52, 1]}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0, height: 120 },
});
