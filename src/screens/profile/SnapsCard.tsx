import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, IconTile, Row, Text } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';

export function SnapsCard(): ReactNode {
  const { navigate } = useAppNavigation();
  const snapsBalance = useSessionStore('profile', (state) => state.profile.snapsBalance);

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Sparkles} tone="accent" size={52} />
        <Column isFlexible>
          <Text variant="title" isTabular>
            {t('profile.snaps', { count: snapsBalance })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('profile.snapsHint')}
          </Text>
        </Column>
      </Row>
      <Row gap="sm">
        <Button
          label={t('profile.buySnaps')}
          size="small"
          onPress={() => navigate('BuySnaps')}
          style={styles.button}
        />
        <Button
          label={t('profile.snapHistory')}
          accessibilityLabel={t('profile.snapHistoryLabel')}
          variant="secondary"
          size="small"
          onPress={() => navigate('SnapHistory')}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
