import {
  getAppliedTaxes,
  getDefaultTaxIds,
  MAX_PRICE_MINOR,
  MAX_PRODUCT_NAME_LENGTH,
} from '@snaptill/domain';
import { useRef, useState, type ReactNode } from 'react';

import { Button, Column, HeroAmount, Text, TextField } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useMoney } from '../../hooks/useMoney';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../shared/Screen';
import { applyKey, type KeypadKey } from './keypad/applyKey';
import { Keypad } from './keypad/Keypad';

function useDefaultTaxSummary(): string {
  const taxes = useSessionStore('taxes', (state) => state.taxes);
  const names = getAppliedTaxes(getDefaultTaxIds(taxes), taxes).map((tax) => tax.name);
  if (names.length === 0) return t('checkout.customAmount.noTax');
  return t('checkout.customAmount.includesTaxes', { names: names.join(', ') });
}

export function CustomAmountScreen({ navigation }: ScreenProps<'CustomAmount'>): ReactNode {
  const { cart } = useSession();
  const money = useMoney();
  const taxSummary = useDefaultTaxSummary();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [priceMinor, setPriceMinor] = useState(0);
  const [note, setNote] = useState('');
  const [error, setError] = useState<string>();
  const isAddedRef = useRef(false);
  const releaseGuard = useDiscardGuard(priceMinor > 0 || note !== '');
  useAnnouncement(error ?? (priceMinor > 0 ? money.format(priceMinor) : undefined));

  const handleKey = (key: KeypadKey): void => {
    const nextPriceMinor = applyKey(priceMinor, key);
    if (nextPriceMinor > MAX_PRICE_MINOR) return setError(money.getErrorMessage('too_large'));
    setPriceMinor(nextPriceMinor);
    setError(undefined);
  };

  const addToCart = (): void => {
    if (priceMinor === 0) return setError(t('checkout.customAmount.zero'));
    if (isAddedRef.current || !cart.getState().addCustomAmount({ priceMinor, note })) return;
    isAddedRef.current = true;
    releaseGuard();
    navigation.goBack();
  };

  return (
    <Screen
      title={t('checkout.customAmount.title')}
      footer={<Button label={t('checkout.customAmount.add')} onPress={addToCart} />}
    >
      <Column align="center" justify="center" style={{ flexGrow: 1 }}>
        <HeroAmount color={priceMinor > 0 ? 'text' : 'placeholder'}>
          {money.format(priceMinor)}
        </HeroAmount>
        <Text variant="caption" color={error ? 'error' : 'textSecondary'} align="center">
          {error ?? taxSummary}
        </Text>
      </Column>
      <TextField
        label={t('checkout.customAmount.note')}
        labelAccessory={t('common.optional')}
        placeholder={t('checkout.customAmount.notePlaceholder')}
        value={note}
        maxLength={MAX_PRODUCT_NAME_LENGTH}
        enterKeyHint="done"
        onChangeText={setNote}
      />
      {!isKeyboardVisible && <Keypad onKey={handleKey} />}
    </Screen>
  );
}
