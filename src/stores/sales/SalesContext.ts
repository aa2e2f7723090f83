import type { SalesQueries } from '../../services/sales/createSalesQueries';
import type { SyncSession } from '../sync/SyncSession';

/** What the sales stores are built from. */
export interface SalesContext extends Pick<
  SyncSession,
  'uid' | 'api' | 'connection' | 'profile' | 'cashSales' | 'notify' | 'onDispose'
> {
  device: SyncSession['services']['device'];
  queries: SalesQueries;
}
