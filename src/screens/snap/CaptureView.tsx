import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, IconTile, Row, Text, type IconComponent } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage, t } from '../../i18n';
import { getErrorCode, type ErrorCode } from '../../services/AppError';
import { createStyles, radius, spacing, useTheme, type Tone } from '../../theme';
import { FullBleedFrame } from './FullBleedFrame';
import { ScanLine } from './ScanLine';
import type { Capture, SnapFlow } from './useSnapFlow';
import { useSnapsBalance } from './useSnapsBalance';

/** After these failures the same photo would fail again, so "Try again" returns to the camera. */
const RETAKE_ERROR_CODES: readonly ErrorCode[] = [
  'recognition_no_product',
  'recognition_price_out_of_range',
  'photo_invalid',
  'photo_too_large',
  'no_snaps',
];

interface StatusRowProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  isBusy?: boolean;
}

function StatusRow({ icon, tone, title, message, isBusy }: StatusRowProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(`${title} ${message}`);
  return (
    <Row gap="md" align={isBusy ? 'center' : 'flex-start'}>
      <IconTile icon={icon} tone={tone} size={44} />
      <Column isFlexible>
        <Text variant="headline" role="heading">
          {title}
        </Text>
        <Text variant="rowBody" color="textSecondary">
          {message}
        </Text>
      </Column>
      {isBusy && <ActivityIndicator color={colors.accent} />}
    </Row>
  );
}

function Failure({ error, flow }: { error: unknown; flow: SnapFlow }): ReactNode {
  const errorCode = getErrorCode(error);
  const needsRetake = RETAKE_ERROR_CODES.includes(errorCode);
  return (
    <>
      {errorCode === 'offline' ? (
        <StatusRow
          icon={WifiOff}
          tone="warning"
          title={t('errors.offline')}
          message={t('snap.failed.interrupted')}
        />
      ) : (
        <StatusRow
          icon={CircleAlert}
          tone="error"
          title={t('snap.failed.title')}
          message={getErrorMessage(error)}
        />
      )}
      <Column gap="sm">
        <Button
          label={t('snap.failed.tryAgain')}
          onPress={needsRetake ? flow.retake : flow.retryRecognition}
        />
        <Button label={t('inventory.addManually')} variant="secondary" onPress={flow.addManually} />
        {!needsRetake && (
          <Button
            label={t('snap.failed.retake')}
            variant="ghost"
            size="small"
            onPress={flow.retake}
          />
        )}
      </Column>
    </>
  );
}

/** The frozen photo, above the progress or the failure of its recognition. */
export function CaptureView({ capture, flow }: { capture: Capture; flow: SnapFlow }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <FullBleedFrame chipText={useSnapsBalance().text}>
      <View style={styles.photo}>
        <Image
          source={{ uri: capture.previewUri }}
          contentFit="cover"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
        {!capture.failure && <ScanLine />}
      </View>
      <ScrollView
        bounces={false}
        style={styles.panel}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {capture.failure ? (
          <Failure error={capture.failure.error} flow={flow} />
        ) : (
          <StatusRow
            icon={Sparkles}
            tone="accent"
            title={t('snap.recognizing.title')}
            message={t('snap.recognizing.message')}
            isBusy
          />
        )}
      </ScrollView>
    </FullBleedFrame>
  );
}

const useStyles = createStyles((colors) => ({
  photo: { flex: 1, marginBottom: -radius.sheet, overflow: 'hidden' },
  panel: {
    flexGrow: 0,
    maxHeight: '75%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
}));
