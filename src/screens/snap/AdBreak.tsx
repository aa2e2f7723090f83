import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { FullBleedFrame } from './FullBleedFrame';
import { useSnapsBalance } from './useSnapsBalance';

/** Plays one ad, and calls `onFinish` when it ends or fails to load. */
export function AdBreak({ onFinish }: { onFinish: () => void }): ReactNode {
  const { adPlayer } = useSession().services;
  const reason = t('snap.ad.reason', { balance: useSnapsBalance().text });
  const handleFinish = useEffectEvent(onFinish);
  useAnnouncement(reason);

  useEffect(() => {
    let isMounted = true;
    void adPlayer.show().then(() => {
      if (isMounted) handleFinish();
    });
    return () => {
      isMounted = false;
    };
  }, [adPlayer]);

  return (
    <FullBleedFrame chipText={reason}>
      <adPlayer.Overlay />
    </FullBleedFrame>
  );
}
