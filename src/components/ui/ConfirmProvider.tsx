import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Column } from './Stack';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | undefined>(undefined);

/** Returns a function that asks the seller a question and resolves to whether they confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return confirm;
}

/** Shows one confirmation at a time, in the order of the requests. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const [request] = requests;

  const confirm = useCallback<Confirm>((confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) =>
      setRequests((queued) => [...queued, { ...confirmation, resolve }]),
    );
  }, []);

  const resolveRequest = (isConfirmed: boolean): void => {
    request?.resolve(isConfirmed);
    setRequests((queued) => queued.filter((other) => other !== request));
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog isOpen title={request.title} onClose={() => resolveRequest(false)}>
          <Text variant="rowBody" color="textSecondary">
            {request.message}
          </Text>
          <Column testID="confirmation" gap="sm" style={{ marginTop: spacing.sm }}>
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => resolveRequest(true)}
            />
            <Button
              label={request.cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={() => resolveRequest(false)}
            />
          </Column>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
