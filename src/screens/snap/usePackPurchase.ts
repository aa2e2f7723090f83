import { SNAP_PACKS, type SnapPack } from '@snaptill/domain';
import { useEffect, useState } from 'react';

import { showErrorToast } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useIsOnline, useSession } from '../../hooks/useSession';

export type PackOffer = SnapPack & { price: string };

export interface PackPurchase {
  /** Undefined while the prices load. Empty if the store returned none. */
  offers: readonly PackOffer[] | undefined;
  selectedOffer: PackOffer | undefined;
  isBuying: boolean;
  selectPack(packId: string): void;
  reloadOffers(): void;
  buySelectedPack(): void;
}

/** Loads the packs that the store sells, and buys the selected one. */
export function usePackPurchase(): PackPurchase {
  const { purchases, services } = useSession();
  const { billing } = services;
  const isOnline = useIsOnline();
  const [offers, setOffers] = useState<readonly PackOffer[]>();
  const [reloadCount, setReloadCount] = useState(0);
  const [selectedPackId, selectPack] = useState<string>();
  const buyPack = useAction(purchases.getState().buyPack, showErrorToast);

  useEffect(() => {
    billing.getPackPrices().then(
      (prices) =>
        setOffers(
          SNAP_PACKS.flatMap((pack) => {
            const price = prices[pack.id];
            return price ? [{ ...pack, price }] : [];
          }),
        ),
      () => setOffers([]),
    );
  }, [billing, isOnline, reloadCount]);

  const selectedOffer = offers?.find(({ id }) => id === selectedPackId) ?? offers?.[0];
  return {
    offers,
    selectedOffer,
    isBuying: buyPack.isBusy,
    selectPack,
    reloadOffers() {
      setOffers(undefined);
      setReloadCount(reloadCount + 1);
    },
    buySelectedPack() {
      if (selectedOffer) void buyPack.run(selectedOffer.id);
    },
  };
}
