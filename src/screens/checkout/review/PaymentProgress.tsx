import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Nfc from 'lucide-react-native/icons/nfc';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Column, HeroAmount, Text, type IconComponent } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { isLivePhase, type PaymentPhase } from '../../../stores/checkout/PaymentState';
import { toneColors, type Tone } from '../../../theme';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { PaymentErrorBanner } from './PaymentErrorBanner';
import { StatusMark } from './StatusMark';

type StartedPhase = Exclude<PaymentPhase, 'idle'>;

const MARKS: Record<StartedPhase, { icon: IconComponent; tone: Tone }> = {
  syncing: { icon: RefreshCw, tone: 'primary' },
  waiting: { icon: Nfc, tone: 'primary' },
  checking: { icon: Hourglass, tone: 'warning' },
  cancelling: { icon: Hourglass, tone: 'neutral' },
  declined: { icon: X, tone: 'error' },
  paid: { icon: Check, tone: 'success' },
};

/** A card payment from the request to its result. */
export function PaymentProgress({
  phase,
  amount,
}: {
  phase: StartedPhase;
  amount: string;
}): ReactNode {
  const failureReason = useSessionStore('cart', (state) => state.cardPayment?.failureReason);
  const isUnresolved = useSessionStore(
    'payment',
    (state) => state.transaction?.hasUnresolvedAttempt,
  );
  const isDeclined = phase === 'declined';
  const isLive = isLivePhase(phase);
  const title = t(`checkout.payment.titles.${phase}`);
  const message = isDeclined
    ? t(`checkout.payment.failureReasons.${failureReason ?? 'not_sent'}`)
    : t(`checkout.payment.messages.${phase}`);

  useAnnouncement(`${title}. ${message}`, 'high');
  useEffect(() => {
    if (isDeclined) void notificationAsync(NotificationFeedbackType.Error);
  }, [isDeclined]);

  return (
    <>
      <Column gap="lg" align="center" justify="center" style={styles.status}>
        <StatusMark {...MARKS[phase]} isPulsing={isLive} />
        <Column gap="xs" align="center">
          <Text
            variant="title"
            color={toneColors[MARKS[phase].tone].foreground}
            align="center"
            role="heading"
          >
            {title}
          </Text>
          <HeroAmount>{amount}</HeroAmount>
          <Text variant="rowBody" color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        </Column>
      </Column>
      <PaymentErrorBanner />
      {isDeclined && failureReason === 'no_response' && isUnresolved !== false && (
        <Banner
          tone="warning"
          title={t('checkout.payment.unresolvedTitle')}
          message={t('checkout.payment.unresolvedMessage')}
        />
      )}
      {isLive && <OfflineBanner message={t('checkout.payment.offlineLive')} />}
      {isDeclined && <OfflineBanner message={t('checkout.order.offline')} />}
    </>
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 1 }, message: { maxWidth: 300 } });
