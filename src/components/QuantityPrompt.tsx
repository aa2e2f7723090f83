import { getDecimalSeparator, parseDecimal } from '@snaptill/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../i18n';
import { Button, Dialog, Row, Text, TextField } from './ui';

interface QuantityPromptProps {
  /** What is counted. */
  name: string;
  qty: number;
  maximum: number;
  locale: string;
  /** Receives a whole number from 1 to `maximum`. `onClose` is called next. */
  onSave: (qty: number) => void;
  onClose: () => void;
  /** Further actions, below Cancel and Save. */
  children?: ReactNode;
}

/** A dialog for typing a stepper's value. It is open while it is mounted. */
export function QuantityPrompt(props: QuantityPromptProps): ReactNode {
  const { name, qty, maximum, locale, onSave, onClose, children } = props;
  const [text, setText] = useState(String(qty));
  const [error, setError] = useState<string>();

  const saveQty = (): void => {
    const parsed = parseDecimal(text, 0, getDecimalSeparator(locale));
    if (!parsed.ok || parsed.scaledValue < 1 || parsed.scaledValue > maximum) {
      return setError(t('checkout.quantity.outOfRange', { maximum }));
    }
    onSave(parsed.scaledValue);
    onClose();
  };

  return (
    <Dialog title={t('checkout.quantity.title')} isOpen onClose={onClose}>
      <Text variant="rowBody" color="textSecondary" numberOfLines={2}>
        {name}
      </Text>
      <TextField
        label={t('checkout.quantity.label')}
        value={text}
        error={error}
        inputMode="numeric"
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
          style={styles.action}
        />
        <Button label={t('common.save')} onPress={saveQty} style={styles.action} />
      </Row>
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
