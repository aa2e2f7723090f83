import { endpoints, getLocalDate, MAX_DAILY_RECEIPT_EMAILS } from '@snaptill/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { ApiError } from '../shared/ApiError';

const SEND_EXPIRY_MS = endpoints.emailReceipt.timeoutSeconds * 1000;

interface ReceiptEmail {
  ownerId: string;
  startedAt: number;
  isSent: boolean;
}

/** Counts a seller's send attempts, failed ones included, on one UTC date. */
interface EmailQuota {
  ownerId: string;
  date: string;
  attemptCount: number;
}

/** Claims `emailRef` and one attempt of the daily limit, unless the email was sent already. */
export function reserveEmail(
  db: Firestore,
  emailRef: DocumentReference,
  uid: string,
): Promise<'reserved' | 'already_sent'> {
  const quotaRef = db.collection('emailQuotas').doc(uid);
  return db.runTransaction(async (transaction) => {
    const time = Date.now();
    const email = (await transaction.get(emailRef)).data() as ReceiptEmail | undefined;
    if (email?.isSent) return 'already_sent';
    if (email && time - email.startedAt < SEND_EXPIRY_MS) {
      throw new ApiError('email_in_progress', 'an earlier call with this requestId is sending');
    }

    const date = getLocalDate(time, 0);
    const quota = (await transaction.get(quotaRef)).data() as EmailQuota | undefined;
    const attemptCount = (quota?.date === date ? quota.attemptCount : 0) + 1;
    if (attemptCount > MAX_DAILY_RECEIPT_EMAILS) {
      throw new ApiError('email_limit_reached', `the limit is ${MAX_DAILY_RECEIPT_EMAILS} a day`);
    }

    transaction.set(quotaRef, { ownerId: uid, date, attemptCount } satisfies EmailQuota);
    transaction.set(emailRef, {
      ownerId: uid,
      startedAt: time,
      isSent: false,
    } satisfies ReceiptEmail);
    return 'reserved';
  });
}
