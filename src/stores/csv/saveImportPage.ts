import { getProduct } from '@snaptill/domain';

import { getErrorMessage } from '../../i18n';
import { AppError, getErrorCode, type ErrorCode } from '../../services/AppError';
import type { CatalogState, ProductChange } from '../sync/states';
import type { ImportPage, ImportStep } from './importJob';

/** Failures that concern one row, because the catalogue changed after the preview. */
const ROW_ERROR_CODES: readonly ErrorCode[] = [
  'duplicate_sku',
  'duplicate_barcode',
  'product_deleted',
  'product_limit_reached',
];

function buildChanges(step: ImportStep, catalog: CatalogState, isRepeat: boolean): ProductChange[] {
  if (step.kind === 'create') return [{ productId: step.productId, input: step.input }];

  const original = getProduct(catalog.index, step.productId);
  if (!original) throw new AppError('product_deleted', `product ${step.productId} was deleted`);
  // Either the interrupted run saved this step, or a later edit wins over it.
  if (isRepeat && original.updatedAt !== step.baseUpdatedAt) return [];
  const stock = original.stock + step.stockDelta;
  return [{ original, input: { ...original, ...step.changedFields, stock } }];
}

/**
 * Puts the steps of `page` in the outbox and returns the page of their outcome.
 * `isRepeat` says that an interrupted run may have saved some of them already.
 */
export async function saveImportPage(
  page: ImportPage,
  catalog: CatalogState,
  isRepeat: boolean,
): Promise<ImportPage> {
  const outcome: ImportPage = { ...page, steps: [], rejections: [...page.rejections] };

  /** Saves `steps` in one write, or each half on its own if a row among them fails. */
  async function saveSteps(steps: readonly ImportStep[]): Promise<void> {
    try {
      await catalog.saveProducts(steps.flatMap((step) => buildChanges(step, catalog, isRepeat)));
      for (const { kind } of steps) outcome[kind === 'create' ? 'createdCount' : 'updatedCount']++;
    } catch (error) {
      if (!ROW_ERROR_CODES.includes(getErrorCode(error))) throw error;
      if (steps.length > 1) {
        await saveSteps(steps.slice(0, steps.length >> 1));
        await saveSteps(steps.slice(steps.length >> 1));
        return;
      }
      const step = steps[0]!;
      const name = step.kind === 'create' ? step.input.name : step.name;
      outcome.rejections.push({ rowNumber: step.rowNumber, name, reason: getErrorMessage(error) });
    }
  }

  await saveSteps(page.steps);
  return outcome;
}
