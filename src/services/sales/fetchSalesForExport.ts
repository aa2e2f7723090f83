import { refundSchema, transactionSchema, type Refund, type Transaction } from '@snaptill/domain';
import {
  FirestoreError,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';

import { AppError } from '../AppError';
import { queryOwned } from './queryOwned';

const DEFAULT_PAGE_SIZE = 300;

/** Both dates are included. */
export interface LocalDateRange {
  fromLocalDate: string;
  toLocalDate: string;
}

export interface ExportedSales {
  transactions: Transaction[];
  refunds: Refund[];
}

async function fetchAllPages<Value>(
  source: Query,
  schema: z.ZodType<Value>,
  pageSize: number,
): Promise<Value[]> {
  const values: Value[] = [];
  let page: QueryDocumentSnapshot[] = [];
  do {
    const cursor = page.length > 0 ? [startAfter(page[page.length - 1])] : [];
    page = (await getDocsFromServer(query(source, ...cursor, limit(pageSize)))).docs;
    values.push(...page.map((document) => schema.parse(document.data())));
  } while (page.length === pageSize);
  return values;
}

/** Returns the period's paid sales and completed refunds, oldest first. Rejects with `offline`. */
export async function fetchSalesForExport(
  firestore: Firestore,
  uid: string,
  { fromLocalDate, toLocalDate }: LocalDateRange,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<ExportedSales> {
  // Of the transactions, only paid ones have a `localDate`.
  const period = [
    where('localDate', '>=', fromLocalDate),
    where('localDate', '<=', toLocalDate),
    orderBy('localDate'),
  ];
  try {
    const [transactions, refunds] = await Promise.all([
      fetchAllPages(
        queryOwned(firestore, uid, 'transactions', ...period),
        transactionSchema,
        pageSize,
      ),
      fetchAllPages(queryOwned(firestore, uid, 'refunds', ...period), refundSchema, pageSize),
    ]);
    return {
      transactions: transactions.sort(
        (first, second) => (first.paidAt ?? 0) - (second.paidAt ?? 0),
      ),
      refunds: refunds
        .filter((refund) => refund.status === 'completed')
        .sort((first, second) => first.createdAt - second.createdAt),
    };
  } catch (cause) {
    if (cause instanceof FirestoreError && cause.code === 'unavailable') {
      throw new AppError('offline', `sales from ${fromLocalDate} could not be fetched`, { cause });
    }
    throw cause;
  }
}
