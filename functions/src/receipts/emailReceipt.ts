import {
  buildReceipt,
  getReceiptSubject,
  renderReceiptHtml,
  renderReceiptText,
  type EndpointRequest,
  type Receipt,
  type Refund,
  type Transaction,
} from '@snaptill/domain';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { ApiError } from '../shared/ApiError';
import { hashId } from '../shared/hashId';
import type { Mail, Mailer } from './Mailer';
import { reserveEmail } from './reserveEmail';

const FALLBACK_LOCALE = 'en';
const FALLBACK_SENDER_NAME = 'Snaptill';

export interface ReceiptDependencies {
  db: Firestore;
  getMailer(): Mailer | undefined;
}

function resolveLocale(locale: string): string {
  try {
    return new Intl.NumberFormat([locale, FALLBACK_LOCALE]).resolvedOptions().locale;
  } catch {
    return FALLBACK_LOCALE;
  }
}

async function loadReceipt(
  db: Firestore,
  uid: string,
  { transactionId, locale }: EndpointRequest<'emailReceipt'>,
): Promise<Receipt> {
  const saleDocument = await db.collection('transactions').doc(transactionId).get();
  const sale = saleDocument.data() as Transaction | undefined;
  if (sale?.ownerId !== uid) throw new ApiError('not_found', `no sale has id ${transactionId}`);
  if (sale.status !== 'paid') throw new ApiError('sale_not_paid', `status is ${sale.status}`);

  const { docs } = await db
    .collection('refunds')
    .where('ownerId', '==', uid)
    .where('transactionId', '==', transactionId)
    .get();
  const refunds = docs.map((document) => document.data() as Refund);
  return buildReceipt(sale, refunds, resolveLocale(locale));
}

function buildMail(receipt: Receipt, recipient: string): Mail {
  return {
    senderName: receipt.businessName || FALLBACK_SENDER_NAME,
    recipient,
    subject: getReceiptSubject(receipt),
    text: renderReceiptText(receipt),
    html: renderReceiptHtml(receipt),
  };
}

/** Emails the receipt of the caller's paid sale. A repeated request sends only if none has. */
export async function emailReceipt(
  { db, getMailer }: ReceiptDependencies,
  uid: string,
  request: EndpointRequest<'emailReceipt'>,
): Promise<void> {
  const mailer = getMailer();
  if (!mailer) throw new ApiError('email_unconfigured', 'no SMTP server is configured');
  const mail = buildMail(await loadReceipt(db, uid, request), request.email);

  const emailId = hashId(uid, request.requestId, request.transactionId, request.email);
  const emailRef = db.collection('receiptEmails').doc(emailId);
  if ((await reserveEmail(db, emailRef, uid)) === 'already_sent') return;

  try {
    await mailer.sendMail(mail);
  } catch (error) {
    logger.warn(`Emailing the receipt of sale ${request.transactionId} failed`, error);
    await emailRef.delete();
    throw new ApiError('email_failed', 'the mail server did not accept the message');
  }
  await emailRef.update({ isSent: true });
}
