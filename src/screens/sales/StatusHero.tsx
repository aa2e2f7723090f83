import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Column, HeroAmount, Icon, Text, type IconComponent } from '../../components/ui';
import {
  durationMs,
  radius,
  SHORT_SCREEN_HEIGHT,
  spacing,
  toneColors,
  useTheme,
  type Tone,
} from '../../theme';

export interface StatusHeroProps {
  /** Without one, a spinner shows. */
  icon?: IconComponent;
  tone: Tone;
  title: string;
  amount: string;
  /** For an amount that did not change hands. */
  isAmountMuted?: boolean;
  detail?: string;
}

/** A status mark above a large amount. */
export function StatusHero(props: StatusHeroProps): ReactNode {
  const { icon, tone, title, amount, isAmountMuted, detail } = props;
  const { colors } = useTheme();
  const { foreground, tint } = toneColors[tone];
  const size = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 40 : 52;

  return (
    <Column gap="xs" align="center">
      <Animated.View
        entering={ZoomIn.duration(durationMs.sheet)}
        style={[styles.halo, { backgroundColor: `${colors[foreground]}1F` }]}
      >
        <View
          style={[styles.disc, { width: size, height: size, backgroundColor: colors[foreground] }]}
        >
          {icon ? (
            <Icon icon={icon} size={size * 0.54} color={tint} />
          ) : (
            <ActivityIndicator color={colors[tint]} />
          )}
        </View>
      </Animated.View>
      <Text variant="headline" color={foreground} align="center" role="heading">
        {title}
      </Text>
      <HeroAmount
        align="center"
        color={isAmountMuted ? 'placeholder' : 'text'}
        aria-label={`${title} ${amount}`}
      >
        {amount}
      </HeroAmount>
      {detail && (
        <Text variant="rowBody" color="textSecondary" align="center" style={styles.detail}>
          {detail}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  halo: { padding: spacing.sm, marginBottom: spacing.xs, borderRadius: radius.full },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  detail: { maxWidth: 320 },
});
