import { formatLocalDateTime, type SnapLedgerEntry } from '@snaptill/domain';
import Camera from 'lucide-react-native/icons/camera';
import Gift from 'lucide-react-native/icons/gift';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow, Text, type IconComponent } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { getUtcOffsetMinutes } from '../../services/device/getUtcOffsetMinutes';
import type { Tone } from '../../theme';

const REASON_STYLES: Record<SnapLedgerEntry['reason'], { icon: IconComponent; tone: Tone }> = {
  scan: { icon: Camera, tone: 'primary' },
  refund: { icon: Undo2, tone: 'warning' },
  purchase: { icon: ShoppingBag, tone: 'success' },
  grant: { icon: Gift, tone: 'accent' },
};

export function LedgerRow({ entry }: { entry: SnapLedgerEntry }): ReactNode {
  const { locale } = useSession().services.device;
  const { reason, delta, createdAt } = entry;
  return (
    <View accessible>
      <ListRow
        {...REASON_STYLES[reason]}
        title={t(`snap.history.reasons.${reason}`)}
        subtitle={formatLocalDateTime(createdAt, getUtcOffsetMinutes(createdAt), locale)}
        trailing={
          <Text variant="headline" color={delta > 0 ? 'success' : 'text'} isTabular>
            {delta > 0 ? `+${delta}` : `−${-delta}`}
          </Text>
        }
      />
    </View>
  );
}
