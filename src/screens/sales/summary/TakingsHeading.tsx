import type { SalesReport } from '@snaptill/domain';
import type { ReactNode } from 'react';

import { Column, Text } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { t } from '../../../i18n';

interface TakingsHeadingProps {
  report: SalesReport;
  /** Set when the period has several currencies. */
  isCurrencyNamed: boolean;
}

/** The takings, with the number of sales and their average. */
export function TakingsHeading({ report, isCurrencyNamed }: TakingsHeadingProps): ReactNode {
  const { currency, takingsMinor, saleCount, averageSaleMinor } = report;
  const money = useMoney(currency);
  const title = isCurrencyNamed
    ? t('sales.summary.takingsIn', { currency })
    : t('sales.summary.takings');
  const takings = money.format(takingsMinor);

  return (
    <Column gap="xs">
      <Text variant="label" color="textSecondary" role="heading">
        {title}
      </Text>
      <Text
        variant="display"
        aria-label={`${title} ${takings}`}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {takings}
      </Text>
      <Text variant="caption" color="textSecondary">
        {saleCount === 0
          ? t('sales.summary.noSales')
          : t('sales.summary.countAndAverage', {
              sales: t('sales.summary.saleCount', { count: saleCount }),
              average: money.format(averageSaleMinor),
            })}
      </Text>
    </Column>
  );
}
