import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PickerField, Row } from '../../../components/ui';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { getDeviceDate } from '../../../stores/csv/exportPeriods';

/** Ten years, the longest that tax offices commonly ask for. */
const MONTH_COUNT = 120;

interface DateFieldsProps {
  boundary: 'from' | 'to';
  localDate: string;
  onChange: (localDate: string) => void;
}

/** Chooses a date as a month and a day of it. */
export function DateFields({ boundary, localDate, onChange }: DateFieldsProps): ReactNode {
  const { device } = useSession().services;
  const date = parseISO(localDate);
  const monthOptions = useMemo(() => {
    const monthFormat = new Intl.DateTimeFormat(device.locale, { month: 'short', year: 'numeric' });
    const currentMonth = startOfMonth(device.getTime());
    return Array.from({ length: MONTH_COUNT }, (_item, index) => {
      const month = subMonths(currentMonth, index);
      return { value: getDeviceDate(month), label: monthFormat.format(month) };
    });
  }, [device]);
  const dayOptions = Array.from({ length: getDaysInMonth(date) }, (_item, index) => ({
    value: String(index + 1),
    label: String(index + 1),
  }));

  function changeDate(month: Date, day: number): void {
    onChange(getDeviceDate(setDate(month, Math.min(day, getDaysInMonth(month)))));
  }

  return (
    <Row gap="sm" align="flex-end">
      <PickerField
        label={t(`csv.export.${boundary}.month`)}
        value={getDeviceDate(startOfMonth(date))}
        options={monthOptions}
        onChange={(month) => changeDate(parseISO(month), date.getDate())}
        style={styles.month}
      />
      <PickerField
        label={t(`csv.export.${boundary}.day`)}
        value={String(date.getDate())}
        options={dayOptions}
        onChange={(day) => changeDate(date, Number(day))}
        style={styles.day}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ month: { flex: 3 }, day: { flex: 2 } });
