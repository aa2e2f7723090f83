import { useState, type ReactNode } from 'react';

import { CameraPermissionGate } from '../../components/scanner';
import { Button, EmptyState } from '../../components/ui';
import { useIsOnline, useSession, useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../shared/Screen';
import { AdBreak } from './AdBreak';
import { CaptureView } from './CaptureView';
import { OutOfSnaps } from './OutOfSnaps';
import { SnapCamera } from './SnapCamera';
import { useSnapFlow } from './useSnapFlow';
import { useSnapsBalance } from './useSnapsBalance';

export function SnapScreen({ navigation }: ScreenProps<'Snap'>): ReactNode {
  const { device } = useSession().services;
  const flow = useSnapFlow();
  const isOnline = useIsOnline();
  const balance = useSnapsBalance();
  const scanAdThreshold = useSessionStore('profile', (state) => state.scanAdThreshold);
  // A retake, or a balance that drops while this screen is open, brings no further ad.
  const [isAdAllowed, setIsAdAllowed] = useState(true);

  if (flow.capture) return <CaptureView capture={flow.capture} flow={flow} />;

  const addManuallyButton = (
    <Button label={t('inventory.addManually')} variant="secondary" onPress={flow.addManually} />
  );
  if (!isOnline) {
    return (
      <Screen title={t('snap.title')}>
        <EmptyState illustration="offline" title={t('errors.offline')} message={t('snap.offline')}>
          {addManuallyButton}
        </EmptyState>
      </Screen>
    );
  }
  if (balance.count === 0) return <OutOfSnaps onAddManually={flow.addManually} />;

  const handlePicture = (pictureUri: string): void => {
    setIsAdAllowed(false);
    void flow.submitPicture(pictureUri);
  };
  return (
    <CameraPermissionGate
      title={t('snap.title')}
      explanation={t('snap.cameraExplanation')}
      onClose={navigation.goBack}
      onOpenSettings={device.openSettings}
      alternative={addManuallyButton}
    >
      {isAdAllowed && balance.count < scanAdThreshold ? (
        <AdBreak onFinish={() => setIsAdAllowed(false)} />
      ) : (
        <SnapCamera onPicture={handlePicture} />
      )}
    </CameraPermissionGate>
  );
}
