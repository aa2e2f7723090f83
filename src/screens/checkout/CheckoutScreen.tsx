import { useFocusEffect } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconButton, Row, SearchButton } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Screen } from '../shared/Screen';
import { CartList } from './cart/CartList';
import { QuickAddTiles } from './cart/QuickAddTiles';
import { UndoBanner } from './cart/UndoBanner';
import { CartStrip } from './CartStrip';
import { ProductPickerSheet, type PickerMode } from './picker/ProductPickerSheet';

const TOOL_SIZE = 48;

export function CheckoutScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [pickerMode, setPickerMode] = useState<PickerMode>();
  const hasFooter = useSessionStore(
    'cart',
    (state) => state.itemCount > 0 || state.removal !== undefined,
  );
  const openReview = (): void => navigation.navigate('ReviewOrder');
  // The sheet is drawn above the navigator, so it would cover a screen that a dialog opens.
  useFocusEffect(useCallback(() => () => setPickerMode(undefined), []));

  return (
    <Screen
      title={t('checkout.title')}
      isScrollable={false}
      footer={
        hasFooter && (
          <>
            <UndoBanner />
            <CartStrip onReview={openReview} />
          </>
        )
      }
    >
      <Row gap="sm" style={styles.tools}>
        <Column isFlexible>
          <SearchButton label={t('checkout.search')} onPress={() => setPickerMode('search')} />
        </Column>
        <IconButton
          label={t('checkout.customAmount.title')}
          icon={Calculator}
          variant="tinted"
          size={TOOL_SIZE}
          onPress={() => navigation.navigate('CustomAmount')}
        />
        <IconButton
          label={t('checkout.scan')}
          icon={ScanBarcode}
          variant="filled"
          size={TOOL_SIZE}
          onPress={() => navigation.navigate('ScanItems')}
        />
      </Row>
      <CartList header={<QuickAddTiles onShowAll={() => setPickerMode('browse')} />} />
      <ProductPickerSheet
        mode={pickerMode}
        onClose={() => setPickerMode(undefined)}
        onReview={openReview}
        onCreateProduct={(scannedBarcode) => navigation.navigate('ProductForm', { scannedBarcode })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
