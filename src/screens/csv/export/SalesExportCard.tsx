import { parseISO } from 'date-fns/parseISO';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, Chip, Row, showErrorToast, showToast } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useIsOnline, useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import {
  EXPORT_PERIODS,
  getPeriodRange,
  type ExportPeriod,
} from '../../../stores/csv/exportPeriods';
import { shareSales } from '../../../stores/csv/shareExports';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { CardHeading } from '../CardHeading';
import { DateFields } from './DateFields';

function formatDate(localDate: string, locale: string): string {
  const options = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  return parseISO(localDate).toLocaleDateString(locale, options);
}

export function SalesExportCard(): ReactNode {
  const session = useSession();
  const { device } = session.services;
  const isOnline = useIsOnline();
  const [period, setPeriod] = useState<ExportPeriod | 'custom'>('thisMonth');
  const [range, setRange] = useState(() => getPeriodRange('thisMonth', device.getTime()));
  const { fromLocalDate, toLocalDate } = range;
  const isReversed = fromLocalDate > toLocalDate;

  const share = useAction(async () => {
    if (await shareSales(session, range)) return;
    showToast({
      tone: 'info',
      title: t('csv.export.noSales'),
      detail: t('csv.export.noSalesHint'),
    });
  }, showErrorToast);

  function selectPeriod(selected: typeof period): void {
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
      <Row gap="sm" style={styles.chips}>
        {[...EXPORT_PERIODS, 'custom' as const].map((name) => (
          <Chip
            key={name}
            label={t(`csv.export.periods.${name}`)}
            isSelected={name === period}
            onPress={() => selectPeriod(name)}
          />
        ))}
      </Row>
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
      {isReversed ? (
        <Banner tone="error" title={t('csv.export.reversedRange')} />
      ) : (
        <Banner tone="neutral" icon={CalendarRange} title={[...dates].join(' – ')} />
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

const styles = StyleSheet.create({ chips: { flexWrap: 'wrap' } });
