import { CameraView, type BarcodeSettings } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../i18n';
import { createStyles, radius, spacing } from '../../theme';
import { Column, IconButton, Row, Text } from '../ui';
import { FramingCorners, type FrameShape } from './FramingCorners';
import { useIsAppInForeground } from './useIsAppInForeground';

/** QR codes are left out: on packaging they hold an address, and would be read beside the barcode. */
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'code93', 'itf14'],
};

interface ViewfinderProps {
  shape: FrameShape;
  /** Below the framing corners. */
  hint: string;
  onClose: () => void;
  /** False releases the camera, as does the app's move to the background. */
  isActive?: boolean;
  cameraRef?: Ref<CameraView>;
  onCameraReady?: () => void;
  /** Called for every frame that shows a barcode. */
  onBarcode?: (code: string) => void;
  /** Between the close button and the torch. */
  topAccessory?: ReactNode;
  /** Controls at the bottom, above the home bar. */
  children?: ReactNode;
}

/** A full-screen camera with framing corners, a close button and a torch. Needs the permission. */
export function Viewfinder({
  shape,
  hint,
  onClose,
  isActive = true,
  cameraRef,
  onCameraReady,
  onBarcode,
  topAccessory,
  children,
}: ViewfinderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInForeground = useIsAppInForeground();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      {isActive && isInForeground && (
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={onBarcode && BARCODE_SETTINGS}
          onBarcodeScanned={onBarcode && (({ data }) => onBarcode(data.trim()))}
          onCameraReady={() => {
            setHasFailed(false);
            onCameraReady?.();
          }}
          onMountError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Row gap="sm" justify="space-between" style={styles.bar}>
        <IconButton label={t('common.close')} icon={X} variant="viewfinder" onPress={onClose} />
        {topAccessory}
        <IconButton
          label={t(isTorchOn ? 'checkout.camera.torchOff' : 'checkout.camera.torchOn')}
          icon={isTorchOn ? FlashlightOff : Flashlight}
          variant="viewfinder"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
      <Column isFlexible gap="lg" align="center" justify="center" style={styles.target}>
        <FramingCorners shape={shape} />
        <View style={styles.hint}>
          <Text variant="captionStrong" color="onBrand" align="center" maxFontSizeMultiplier={1.5}>
            {hasFailed ? t('checkout.camera.failed') : hint}
          </Text>
        </View>
      </Column>
      <Column gap="md" style={styles.bar}>
        {children}
      </Column>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.viewfinder },
  bar: { paddingHorizontal: spacing.lg },
  target: { padding: spacing.lg },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.viewfinderControl,
  },
}));
