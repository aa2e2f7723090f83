import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore, type StoreApi } from 'zustand';

import { Button, Column, IconButton, ProgressBar, Row, Text } from '../../components/ui';
import { t } from '../../i18n';
import { createStyles, radius, spacing, useTheme } from '../../theme';
import type { AdPlaybackState } from './createAdPlayback';
import type { VideoAd } from './VideoAd';

const TIME_UPDATE_INTERVAL_SECONDS = 0.1;
/** An ad that is longer than this becomes skippable here, whatever it asks for. */
const MAX_SKIP_OFFSET_SECONDS = 30;

interface AdOverlayProps {
  playback: StoreApi<AdPlaybackState>;
}

function setPlayerMuted(player: { muted: boolean }, isMuted: boolean): void {
  player.muted = isMuted;
}

function AdVideo({ playback, ad }: AdOverlayProps & { ad: VideoAd }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { positionSeconds, reportPosition, end } = useStore(playback);
  // The seller may be standing in front of a customer.
  const [isMuted, setIsMuted] = useState(true);
  const player = useVideoPlayer(ad.source, (newPlayer) => {
    newPlayer.muted = true;
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });

  useEffect(() => {
    player.play();
  }, [player]);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => reportPosition(currentTime));
  useEventListener(player, 'playToEnd', () => end('completed'));
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') end('failed');
  });

  const toggleSound = (): void => {
    setPlayerMuted(player, !isMuted);
    setIsMuted(!isMuted);
    ad.tracker?.trackMuting(!isMuted);
  };
  const remainingSeconds = Math.max(1, Math.ceil(ad.durationSeconds - positionSeconds));
  const canSkip =
    positionSeconds >= Math.min(ad.skipOffsetSeconds ?? Infinity, MAX_SKIP_OFFSET_SECONDS);

  return (
    <>
      <VideoView
        player={player}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        contentFit="contain"
        style={styles.video}
      />
      <Column gap="md" style={[styles.controls, { bottom: insets.bottom + spacing.lg }]}>
        <Row gap="sm">
          <View style={styles.countdown}>
            <Text variant="captionStrong" color="onBrand" isTabular maxFontSizeMultiplier={1.3}>
              {t('snap.ad.countdown', { seconds: remainingSeconds })}
            </Text>
          </View>
          <Column isFlexible />
          {canSkip && (
            <Button
              label={t('snap.ad.skip')}
              icon={SkipForward}
              variant="inverse"
              size="small"
              onPress={() => end('skipped')}
            />
          )}
          <IconButton
            label={t(isMuted ? 'snap.ad.unmute' : 'snap.ad.mute')}
            icon={isMuted ? VolumeX : Volume2}
            variant="viewfinder"
            onPress={toggleSound}
          />
        </Row>
        <ProgressBar label={t('snap.ad.label')} fraction={positionSeconds / ad.durationSeconds} />
      </Column>
    </>
  );
}

export function AdOverlay({ playback }: AdOverlayProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const ad = useStore(playback, (state) => state.ad);
  useEffect(() => () => playback.getState().end('closed'), [playback]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {ad ? (
        <AdVideo playback={playback} ad={ad} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.onBrand} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { justifyContent: 'center', backgroundColor: colors.viewfinder },
  video: { width: '100%', height: '100%' },
  controls: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  countdown: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.viewfinderControl,
  },
}));
