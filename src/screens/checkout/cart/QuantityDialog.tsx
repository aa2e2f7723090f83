import { MAX_LINE_QTY } from '@snaptill/domain';
import { useEffect, type ReactNode } from 'react';

import { QuantityPrompt } from '../../../components/QuantityPrompt';
import { Button } from '../../../components/ui';
import { useSession, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { findLine } from '../../../stores/checkout/cartLines';

interface QuantityDialogProps {
  lineId: string;
  onClose: () => void;
}

export function QuantityDialog({ lineId, onClose }: QuantityDialogProps): ReactNode {
  const { cart, services } = useSession();
  const line = useSessionStore('cart', ({ lines }) => findLine(lines, lineId));
  const isRemoved = line === undefined;

  useEffect(() => {
    if (isRemoved) onClose();
  }, [isRemoved, onClose]);

  if (isRemoved) return null;
  const { setQty } = cart.getState();
  return (
    <QuantityPrompt
      name={line.nameSnapshot}
      qty={line.qty}
      maximum={MAX_LINE_QTY}
      locale={services.device.locale}
      onSave={(qty) => setQty(lineId, qty)}
      onClose={onClose}
    >
      <Button
        label={t('checkout.quantity.remove')}
        variant="dangerGhost"
        size="small"
        onPress={() => setQty(lineId, 0)}
      />
    </QuantityPrompt>
  );
}
