import type { ReactNode } from 'react';

import { Button, Column, Dialog, Text } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

interface CancelPaymentDialogProps {
  onConfirm: () => void;
  onClose: () => void;
}

/** Unlike `useConfirm`'s dialog, this one can be withdrawn when the payment's result arrives. */
export function CancelPaymentDialog({ onConfirm, onClose }: CancelPaymentDialogProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Dialog isOpen title={t('checkout.payment.confirmCancel.title')} onClose={onClose}>
      <Text variant="rowBody" color="textSecondary">
        {t(`checkout.payment.confirmCancel.${isOnline ? 'message' : 'offlineMessage'}`)}
      </Text>
      <Column gap="sm" style={{ marginTop: spacing.sm }}>
        <Button
          label={t('checkout.payment.confirmCancel.confirm')}
          variant="danger"
          onPress={onConfirm}
        />
        <Button
          label={t('checkout.payment.confirmCancel.dismiss')}
          variant="secondary"
          onPress={onClose}
        />
      </Column>
    </Dialog>
  );
}
