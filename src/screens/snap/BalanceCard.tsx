import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { Card, Column, IconTile, Row, Text } from '../../components/ui';
import { t } from '../../i18n';
import { useSnapsBalance } from './useSnapsBalance';

export function BalanceCard({ children }: { children?: ReactNode }): ReactNode {
  const balance = useSnapsBalance();
  return (
    <Card>
      <Row gap="lg" accessible aria-label={`${t('snap.buy.balance')} ${balance.text}`}>
        <IconTile icon={Sparkles} tone="accent" size={56} />
        <Column isFlexible>
          <Text variant="caption" color="textSecondary">
            {t('snap.buy.balance')}
          </Text>
          <Text variant="display" isTabular>
            {balance.text}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
