import { parseISO } from 'date-fns/parseISO';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { Banner, Button, Card, PickerField, showErrorToast } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline, useSession, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { countSalesInRange } from '../../../stores/csv/countSalesInRange';
import { EXPORT_PERIODS, getPeriodRange } from '../../../stores/csv/exportPeriods';
import { shareSales } from '../../../stores/csv/shareExports';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { CardHeading } from '../CardHeading';
import { DateFields } from './DateFields';

const PERIOD_CHOICES = [...EXPORT_PERIODS, 'custom'] as const;
type PeriodChoice = (typeof PERIOD_CHOICES)[number];

function formatDate(localDate: string, locale: string): string {
  const options = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  return parseISO(localDate).toLocaleDateString(locale, options);
}

export function SalesExportCard(): ReactNode {
  const session = useSession();
  const { device } = session.services;
  const isOnline = useIsOnline();
  const [period, setPeriod] = useState<PeriodChoice>('thisMonth');
  const [range, setRange] = useState(() => getPeriodRange('thisMonth', device.getTime()));
  const { fromLocalDate, toLocalDate } = range;
  const isReversed = fromLocalDate > toLocalDate;
  const unsyncedCount = useSessionStore('cashSales', ({ unsyncedSales }) =>
    countSalesInRange(unsyncedSales, range),
  );
  /** The range that the last export found no sales in. */
  const [emptyRange, setEmptyRange] = useState<typeof range>();

  const share = useAction(async () => {
    setEmptyRange(undefined);
    if (!(await shareSales(session, range))) setEmptyRange(range);
  }, showErrorToast);
  useAnnouncement(emptyRange && t('csv.export.noSales'));

  function selectPeriod(selected: PeriodChoice): void {
    setPeriod(selected);
    if (selected !== 'custom') setRange(getPeriodRange(selected, device.getTime()));
  }

  const dates = new Set(
    [fromLocalDate, toLocalDate].map((date) => formatDate(date, device.locale)),
  );
  return (
    <Card>
      <CardHeading
        icon={ReceiptText}
        tone="accent"
        title={t('csv.export.sales')}
        hint={t('csv.export.salesHint')}
      />
      <PickerField
        label={t('csv.export.period')}
        value={period}
        options={PERIOD_CHOICES.map((value) => ({
          value,
          label: t(`csv.export.periods.${value}`),
        }))}
        onChange={(value) => selectPeriod(value as PeriodChoice)}
        hint={period === 'custom' ? undefined : [...dates].join(' – ')}
      />
      {period === 'custom' && (
        <>
          <DateFields
            boundary="from"
            localDate={fromLocalDate}
            onChange={(localDate) => setRange({ ...range, fromLocalDate: localDate })}
          />
          <DateFields
            boundary="to"
            localDate={toLocalDate}
            onChange={(localDate) => setRange({ ...range, toLocalDate: localDate })}
          />
        </>
      )}
      {isReversed && <Banner tone="error" title={t('csv.export.reversedRange')} />}
      {emptyRange === range && (
        <Banner
          tone="primary"
          title={t('csv.export.noSales')}
          message={t('csv.export.noSalesHint')}
        />
      )}
      {isOnline && unsyncedCount > 0 && (
        <Banner
          tone="warning"
          title={t('csv.export.unsynced', { count: unsyncedCount })}
          message={t('csv.export.unsyncedHint')}
        />
      )}
      <OfflineBanner message={t('csv.export.offline')} />
      <Button
        label={t('csv.export.exportSales')}
        icon={Share}
        isDisabled={!isOnline || isReversed}
        isBusy={share.isBusy}
        onPress={share.run}
      />
    </Card>
  );
}
