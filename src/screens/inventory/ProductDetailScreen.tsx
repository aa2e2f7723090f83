import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, Row } from '../../components/ui';
import { useProduct } from '../../hooks/useCatalog';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../shared/Screen';
import { DetailsCard } from './detail/DetailsCard';
import { ProductHero } from './detail/ProductHero';
import { TaxesCard } from './detail/TaxesCard';

export function ProductDetailScreen({
  navigation,
  route,
}: ScreenProps<'ProductDetail'>): ReactNode {
  const { productId, isSnapped } = route.params;
  const product = useProduct(productId);

  if (!product) {
    return (
      <Screen title={t('inventory.detail.title')}>
        <EmptyState
          illustration="products"
          title={t('inventory.detail.deletedTitle')}
          message={t('errors.product_deleted')}
        >
          <Button
            label={t('inventory.detail.backToInventory')}
            variant="secondary"
            onPress={() => navigation.popTo('Tabs', { screen: 'Inventory' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const actions = (
    <Row gap="sm" align="stretch">
      <Button
        label={t('common.edit')}
        icon={Pencil}
        variant={isSnapped ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('ProductForm', { productId })}
        style={styles.action}
      />
      {isSnapped && (
        <Button
          label={t('inventory.snapAnother')}
          icon={Camera}
          onPress={() => navigation.replace('Snap')}
          style={styles.action}
        />
      )}
    </Row>
  );

  return (
    <Screen title={t('inventory.detail.title')} footer={actions}>
      <ProductHero product={product} />
      <TaxesCard product={product} />
      <DetailsCard product={product} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1 },
});
