import type { ReactNode } from 'react';

import { Sheet } from '../../../components/ui';
import { t } from '../../../i18n';
import { ProductPicker, type ProductPickerProps } from './ProductPicker';

/** `search` opens with the keyboard; `browse` leaves the room to the tiles. */
export type PickerMode = 'search' | 'browse';

interface ProductPickerSheetProps extends Omit<ProductPickerProps, 'isSearchFocused'> {
  /** Undefined closes the sheet. */
  mode: PickerMode | undefined;
  onClose: () => void;
}

export function ProductPickerSheet({
  mode,
  onClose,
  onReview,
  onCreateProduct,
}: ProductPickerSheetProps): ReactNode {
  return (
    <Sheet
      title={t('checkout.picker.title')}
      isOpen={mode !== undefined}
      onClose={onClose}
      isFullHeight
    >
      <ProductPicker
        isSearchFocused={mode === 'search'}
        onReview={() => {
          onClose();
          onReview();
        }}
        onCreateProduct={(barcode) => {
          onClose();
          onCreateProduct(barcode);
        }}
      />
    </Sheet>
  );
}
