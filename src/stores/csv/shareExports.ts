import {
  findProducts,
  writeProductsCsv,
  writeRejectionsCsv,
  writeSalesCsv,
  type RowError,
} from '@snaptill/domain';

import { fetchSalesForExport, type LocalDateRange } from '../../services/sales/fetchSalesForExport';
import type { SyncSession } from '../sync/SyncSession';
import { getDeviceDate } from './exportPeriods';
import { yieldToEventLoop } from './yieldToEventLoop';

export async function shareProducts(session: SyncSession): Promise<void> {
  const { csvFiles, device } = session.services;
  // Lets the button show that it is busy before a large catalogue is written.
  await yieldToEventLoop();
  const text = writeProductsCsv(
    findProducts(session.catalog.getState().index, ''),
    session.taxes.getState().taxes,
    { currency: session.profile.getState().profile.currency, locale: device.locale },
  );
  await csvFiles.shareFile(`products-${getDeviceDate(device.getTime())}.csv`, text);
}

/** Resolves to false, and shares nothing, if `range` has no sale or refund. Rejects with `offline`. */
export async function shareSales(session: SyncSession, range: LocalDateRange): Promise<boolean> {
  const { csvFiles, device, firebase } = session.services;
  const connection = session.connection.getState();
  connection.assertOnline();
  // Cash sales that are still on this phone belong in the file.
  await connection.flushOutbox();
  const { transactions, refunds } = await fetchSalesForExport(
    firebase.firestore,
    session.uid,
    range,
  );
  if (transactions.length + refunds.length === 0) return false;

  await csvFiles.shareFile(
    `sales-${range.fromLocalDate}-to-${range.toLocalDate}.csv`,
    writeSalesCsv(transactions, refunds, device.locale),
  );
  return true;
}

export function shareRejections(
  { services }: SyncSession,
  rejections: readonly RowError[],
): Promise<void> {
  const text = writeRejectionsCsv(rejections, services.device.locale);
  return services.csvFiles.shareFile('rejected-rows.csv', text);
}
