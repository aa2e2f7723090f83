import type { Product, ProductInput } from '@snaptill/domain';
import { Keyboard } from 'react-native';

import { showErrorToast, showToast, useConfirm } from '../../../components/ui';
import { useAction, type Action } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSession } from '../../../hooks/useSession';
import { getErrorMessage, t } from '../../../i18n';
import { getErrorCode, type ErrorCode } from '../../../services/AppError';
import type { ProductFormParams } from '../routes';
import type { ProductForm } from './useProductForm';

const ERROR_FIELDS: Partial<Record<ErrorCode, 'sku' | 'barcode'>> = {
  duplicate_sku: 'sku',
  duplicate_barcode: 'barcode',
};

export interface ProductActions {
  save: Action<[]>;
  remove: Action<[product: Product]>;
}

/** Saves or deletes the form's product, leaves the screen, and asks before input is discarded. */
export function useProductActions(
  { form, original }: ProductForm,
  { snap, scannedBarcode }: ProductFormParams,
): ProductActions {
  const { cart, catalog } = useSession();
  const { saveProduct, deleteProduct } = catalog.getState();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const allowLeaving = useDiscardGuard(form.formState.isDirty || snap !== undefined);

  function leaveAfterSave({ id: productId }: Product): void {
    Keyboard.dismiss();
    allowLeaving();
    if (scannedBarcode !== undefined) {
      cart.getState().addProduct(productId);
      navigation.goBack();
    } else if (original) {
      navigation.popTo('ProductDetail', { productId }, { merge: true });
    } else {
      navigation.replace('ProductDetail', { productId, isSnapped: snap !== undefined });
    }
  }

  /** The product was deleted on another device during the edit. */
  async function offerSavingAsNew(input: ProductInput): Promise<Product | undefined> {
    const isConfirmed = await confirm({
      title: t('inventory.detail.deletedTitle'),
      message: t('errors.product_deleted'),
      confirmLabel: t('inventory.form.saveAsNew'),
    });
    return isConfirmed ? saveProduct({ input }) : undefined;
  }

  async function saveInput(input: ProductInput): Promise<void> {
    const product = await saveProduct({ input, original }).catch((error: unknown) => {
      if (getErrorCode(error) === 'product_deleted') return offerSavingAsNew(input);
      throw error;
    });
    if (product) leaveAfterSave(product);
  }

  function showSaveError(error: unknown): void {
    const field = ERROR_FIELDS[getErrorCode(error)];
    if (field) form.setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
    else showErrorToast(error);
  }

  async function deleteAfterConfirming({ id, name }: Product): Promise<void> {
    const isConfirmed = await confirm({
      title: t('inventory.form.deleteTitle'),
      message: t('inventory.form.deleteMessage', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteProduct(id);
    allowLeaving();
    navigation.popTo('Tabs');
    showToast({ tone: 'success', title: t('inventory.form.deleted') });
  }

  return {
    save: useAction(() => form.handleSubmit(saveInput)(), showSaveError),
    remove: useAction(deleteAfterConfirming, showErrorToast),
  };
}
