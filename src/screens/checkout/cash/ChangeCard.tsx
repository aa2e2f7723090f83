import type { ReactNode } from 'react';

import { Card, Column, Divider, HeroAmount, Row, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useMoney } from '../../../hooks/useMoney';
import { t } from '../../../i18n';
import { createStyles, spacing } from '../../../theme';

interface ChangeCardProps {
  totalMinor: number;
  tenderedMinor: number;
}

function getHeadlineKey({
  totalMinor,
  tenderedMinor,
}: ChangeCardProps): 'toPay' | 'stillDue' | 'changeDue' {
  if (tenderedMinor >= totalMinor) return 'changeDue';
  return tenderedMinor > 0 ? 'stillDue' : 'toPay';
}

function Figure({ label, amount }: { label: string; amount: string }): ReactNode {
  return (
    <Column accessible aria-label={`${label} ${amount}`} align="center" isFlexible>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text
        variant={amount.length > 14 ? 'badge' : 'rowTitle'}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amount}
      </Text>
    </Column>
  );
}

/** The change, or what is still to pay, in large type above the total and the cash received. */
export function ChangeCard({ totalMinor, tenderedMinor }: ChangeCardProps): ReactNode {
  const styles = useStyles();
  const money = useMoney();
  const isCovered = tenderedMinor >= totalMinor;
  const headline = t(`checkout.cash.${getHeadlineKey({ totalMinor, tenderedMinor })}`);
  const difference = money.format(Math.abs(tenderedMinor - totalMinor));
  const summary = `${headline} ${difference}`;
  useAnnouncement(summary);

  return (
    <Card style={[styles.card, isCovered && styles.covered]}>
      <Column
        accessible
        aria-label={summary}
        align="center"
        justify="center"
        style={styles.headline}
      >
        <Text variant="label" color={isCovered ? 'success' : 'textSecondary'}>
          {headline}
        </Text>
        <HeroAmount color={isCovered ? 'success' : 'text'}>{difference}</HeroAmount>
      </Column>
      <Divider />
      <Row gap="sm">
        <Figure label={t('common.total')} amount={money.format(totalMinor)} />
        <Figure label={t('checkout.cash.received')} amount={money.format(tenderedMinor)} />
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexGrow: 1, padding: spacing.md, gap: spacing.sm },
  covered: { backgroundColor: colors.successTint, borderColor: `${colors.success}55` },
  headline: { flexGrow: 1 },
}));
