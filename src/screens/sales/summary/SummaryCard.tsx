import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, Column, Divider, Icon, Row, Text, Touchable } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { t } from '../../../i18n';
import type { PeriodReport } from '../../../stores/sales/periods';
import { COMPACT_WIDTH, MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { TakingsChart } from './TakingsChart';
import { TakingsHeading } from './TakingsHeading';

const CHART_HEIGHT = 48;

interface SummaryCardProps {
  report: PeriodReport;
  isCurrencyNamed: boolean;
  /** Set for the first currency's card, which has the chart and the link to the report. */
  onOpenReport?: () => void;
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column accessible aria-label={`${label} ${value}`} style={styles.figure}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="rowTitle" isTabular>
        {value}
      </Text>
    </Column>
  );
}

export function SummaryCard({
  report,
  isCurrencyNamed,
  onOpenReport,
}: SummaryCardProps): ReactNode {
  const money = useMoney(report.currency);
  // On a small phone the chart would push every sale off the screen. The report has it too.
  const hasChart = useWindowDimensions().width >= COMPACT_WIDTH;
  return (
    <Card>
      <TakingsHeading report={report} isCurrencyNamed={isCurrencyNamed} />
      {onOpenReport && (
        <>
          <Touchable
            label={t('sales.summary.openReportLabel')}
            onPress={onOpenReport}
            style={styles.link}
          >
            <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={1.2}>
              {t('sales.summary.openReport')}
            </Text>
            <Icon icon={ChevronRight} size={16} color="primary" />
          </Touchable>
          {hasChart && <TakingsChart days={report.chartDays} money={money} height={CHART_HEIGHT} />}
        </>
      )}
      <Divider />
      <Row gap="sm" style={styles.figures}>
        <Figure label={t('sales.methods.card')} value={money.format(report.cardMinor)} />
        <Figure label={t('sales.methods.cash')} value={money.format(report.cashMinor)} />
        <Figure label={t('sales.summary.refunds')} value={money.format(report.refundsMinor)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {
    position: 'absolute',
    top: 2,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
  },
  figures: { flexWrap: 'wrap' },
  figure: { flexGrow: 1, minWidth: '28%' },
});
