import { getDecimalSeparator, MAX_LINE_QTY, parseDecimal } from '@snaptill/domain';
import { useState, type ReactNode } from 'react';

import { Button, Dialog, Row, Text, TextField } from '../../../components/ui';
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
  const [text, setText] = useState(String(line?.qty));
  const [error, setError] = useState<string>();

  const saveQty = (): void => {
    const parsed = parseDecimal(text, 0, getDecimalSeparator(services.device.locale));
    if (!parsed.ok || parsed.scaledValue < 1 || parsed.scaledValue > MAX_LINE_QTY) {
      return setError(t('checkout.quantity.outOfRange', { maximum: MAX_LINE_QTY }));
    }
    cart.getState().setQty(lineId, parsed.scaledValue);
    onClose();
  };

  const removeLine = (): void => {
    cart.getState().setQty(lineId, 0);
    onClose();
  };

  return (
    <Dialog title={t('checkout.quantity.title')} isOpen={line !== undefined} onClose={onClose}>
      <Text variant="rowBody" color="textSecondary" numberOfLines={2}>
        {line?.nameSnapshot}
      </Text>
      <TextField
        label={t('checkout.quantity.label')}
        value={text}
        error={error}
        inputMode="numeric"
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={saveQty}
      />
      <Row gap="sm">
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={onClose}
          style={{ flex: 1 }}
        />
        <Button label={t('common.save')} onPress={saveQty} style={{ flex: 1 }} />
      </Row>
      <Button
        label={t('checkout.quantity.remove')}
        variant="dangerGhost"
        size="small"
        onPress={removeLine}
      />
    </Dialog>
  );
}
