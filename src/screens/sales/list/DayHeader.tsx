import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/ui';
import { useSession, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { subtractDays } from '../../../stores/sales/periods';
import { spacing } from '../../../theme';
import { formatLocalDate } from '../formatSaleDates';

function describeDate(localDate: string, today: string, locale: string): string {
  if (localDate === today) return t('sales.list.today');
  if (localDate === subtractDays(today, 1)) return t('sales.list.yesterday');
  const isThisYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(localDate, isThisYear ? 'date' : 'dateWithYear', locale);
}

export function DayHeader({ localDate }: { localDate: string }): ReactNode {
  const { locale } = useSession().services.device;
  const today = useSessionStore('salesSummary', (state) => state.today);
  return (
    <Text variant="label" color="textSecondary" role="heading" style={styles.header}>
      {describeDate(localDate, today, locale)}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
