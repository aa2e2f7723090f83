import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, type ReactNode } from 'react';

import { t } from '../../i18n';
import { Button, QueuedModal } from '../ui';
import { CameraPermissionGate } from './CameraPermissionGate';
import { Viewfinder } from './Viewfinder';

interface BarcodeScannerModalProps {
  isOpen: boolean;
  /** Called once per opening, followed by `onClose`. */
  onScan: (code: string) => void;
  onClose: () => void;
  onOpenSettings: () => void;
}

function OpenScanner({ onScan, onClose, onOpenSettings }: BarcodeScannerModalProps): ReactNode {
  const hasScannedRef = useRef(false);

  const handleBarcode = (code: string): void => {
    if (hasScannedRef.current) return;
    hasScannedRef.current = true;
    void impactAsync(ImpactFeedbackStyle.Light);
    onScan(code);
    onClose();
  };

  return (
    <QueuedModal animationType="slide" onRequestClose={onClose}>
      <CameraPermissionGate
        title={t('checkout.scanner.title')}
        explanation={t('checkout.scanner.explanation')}
        onClose={onClose}
        onOpenSettings={onOpenSettings}
        alternative={
          <Button label={t('checkout.scanner.typeInstead')} variant="secondary" onPress={onClose} />
        }
      >
        <Viewfinder
          shape="barcode"
          hint={t('checkout.scanner.hint')}
          onClose={onClose}
          onBarcode={handleBarcode}
        />
      </CameraPermissionGate>
    </QueuedModal>
  );
}

/** Scans one barcode over the current screen. */
export function BarcodeScannerModal(props: BarcodeScannerModalProps): ReactNode {
  return props.isOpen ? <OpenScanner {...props} /> : null;
}
