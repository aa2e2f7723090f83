import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon, type IconComponent } from '../../../components/ui';
import { radius, SHORT_SCREEN_HEIGHT, toneColors, useTheme, type Tone } from '../../../theme';

const PULSE_DURATION_MS = 1_600;
/** The diameter of the solid disc, as a fraction of the mark's. */
const DISC_SCALE = 0.6;

function Pulse({ color }: { color: string }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);
  const pulse = useAnimatedStyle(() => ({
    opacity: 0.45 * (1 - progress.get()),
    transform: [{ scale: DISC_SCALE + 0.6 * progress.get() }],
  }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.circle, { backgroundColor: color }, pulse]}
    />
  );
}

interface StatusMarkProps {
  icon: IconComponent;
  tone: Tone;
  isPulsing: boolean;
}

export function StatusMark({ icon, tone, isPulsing }: StatusMarkProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const size = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 88 : 160;
  const color = colors[toneColors[tone].foreground];
  const discSize = size * DISC_SCALE;

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: `${color}1F` }]}
    >
      {isPulsing && !isMotionReduced && <Pulse color={color} />}
      <View style={[styles.circle, { width: discSize, height: discSize, backgroundColor: color }]}>
        <Icon icon={icon} size={discSize / 2} color="background" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
