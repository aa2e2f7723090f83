import { countPlannedTaxes, formatRate, type ImportPlan } from '@snaptill/domain';
import Percent from 'lucide-react-native/icons/percent';
import { useMemo, type ReactNode } from 'react';

import { Banner, Card, Divider, ValueRow } from '../../../components/ui';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSession, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { CardHeading } from '../CardHeading';

const MAX_LISTED_TAX_COUNT = 8;

interface TaxSummaryProps {
  plan: ImportPlan;
  /** The file's tax columns that match none of the seller's taxes. */
  unmappedTaxHeaders: readonly string[];
}

/** Says that prices include tax, which taxes will apply, and which taxes of the file will not. */
export function TaxSummary({ plan, unmappedTaxHeaders }: TaxSummaryProps): ReactNode {
  const navigation = useAppNavigation();
  const { locale } = useSession().services.device;
  const taxes = useSessionStore('taxes', (state) => state.taxes);
  const { taxCounts, untaxedCount } = useMemo(() => countPlannedTaxes(plan, taxes), [plan, taxes]);

  const rows = [
    ...taxCounts.map(({ tax: { name, ratePct }, productCount }) => ({
      label: t('csv.preview.tax', { name, rate: formatRate(ratePct, locale) }),
      count: productCount,
    })),
    { label: t('csv.preview.noTax'), count: untaxedCount },
  ].filter(({ count }) => count > 0);
  const unknownNames = [
    ...unmappedTaxHeaders.map((header) => `“${header}”`),
    ...plan.unknownTaxRates.map((ratePct) => `${formatRate(ratePct, locale)}%`),
  ];

  return (
    <>
      <Card>
        <CardHeading
          icon={Percent}
          title={t('csv.preview.taxTitle')}
          hint={t('csv.preview.taxHint')}
        />
        {rows.length > 0 && <Divider />}
        {rows.map(({ label, count }) => (
          <ValueRow key={label} label={label} value={t('csv.preview.productCount', { count })} />
        ))}
      </Card>
      {unknownNames.length > 0 && (
        <Banner
          tone="warning"
          title={t('csv.preview.unknownTaxes')}
          message={t('csv.preview.unknownTaxesHint', {
            names: unknownNames.slice(0, MAX_LISTED_TAX_COUNT).join(', '),
          })}
          action={{ label: t('csv.preview.addTax'), onPress: () => navigation.navigate('TaxForm') }}
        />
      )}
    </>
  );
}
