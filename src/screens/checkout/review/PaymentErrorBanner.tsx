import type { ReactNode } from 'react';

import { Banner } from '../../../components/ui';
import { useIsOnline, useSessionStore } from '../../../hooks/useSession';
import { getErrorMessage, t } from '../../../i18n';
import { getErrorCode } from '../../../services/AppError';

/** Says why Collect payment or Retry asked nothing of the terminal. The offline banner replaces it. */
export function PaymentErrorBanner(): ReactNode {
  const error = useSessionStore('payment', (state) => state.error);
  const isOnline = useIsOnline();
  if (error === undefined || !isOnline) return null;

  const message =
    getErrorCode(error) === 'offline' ? t('common.offlineHint') : getErrorMessage(error);
  return <Banner tone="error" title={t('checkout.payment.notSent')} message={message} />;
}
