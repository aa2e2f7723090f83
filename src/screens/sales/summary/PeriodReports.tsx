import { Fragment, useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, Chip, Row, Skeleton } from '../../../components/ui';
import { useIsOnline, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { buildPeriodReports, PERIODS, type PeriodReport } from '../../../stores/sales/periods';

interface PeriodReportsProps {
  /** Called once per currency. */
  renderReport: (report: PeriodReport, reportIndex: number, reportCount: number) => ReactNode;
}

function ReportSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card>
        <Skeleton width={70} height={14} />
        <Skeleton width={160} height={32} />
        <Skeleton height={76} />
        <Skeleton height={40} />
      </Card>
    </View>
  );
}

/** The period chips, then the period's reports or the reason why they are unavailable. */
export function PeriodReports({ renderReport }: PeriodReportsProps): ReactNode {
  const isOnline = useIsOnline();
  const defaultCurrency = useSessionStore('profile', (state) => state.profile.currency);
  const { status, summaries, period, today, selectPeriod, start, retryLoad } = useSessionStore(
    'salesSummary',
    (state) => state,
  );
  useEffect(() => start(), [start]);
  const reports = useMemo(
    () => buildPeriodReports(summaries, { period, today, defaultCurrency }),
    [summaries, period, today, defaultCurrency],
  );

  function renderContent(): ReactNode {
    if (status === 'failed') {
      const action = { label: t('common.retry'), onPress: retryLoad };
      return <Banner tone="error" title={t('sales.summary.failed')} action={action} />;
    }
    if (status === 'loading' && isOnline) return <ReportSkeleton />;
    if (status === 'loading' && summaries.length === 0) {
      return <Banner tone="neutral" title={t('sales.summary.offline')} />;
    }
    return (
      <>
        {status === 'loading' && <Banner tone="neutral" title={t('sales.summary.unsyncedOnly')} />}
        {reports.map((report, index) => (
          <Fragment key={report.currency}>{renderReport(report, index, reports.length)}</Fragment>
        ))}
      </>
    );
  }

  return (
    <>
      <Row gap="sm" style={styles.chips}>
        {PERIODS.map((option) => (
          <Chip
            key={option}
            label={t(`sales.summary.periods.${option}`)}
            isSelected={option === period}
            onPress={() => selectPeriod(option)}
          />
        ))}
      </Row>
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({ chips: { flexWrap: 'wrap' } });
