import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/ui';
import { t } from '../../../i18n';
import { CancelPaymentDialog } from './CancelPaymentDialog';

interface LivePaymentControlsProps {
  isCancelling: boolean;
  onCancel: () => void;
}

/**
 * While mounted, every way of going back asks to cancel the payment instead. Cancel asks too,
 * because it appears under the finger of a double tap on Collect payment.
 */
export function LivePaymentControls({
  isCancelling,
  onCancel,
}: LivePaymentControlsProps): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  usePreventRemove(true, () => setIsAsking(true));

  return (
    <>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        isBusy={isCancelling}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && !isCancelling && (
        <CancelPaymentDialog onConfirm={onCancel} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
