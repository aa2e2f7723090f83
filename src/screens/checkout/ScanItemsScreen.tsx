import { useIsFocused } from '@react-navigation/native';
import { findProductByCode, MAX_CODE_LENGTH } from '@snaptill/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState, type ReactNode } from 'react';

import { CameraPermissionGate, Viewfinder } from '../../components/scanner';
import { Button, Column } from '../../components/ui';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { CartRow } from './cart/CartRow';
import { CartStrip } from './CartStrip';
import { createScanFilter } from './scan/createScanFilter';
import { UnknownCodeCard } from './scan/UnknownCodeCard';
import { useAddProduct } from './useAddProduct';

/** Reserved from the start, so that the framing corners stay still when a result appears. */
const RESULT_AREA_HEIGHT = 190;

/** Scans continuously: each code that comes into view adds its product to the cart. */
export function ScanItemsScreen({ navigation }: ScreenProps<'ScanItems'>): ReactNode {
  const { catalog, services } = useSession();
  const addProduct = useAddProduct();
  const isFocused = useIsFocused();
  const [scanFilter] = useState(() => createScanFilter(services.device.getTime));
  const [lastCode, setLastCode] = useState<string>();
  const lastProductId = useSessionStore('catalog', ({ index }) =>
    lastCode === undefined ? undefined : findProductByCode(index, lastCode)?.id,
  );

  const handleBarcode = (code: string): void => {
    if (code.length > MAX_CODE_LENGTH || !scanFilter.isNewScan(code)) return;
    const product = findProductByCode(catalog.getState().index, code);
    if (product) addProduct(product);
    else void notificationAsync(NotificationFeedbackType.Warning);
    setLastCode(code);
  };

  return (
    <CameraPermissionGate
      title={t('checkout.scan')}
      explanation={t('checkout.scanner.explanation')}
      onClose={navigation.goBack}
      onOpenSettings={services.device.openSettings}
      alternative={
        <Button label={t('checkout.order.back')} variant="secondary" onPress={navigation.goBack} />
      }
    >
      <Viewfinder
        shape="barcode"
        hint={t(lastProductId ? 'checkout.scanner.repeatHint' : 'checkout.scanner.hint')}
        isActive={isFocused}
        onClose={navigation.goBack}
        onCameraReady={scanFilter.holdLastCode}
        onBarcode={handleBarcode}
      >
        <Column gap="md" justify="flex-end" style={{ minHeight: RESULT_AREA_HEIGHT }}>
          {lastProductId !== undefined && <CartRow lineId={lastProductId} />}
          {lastCode !== undefined && lastProductId === undefined && (
            <UnknownCodeCard
              code={lastCode}
              onCreate={() => navigation.navigate('ProductForm', { scannedBarcode: lastCode })}
              onSkip={() => setLastCode(undefined)}
            />
          )}
          <CartStrip onReview={() => navigation.replace('ReviewOrder')} />
        </Column>
      </Viewfinder>
    </CameraPermissionGate>
  );
}
