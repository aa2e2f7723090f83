import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Row, Text } from '../../../components/ui';
import type { Money } from '../../../hooks/useMoney';
import { t } from '../../../i18n';
import type { ChartDay } from '../../../stores/sales/periods';
import { createStyles, spacing } from '../../../theme';
import { formatLocalDate } from '../formatSaleDates';

const MAX_LABELLED_DAY_COUNT = 7;
const MIN_BAR_HEIGHT = 3;
const EMPTY_CHART_HEIGHT = 16;

interface TakingsChartProps {
  days: readonly ChartDay[];
  money: Money;
  height: number;
  /** Draws a line at the best day's takings, with their amount. */
  hasScale?: boolean;
}

function describeChart(days: readonly ChartDay[], { locale, format }: Money): string {
  const descriptions = days
    .filter((day) => day.takingsMinor > 0)
    .map((day) => `${formatLocalDate(day.localDate, 'date', locale)}: ${format(day.takingsMinor)}`);
  return t('sales.summary.chart', {
    days: descriptions.join('; ') || t('sales.summary.emptyChart'),
  });
}

export function TakingsChart({ days, money, height, hasScale }: TakingsChartProps): ReactNode {
  const styles = useStyles();
  const maximumMinor = Math.max(...days.map((day) => day.takingsMinor));
  const isDense = days.length > MAX_LABELLED_DAY_COUNT;
  const labelledIndexes = [0, Math.floor(days.length / 2), days.length - 1];
  const labelledDays = isDense ? days.filter((_, index) => labelledIndexes.includes(index)) : days;

  return (
    <Column accessible role="img" aria-label={describeChart(days, money)} gap="xs">
      {hasScale && maximumMinor > 0 && (
        <View style={styles.scale}>
          <Text variant="caption" color="placeholder" align="right" isTabular>
            {money.format(maximumMinor)}
          </Text>
        </View>
      )}
      <Row
        align="flex-end"
        style={{
          height: maximumMinor > 0 ? height : EMPTY_CHART_HEIGHT,
          gap: isDense ? 3 : spacing.sm,
        }}
      >
        {days.map(({ localDate, takingsMinor, isInPeriod }) => (
          <View
            key={localDate}
            style={[
              styles.bar,
              { height: Math.max(MIN_BAR_HEIGHT, (height * takingsMinor) / (maximumMinor || 1)) },
              !isDense && styles.wideBar,
              takingsMinor > 0 && (isInPeriod ? styles.periodBar : styles.earlierBar),
            ]}
          />
        ))}
      </Row>
      <Row gap="sm" justify="space-between">
        {labelledDays.map(({ localDate }, index) => (
          <Text
            key={localDate}
            variant={index === labelledDays.length - 1 ? 'captionStrong' : 'caption'}
            color={index === labelledDays.length - 1 ? 'text' : 'placeholder'}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={[styles.label, !isDense && styles.dayLabel]}
          >
            {formatLocalDate(localDate, isDense ? 'shortDate' : 'weekday', money.locale)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  scale: { marginBottom: -spacing.xs, borderBottomWidth: 1, borderColor: colors.border },
  bar: { flex: 1, borderRadius: 2, backgroundColor: colors.border },
  wideBar: { borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  periodBar: { backgroundColor: colors.accent },
  earlierBar: { backgroundColor: colors.accent, opacity: 0.3 },
  label: { fontSize: 12 },
  dayLabel: { flex: 1 },
}));
