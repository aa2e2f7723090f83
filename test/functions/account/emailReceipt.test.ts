import { randomUUID } from 'node:crypto';

import { getLocalDate, MAX_DAILY_RECEIPT_EMAILS } from '@snaptill/domain';

import { currentStack } from '../../../dev/stack/currentStack';
import { emailReceipt } from '../../../functions/src/receipts/emailReceipt';
import { createInboxClient, REJECTED_DOMAIN } from '../../fakes/smtp/client';
import { getAdminFirestore } from '../../support/emulator';
import { createTestSeller } from '../../support/testSeller';
import { recordSale } from './support';

const db = getAdminFirestore();
const inbox = createInboxClient(currentStack.urls.fakeInbox);

let seller;
let request;

beforeEach(async () => {
  seller = await createTestSeller();
  request = {
    requestId: randomUUID(),
    transactionId: await recordSale(seller, { nameSnapshot: '<b>Tea</b>' }),
    email: `${randomUUID()}@example.com`,
    locale: 'en-GB',
  };
});

async function sendAndRead(overrides = {}) {
  await seller.call('emailReceipt', { ...request, ...overrides });
  return (await inbox.listMessages(request.email))[0];
}

function expectRefusal(overrides, reason) {
  const sending = seller.call('emailReceipt', { ...request, ...overrides });
  return expect(sending).rejects.toMatchObject({ reason });
}

function setAttemptCount(date, attemptCount) {
  return db.doc(`emailQuotas/${seller.uid}`).set({ ownerId: seller.uid, date, attemptCount });
}

it('sends HTML and plain text to the one address', async () => {
  expect(await sendAndRead()).toMatchObject({
    recipients: [request.email],
    subject: 'Receipt #1',
    text: expect.stringContaining('Total: €12.00'),
    html: expect.stringContaining('€12.00'),
  });
});

it('keeps a product name as text in the body', async () => {
  const { html, text } = await sendAndRead();

  expect(html).toContain('&lt;b&gt;Tea&lt;/b&gt;');
  expect(text).toContain('<b>Tea</b>');
});

it('keeps the business name as text in the headers', async () => {
  const businessName = 'Café "A" <a@example.com>\r\nBcc: b@example.com';
  await db.doc(`transactions/${request.transactionId}`).update({ businessName });

  const message = await sendAndRead();

  expect(message.recipients).toEqual([request.email]);
  expect(message.headerNames).not.toContain('bcc');
  expect(message.from.address).toBe('receipts@example.com');
  expect(message.subject).toBe('Receipt #1 from Café "A" <a@example.com> Bcc: b@example.com');
});

it('includes the refunds of the sale', async () => {
  await seller.call('refundSale', {
    transactionId: request.transactionId,
    refundId: randomUUID(),
    selections: [{ lineIndex: 0, qty: 1 }],
    restock: false,
    utcOffsetMinutes: 0,
  });

  expect((await sendAndRead()).text).toContain('1 × <b>Tea</b>: -€12.00');
});

it.each([
  ['de-DE', '12,00\u00a0€'],
  ['not a locale', '€12.00'],
])('formats amounts for locale "%s" as %s', async (locale, expectedAmount) => {
  expect((await sendAndRead({ locale })).text).toContain(`Total: ${expectedAmount}`);
});

it('sends once for a repeated request', async () => {
  await seller.call('emailReceipt', request);
  await seller.call('emailReceipt', request);

  expect(await inbox.listMessages(request.email)).toHaveLength(1);
});

it('refuses a repeated request while the first is sending', async () => {
  const sendMail = jest.fn(() => expectRefusal({}, 'email_in_progress'));

  await emailReceipt({ db, getMailer: () => ({ sendMail }) }, seller.uid, request);

  expect(sendMail).toHaveBeenCalledTimes(1);
});

it('sends a repeated request whose first attempt failed', async () => {
  const getMailer = () => ({ sendMail: () => Promise.reject(new Error('connection refused')) });
  await expect(emailReceipt({ db, getMailer }, seller.uid, request)).rejects.toThrow();

  expect((await sendAndRead()).subject).toBe('Receipt #1');
});

it('reports a recipient that the mail server rejects', async () => {
  await expectRefusal({ email: `customer@${REJECTED_DOMAIN}` }, 'email_failed');
});

it.each(['customer', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'refuses the address %j',
  async (email) => {
    await expectRefusal({ email }, 'invalid_request');
  },
);

it("refuses another seller's sale", async () => {
  await expectRefusal({ transactionId: await recordSale(await createTestSeller()) }, 'not_found');
});

it('refuses a sale that is not paid', async () => {
  await db.doc(`transactions/${request.transactionId}`).update({ status: 'declined' });

  await expectRefusal({}, 'sale_not_paid');
});

it('refuses the first email past the daily limit', async () => {
  await setAttemptCount(getLocalDate(Date.now(), 0), MAX_DAILY_RECEIPT_EMAILS - 1);
  await seller.call('emailReceipt', request);

  await expectRefusal({ requestId: randomUUID() }, 'email_limit_reached');
});

it('resets the daily limit on a new date', async () => {
  await setAttemptCount('2020-01-01', MAX_DAILY_RECEIPT_EMAILS);

  expect((await sendAndRead()).subject).toBe('Receipt #1');
});

it('fails closed when no mail server is configured', async () => {
  const sending = emailReceipt({ db, getMailer: () => undefined }, seller.uid, request);

  await expect(sending).rejects.toMatchObject({ reason: 'email_unconfigured' });
});
