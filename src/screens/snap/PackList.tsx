import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner, Button, Column, SkeletonList, Text, Touchable } from '../../components/ui';
import { useIsOnline, useSession, useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import { createStyles, radius, spacing } from '../../theme';
import type { PackOffer, PackPurchase } from './usePackPurchase';

interface PackRowProps {
  offer: PackOffer;
  isSelected: boolean;
  onPress: () => void;
}

function PackRow({ offer, isSelected, onPress }: PackRowProps): ReactNode {
  const styles = useStyles();
  const name = t('snap.balance', { count: offer.snapCount });
  return (
    <Touchable
      role="radio"
      label={`${name}, ${offer.price}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.pack, isSelected && styles.selectedPack]}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      <Column isFlexible>
        <Text variant="headline">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`snap.buy.packDetails.${offer.id}`)}
        </Text>
      </Column>
      <Text variant="headline" color={isSelected ? 'primary' : 'text'} isTabular>
        {offer.price}
      </Text>
    </Touchable>
  );
}

function PackOptions({ purchase }: { purchase: PackPurchase }): ReactNode {
  const { billing } = useSession().services;
  if (!billing.isAvailable) {
    return (
      <Banner
        tone="neutral"
        title={t('errors.billing_unavailable')}
        message={t('snap.buy.unavailable')}
      />
    );
  }
  if (!purchase.offers) return <SkeletonList rowCount={3} />;
  if (purchase.offers.length === 0) {
    const action = { label: t('common.retry'), onPress: purchase.reloadOffers };
    return <Banner tone="error" title={t('snap.buy.pricesFailed')} action={action} />;
  }
  return (
    <Column role="radiogroup" gap="sm">
      {purchase.offers.map((offer) => (
        <PackRow
          key={offer.id}
          offer={offer}
          isSelected={offer === purchase.selectedOffer}
          onPress={() => purchase.selectPack(offer.id)}
        />
      ))}
    </Column>
  );
}

/** The packs on sale, or why there are none, below any purchase that awaits confirmation. */
export function PackList({ purchase }: { purchase: PackPurchase }): ReactNode {
  const { pendingReceipts, redeemPendingReceipts } = useSessionStore('purchases', (state) => state);
  return (
    <Column gap="md">
      {pendingReceipts.length > 0 && !purchase.isBuying && (
        <Banner
          tone="warning"
          icon={Clock}
          title={t('snap.buy.pending')}
          message={t('snap.buy.pendingDetail')}
          action={{ label: t('common.retry'), onPress: redeemPendingReceipts }}
        />
      )}
      <PackOptions purchase={purchase} />
    </Column>
  );
}

export function BuyPackButton({ purchase }: { purchase: PackPurchase }): ReactNode {
  const isOnline = useIsOnline();
  if (!purchase.selectedOffer) return null;
  const { snapCount, price } = purchase.selectedOffer;
  return (
    <Button
      label={t('snap.buy.buyPack', { pack: t('snap.balance', { count: snapCount }), price })}
      isBusy={purchase.isBuying}
      isDisabled={!isOnline}
      onPress={purchase.buySelectedPack}
    />
  );
}

const useStyles = createStyles((colors) => ({
  pack: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    minHeight: 68,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPack: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  radio: {
    width: 22,
    height: 22,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.placeholder,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.primary },
}));
