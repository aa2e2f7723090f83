import {
  findProductByBarcode,
  findProductBySku,
  getProduct,
  getProductCount,
  idSchema,
  MAX_PRODUCT_COUNT,
  normalizeBarcode,
  normalizeSku,
  productInputSchema,
  type CatalogIndex,
  type Product,
  type ProductInput,
} from '@snaptill/domain';

import { AppError } from '../AppError';
import type { Device } from '../device/Device';
import { applyEdit } from './applyEntries';
import { editableFieldsSchema, type ProductEdit, type UpdateEdit } from './outboxEntry';
import { parseInput } from './parseInput';
import { getLiveProduct } from './productRecord';

const EDITABLE_FIELDS = editableFieldsSchema.keyof().options;

const UNIQUE_CODES = [
  { field: 'sku', normalize: normalizeSku, find: findProductBySku, error: 'duplicate_sku' },
  {
    field: 'barcode',
    normalize: normalizeBarcode,
    find: findProductByBarcode,
    error: 'duplicate_barcode',
  },
] as const;

/** Turns the changes of one save into edits. Each change sees the result of those before it. */
export interface EditPlanner {
  edits: ProductEdit[];
  /** Returns the product as it will be. A change that alters nothing adds no edit. */
  planSave(change: { input: ProductInput; original?: Product; productId?: string }): Product;
  planDelete(productId: string): void;
}

type FieldChanges = Pick<UpdateEdit, 'changedFields' | 'clearedFields' | 'stockDelta'>;

/** Returns a form in which equivalent values of `field` are identical. */
function getComparableValue(input: ProductInput, field: keyof ProductInput): unknown {
  if (field === 'taxIds') return [...input.taxIds].sort().join();
  return field === 'tracksStock' ? (input.tracksStock ?? true) : input[field];
}

function diffFields(original: Product, input: ProductInput): FieldChanges | undefined {
  const fields = EDITABLE_FIELDS.filter(
    (field) => getComparableValue(original, field) !== getComparableValue(input, field),
  );
  const stockDelta = input.stock - original.stock;
  if (fields.length === 0 && stockDelta === 0) return undefined;
  return {
    changedFields: Object.fromEntries(
      fields.filter((field) => input[field] !== undefined).map((field) => [field, input[field]]),
    ),
    clearedFields: fields.filter((field) => input[field] === undefined),
    stockDelta,
  };
}

export function createEditPlanner(
  index: CatalogIndex,
  uid: string,
  device: Pick<Device, 'createId' | 'getTime'>,
): EditPlanner {
  const edits: ProductEdit[] = [];
  const plannedProducts = new Map<string, Product>();
  const plannedHolderIds = { sku: new Map<string, string>(), barcode: new Map<string, string>() };
  let productCount = getProductCount(index);

  function getCurrent(productId: string | undefined): Product | undefined {
    if (productId === undefined) return undefined;
    return plannedProducts.get(productId) ?? getProduct(index, productId);
  }

  /** Throws if `product` takes a code that another product holds. A code it keeps is not checked. */
  function claimCodes(product: Product, previous: Product | undefined): void {
    for (const { field, normalize, find, error } of UNIQUE_CODES) {
      const getCode = (holder?: Product): string => normalize(holder?.[field] ?? '');
      const code = getCode(product);
      if (code === '' || code === getCode(previous)) continue;
      const holder = getCurrent(plannedHolderIds[field].get(code) ?? find(index, code)?.id);
      if (getCode(holder) === code) {
        throw new AppError(error, `${field} ${code} belongs to product ${holder?.id}`);
      }
      plannedHolderIds[field].set(code, product.id);
    }
  }

  function addEdit(edit: ProductEdit): Product {
    const previous = getCurrent(edit.productId);
    const product = getLiveProduct(applyEdit(previous, edit))!;
    claimCodes(product, previous);
    plannedProducts.set(product.id, product);
    edits.push(edit);
    return product;
  }

  /** An edit is later than the copy that it was made on, whatever the device clock says. */
  function describeEdit(current: Product): Omit<UpdateEdit, keyof FieldChanges | 'kind'> {
    const updatedAt = Math.max(device.getTime(), current.updatedAt + 1);
    return { id: device.createId(), productId: current.id, productName: current.name, updatedAt };
  }

  function planCreate(input: ProductInput, id: string): Product {
    if (++productCount > MAX_PRODUCT_COUNT) {
      throw new AppError('product_limit_reached', `product count exceeds ${MAX_PRODUCT_COUNT}`);
    }
    const time = device.getTime();
    const product = { ...input, id, ownerId: uid, createdAt: time, updatedAt: time };
    return addEdit({ ...describeEdit(product), kind: 'create', product, updatedAt: time });
  }

  return {
    edits,

    planSave({ input: unparsedInput, original, productId }) {
      const input = parseInput(productInputSchema, unparsedInput);
      if (!original) {
        const id = parseInput(idSchema, productId ?? device.createId());
        return getCurrent(id) ?? planCreate(input, id);
      }

      const current = getCurrent(original.id);
      if (!current) throw new AppError('product_deleted', `product ${original.id} was deleted`);
      const changes = diffFields(original, input);
      return changes ? addEdit({ ...describeEdit(current), kind: 'update', ...changes }) : current;
    },

    planDelete(productId) {
      const current = getCurrent(productId);
      if (current) edits.push({ ...describeEdit(current), kind: 'delete' });
    },
  };
}
