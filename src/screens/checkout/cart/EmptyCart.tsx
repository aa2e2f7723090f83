import { getProductCount } from '@snaptill/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, EmptyState } from '../../../components/ui';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

export function EmptyCart(): ReactNode {
  const navigation = useAppNavigation();
  const { height } = useWindowDimensions();
  const hasNoProducts = useSessionStore(
    'catalog',
    ({ index, firstSync }) => firstSync.status === 'ready' && getProductCount(index) === 0,
  );

  return (
    <View style={[styles.container, { minHeight: height * (hasNoProducts ? 0.6 : 0.36) }]}>
      <EmptyState
        illustration="cart"
        title={t('checkout.cart.emptyTitle')}
        message={t(
          hasNoProducts ? 'checkout.cart.noProductsMessage' : 'checkout.cart.emptyMessage',
        )}
      >
        {hasNoProducts && (
          <>
            <Button
              label={t('checkout.createProduct')}
              icon={Plus}
              onPress={() => navigation.navigate('ProductForm')}
            />
            <Button
              label={t('checkout.customAmount.charge')}
              variant="secondary"
              onPress={() => navigation.navigate('CustomAmount')}
            />
          </>
        )}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.lg } });
