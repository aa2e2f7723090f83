import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { BarcodeScannerModal } from '../../../components/scanner';
import { Column, FormTextField, IconButton } from '../../../components/ui';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { useSuggestionMark, type SuggestibleFieldsProps } from './useSuggestionMark';

interface DetailFieldsProps extends SuggestibleFieldsProps {
  onBarcodeScan: (barcode: string) => void;
}

/** SKU, barcode and description. */
export function DetailFields(props: DetailFieldsProps): ReactNode {
  const { control, onBarcodeScan } = props;
  const { device } = useSession().services;
  const [isScanning, setIsScanning] = useState(false);

  const openScanner = (): void => {
    Keyboard.dismiss();
    setIsScanning(true);
  };

  return (
    <Column gap="md">
      <FormTextField
        control={control}
        name="sku"
        label={t('inventory.form.sku')}
        labelAccessory={t('common.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="barcode"
        label={t('inventory.form.barcode')}
        labelAccessory={t('common.optional')}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <IconButton
            label={t('inventory.form.scanBarcode')}
            icon={ScanBarcode}
            onPress={openScanner}
          />
        }
      />
      <FormTextField
        control={control}
        name="description"
        label={t('inventory.form.description')}
        labelAccessory={t('common.optional')}
        multiline
        {...useSuggestionMark(props, 'description')}
      />
      <BarcodeScannerModal
        isOpen={isScanning}
        onScan={onBarcodeScan}
        onClose={() => setIsScanning(false)}
        onOpenSettings={device.openSettings}
      />
    </Column>
  );
}
