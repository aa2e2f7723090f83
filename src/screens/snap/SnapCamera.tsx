import { useIsFocused } from '@react-navigation/native';
import type { CameraView } from 'expo-camera';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Viewfinder } from '../../components/scanner';
import { showToast, Text, Touchable } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { createStyles, radius, spacing } from '../../theme';
import { useSnapsBalance } from './useSnapsBalance';
import { ViewfinderChip } from './ViewfinderChip';

/** The photo is downscaled and compressed again, so the best quality would only be slower. */
const CAPTURE_QUALITY = 0.85;

export function SnapCamera({ onPicture }: { onPicture: (uri: string) => void }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);

  const takePicture = useAction(
    async () => {
      void impactAsync(ImpactFeedbackStyle.Medium);
      const picture = await cameraRef.current?.takePictureAsync({ quality: CAPTURE_QUALITY });
      if (picture) onPicture(picture.uri);
    },
    () => showToast({ tone: 'error', title: t('snap.failed.captureFailed') }),
  );
  const isDisabled = !isCameraReady || takePicture.isBusy;

  return (
    <Viewfinder
      shape="square"
      hint={t('snap.hint')}
      isActive={useIsFocused()}
      cameraRef={cameraRef}
      onCameraReady={() => setIsCameraReady(true)}
      onClose={navigation.goBack}
      topAccessory={<ViewfinderChip text={useSnapsBalance().text} />}
    >
      <Touchable
        label={t('snap.shutter')}
        disabled={isDisabled}
        onPress={() => takePicture.run()}
        style={[styles.shutter, isDisabled && styles.disabled]}
      >
        <View style={styles.shutterFace} />
      </Touchable>
      <View style={styles.note}>
        <Text variant="caption" color="onBrandMuted" align="center" maxFontSizeMultiplier={1.3}>
          {t('snap.privacy')}
        </Text>
      </View>
    </Viewfinder>
  );
}

const useStyles = createStyles((colors) => ({
  shutter: {
    alignSelf: 'center',
    width: 80,
    height: 80,
    padding: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 4,
    borderColor: colors.onBrand,
    backgroundColor: colors.viewfinderControl,
  },
  shutterFace: { flex: 1, borderRadius: radius.full, backgroundColor: colors.onBrand },
  disabled: { opacity: 0.5 },
  note: {
    alignSelf: 'center',
    maxWidth: 300,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.viewfinderControl,
  },
}));
