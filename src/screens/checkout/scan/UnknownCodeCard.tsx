import Barcode from 'lucide-react-native/icons/barcode';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, IconTile, Row, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

interface UnknownCodeCardProps {
  code: string;
  onCreate: () => void;
  onSkip: () => void;
}

export function UnknownCodeCard({ code, onCreate, onSkip }: UnknownCodeCardProps): ReactNode {
  const title = t('checkout.unknownCode.title');
  useAnnouncement(`${title}: ${code}`);

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={Barcode} tone="warning" />
        <Column accessible isFlexible>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {code}
          </Text>
        </Column>
      </Row>
      <Row gap="sm">
        <Button
          label={t('checkout.unknownCode.skip')}
          variant="secondary"
          size="small"
          onPress={onSkip}
        />
        <Button
          label={t('checkout.createProduct')}
          size="small"
          onPress={onCreate}
          style={styles.create}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md }, create: { flex: 1 } });
