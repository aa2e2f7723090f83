import type { EndpointName } from '@snaptill/domain';
import type { SecretParam } from 'firebase-functions/params';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';

import { createProfile } from './account/createProfile';
import { deleteAccount } from './account/deleteAccount';
import type { FunctionDependencies } from './FunctionDependencies';
import { redeemPurchase } from './purchases/redeemPurchase';
import { emailReceipt } from './receipts/emailReceipt';
import { reconcileAccount, reconcileAllAccounts } from './reconciliation/reconcile';
import { createSaleFunctions } from './sales';
import { defineCallable, type Callable } from './shared/defineCallable';
import { recognizeProduct } from './snaps/recognizeProduct';
import { deleteTax } from './taxes/deleteTax';

/** The secrets of each outside service. A function receives only those that it uses. */
export type ServiceSecrets = Record<'terminal' | 'recognizer' | 'stores' | 'mail', SecretParam[]>;

export type CloudFunctions = Record<EndpointName, Callable> & {
  reconcileAllAccounts: ScheduleFunction;
};

const NO_SECRETS: ServiceSecrets = { terminal: [], recognizer: [], stores: [], mail: [] };

async function respondEmpty(operation: Promise<void>): Promise<Record<string, never>> {
  await operation;
  return {};
}

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(
  dependencies: FunctionDependencies,
  secrets = NO_SECRETS,
): CloudFunctions {
  const { db } = dependencies;
  return {
    ...createSaleFunctions(dependencies, { secrets: secrets.terminal }),
    createProfile: defineCallable('createProfile', (_uid, { currency }, idToken) =>
      createProfile(db, idToken, currency),
    ),
    deleteAccount: defineCallable('deleteAccount', (uid) =>
      respondEmpty(deleteAccount(dependencies, uid)),
    ),
    deleteTax: defineCallable('deleteTax', (uid, { taxId }) =>
      respondEmpty(deleteTax(db, uid, taxId)),
    ),
    recognizeProduct: defineCallable(
      'recognizeProduct',
      (uid, request) => recognizeProduct(dependencies, uid, request),
      // Each request holds several copies of its photo in memory.
      { secrets: secrets.recognizer, memory: '512MiB', concurrency: 20 },
    ),
    redeemPurchase: defineCallable(
      'redeemPurchase',
      (uid, receipt) => redeemPurchase(dependencies, uid, receipt),
      { secrets: secrets.stores },
    ),
    emailReceipt: defineCallable(
      'emailReceipt',
      (uid, request) => respondEmpty(emailReceipt(dependencies, uid, request)),
      { secrets: secrets.mail },
    ),
    reconcileAccount: defineCallable(
      'reconcileAccount',
      (uid) => respondEmpty(reconcileAccount(dependencies, uid)),
      { secrets: secrets.terminal },
    ),
    reconcileAllAccounts: onSchedule(
      {
        schedule: 'every 2 minutes',
        timeoutSeconds: 540,
        secrets: [...secrets.terminal, ...secrets.stores],
      },
      () => reconcileAllAccounts(dependencies),
    ),
  };
}
