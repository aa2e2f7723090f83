import type { ReactNode } from 'react';

import { Banner, Card, Column, Divider, Section, ValueRow } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { t } from '../../../i18n';
import type { PeriodReport } from '../../../stores/sales/periods';
import { formatLocalDate } from '../formatSaleDates';
import { BestSellersSection, PaymentMethodsSection, TaxesSection } from './ReportSections';
import { TakingsChart } from './TakingsChart';
import { TakingsHeading } from './TakingsHeading';

const CHART_HEIGHT = 112;

interface CurrencyReportProps {
  report: PeriodReport;
  isCurrencyNamed: boolean;
}

/** The full breakdown of one currency's sales. */
export function CurrencyReport({ report, isCurrencyNamed }: CurrencyReportProps): ReactNode {
  const money = useMoney(report.currency);
  const { takingsMinor, refundsMinor, refundCount, saleCount, days } = report;

  return (
    <>
      <Card>
        <TakingsHeading report={report} isCurrencyNamed={isCurrencyNamed} />
        <TakingsChart days={report.chartDays} money={money} height={CHART_HEIGHT} hasScale />
        <Divider />
        <Column gap="sm">
          <ValueRow
            label={t('sales.report.refunds', { count: refundCount })}
            value={money.format(0 - refundsMinor)}
          />
          <ValueRow
            label={t('sales.report.afterRefunds')}
            value={money.format(takingsMinor - refundsMinor)}
            isStrong
          />
        </Column>
      </Card>
      {saleCount + refundCount === 0 && <Banner tone="neutral" title={t('sales.report.empty')} />}
      <PaymentMethodsSection report={report} money={money} />
      <TaxesSection report={report} money={money} />
      <BestSellersSection report={report} money={money} />
      {days.length > 1 && (
        <Section title={t('sales.report.byDay')}>
          <Card>
            {[...days].reverse().map((day) => (
              <ValueRow
                key={day.localDate}
                label={formatLocalDate(day.localDate, 'date', money.locale)}
                value={money.format(day.takingsMinor)}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
