import { parseRate, splitPrice, toMinorUnits } from '@snaptill/domain';
import type { ReactNode } from 'react';

import { Card, Section, ValueRow } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { t } from '../../../i18n';

const EXAMPLE_PRICE = 100;

/** Shows what the typed rate takes out of a round price. */
export function TaxExample({ rateText }: { rateText: string }): ReactNode {
  const money = useMoney();
  const rate = parseRate(rateText);
  if (!rate.ok) return null;

  const priceMinor = toMinorUnits(EXAMPLE_PRICE, money.currency);
  const { netMinor } = splitPrice(priceMinor, [
    { taxId: 'example', name: '', ratePct: rate.ratePct },
  ]);
  return (
    <Section title={t('taxes.example', { price: money.format(priceMinor) })}>
      <Card>
        <ValueRow label={t('taxes.exampleNet')} value={money.format(netMinor)} />
        <ValueRow label={t('taxes.exampleTax')} value={money.format(priceMinor - netMinor)} />
      </Card>
    </Section>
  );
}
