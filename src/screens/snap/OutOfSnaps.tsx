import type { ReactNode } from 'react';

import { Button, EmptyState } from '../../components/ui';
import { t } from '../../i18n';
import { Screen } from '../shared/Screen';
import { BuyPackButton, PackList } from './PackList';
import { usePackPurchase } from './usePackPurchase';

/** Offers a pack in place of the camera. */
export function OutOfSnaps({ onAddManually }: { onAddManually: () => void }): ReactNode {
  const purchase = usePackPurchase();
  return (
    <Screen
      title={t('snap.title')}
      footer={
        <>
          <BuyPackButton purchase={purchase} />
          <Button
            label={t('inventory.addManually')}
            variant={purchase.selectedOffer ? 'secondary' : 'primary'}
            onPress={onAddManually}
          />
        </>
      }
    >
      <EmptyState
        illustration="snaps"
        title={t('snap.empty.title')}
        message={t('snap.empty.message')}
      />
      <PackList purchase={purchase} />
    </Screen>
  );
}
