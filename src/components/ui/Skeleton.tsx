import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { t } from '../../i18n';
import { radius, spacing, useTheme } from '../../theme';
import { RowGroup } from './Card';
import { Column, Row } from './Stack';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ width, height }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius.sm, backgroundColor: colors.border }, pulse]}
    />
  );
}

export function SkeletonList({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={44} height={44} />
            <Column gap="sm" isFlexible>
              <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={14} />
              <Skeleton width="35%" height={12} />
            </Column>
            <Skeleton width={52} height={14} />
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
