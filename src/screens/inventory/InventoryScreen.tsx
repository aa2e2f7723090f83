import { getProductCount } from '@snaptill/domain';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, HeaderPill, Icon, Row } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsOnline, useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import { COMPACT_WIDTH } from '../../theme';
import { Screen } from '../shared/Screen';
import { useSnapsBalance } from '../snap/useSnapsBalance';
import { EmptyInventory } from './list/EmptyInventory';
import { ProductList } from './list/ProductList';

function SnapsChip(): ReactNode {
  const navigation = useAppNavigation();
  const balance = useSnapsBalance();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < COMPACT_WIDTH;
  // Offline, the connection pill is wider, and the title would be cut short.
  const isOnline = useIsOnline();
  if (isCompact && !isOnline) return null;

  return (
    <HeaderPill
      text={isCompact || !isOnline ? String(balance.count) : balance.text}
      label={balance.text}
      leading={<Icon icon={Sparkles} size={14} color="onBrand" />}
      onPress={() => navigation.navigate('BuySnaps')}
    />
  );
}

export function InventoryScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasProducts = useSessionStore('catalog', ({ index }) => getProductCount(index) > 0);

  const actions = (
    <Row gap="sm" align="stretch">
      <Button
        label={t('inventory.addManually')}
        icon={Plus}
        variant="secondary"
        onPress={() => navigation.navigate('ProductForm')}
        style={styles.addManually}
      />
      <Button
        label={t('inventory.snap')}
        icon={Camera}
        onPress={() => navigation.navigate('Snap')}
        style={styles.snap}
      />
    </Row>
  );

  return (
    <Screen
      title={t('inventory.title')}
      headerAccessory={<SnapsChip />}
      isScrollable={!hasProducts}
      footer={!isKeyboardVisible && actions}
    >
      {hasProducts ? <ProductList /> : <EmptyInventory />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  addManually: { flexShrink: 1, flexGrow: 1 },
  snap: { flexGrow: 3 },
});
