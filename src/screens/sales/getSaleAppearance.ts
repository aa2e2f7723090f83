import { getRefundStatus, type Transaction } from '@snaptill/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import type { IconComponent } from '../../components/ui';
import { t } from '../../i18n';
import type { Tone } from '../../theme';

export const METHOD_ICONS = { card: CreditCard, cash: Banknote };

const STATUS_STYLES = {
  paid: { tone: 'success', icon: undefined },
  partial: { tone: 'primary', icon: Undo },
  full: { tone: 'primary', icon: Undo },
  refundPending: { tone: 'warning', icon: Clock },
  awaiting_payment: { tone: 'warning', icon: Clock },
  declined: { tone: 'error', icon: X },
  cancelled: { tone: 'neutral', icon: X },
  draft: { tone: 'neutral', icon: Clock },
} satisfies Record<string, { tone: Tone; icon: IconComponent | undefined }>;

export interface SaleAppearance {
  label: string;
  tone: Tone;
  icon: IconComponent;
}

function getDisplayStatus(sale: Transaction): keyof typeof STATUS_STYLES {
  if (sale.pendingRefundId) return 'refundPending';
  const refundStatus = getRefundStatus(sale);
  return refundStatus === 'none' ? sale.status : refundStatus;
}

/** Returns how the list and the receipt present the sale's status. */
export function getSaleAppearance(sale: Transaction): SaleAppearance {
  const status = getDisplayStatus(sale);
  const { tone, icon } = STATUS_STYLES[status];
  return {
    label: t(`sales.statuses.${status}`),
    tone,
    icon: icon ?? METHOD_ICONS[sale.paymentMethod],
  };
}
