import {
  MAX_SUMMARY_PRODUCT_COUNT,
  mergeSummaries,
  paginateSummary,
  salesSummarySchema,
  type SalesSummary,
  type SummaryKey,
} from '@snaptill/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { SALES_SUMMARIES } from './collections';
import type { DbTransaction, WriteStep } from './runTransaction';

function getPageRef(db: Firestore, key: SummaryKey, pageIndex: number): DocumentReference {
  const documentId = [key.ownerId, key.localDate, key.currency, pageIndex].join('_');
  return db.collection(SALES_SUMMARIES).doc(documentId);
}

async function readPages(
  db: Firestore,
  dbTransaction: DbTransaction,
  key: SummaryKey,
): Promise<SalesSummary[]> {
  const pages: SalesSummary[] = [];
  do {
    const snapshot = await dbTransaction.get(getPageRef(db, key, pages.length));
    if (!snapshot.exists) break;
    pages.push(salesSummarySchema.parse(snapshot.data()));
  } while (pages.at(-1)?.products.length === MAX_SUMMARY_PRODUCT_COUNT);
  return pages;
}

/** Adds `addition` to its day's summary, and writes only the pages that change. */
export async function prepareSummaryUpdate(
  db: Firestore,
  dbTransaction: DbTransaction,
  addition: SalesSummary,
): Promise<WriteStep> {
  const storedPages = await readPages(db, dbTransaction, addition);
  const pages = paginateSummary(mergeSummaries(addition, [...storedPages, addition]));

  return () => {
    pages.forEach((page, pageIndex) => {
      if (JSON.stringify(page) === JSON.stringify(storedPages[pageIndex])) return;
      dbTransaction.set(getPageRef(db, addition, pageIndex), page);
    });
  };
}
