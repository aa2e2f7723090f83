import { randomUUID } from 'node:crypto';

import { assignOwnTerminal, getTerminalId } from '../../dev/accounts/createAccount';
import { currentStack } from '../../dev/stack/currentStack';
import { createTestSeller } from '../support/testSeller';
import { expect, getButton, test } from './support/fixtures';

function buildPaymentRequest(transactionId: string) {
  return {
    transactionId,
    attemptId: randomUUID(),
    lines: [{ nameSnapshot: 'Gift hamper', unitPriceMinor: 4250, qty: 1, taxSnapshot: [] }],
    currency: 'EUR',
    utcOffsetMinutes: 0,
  };
}

test('local sign-in page', async ({ page, capture }) => {
  await page.goto(`${currentStack.urls.signIn}/authorize`);
  await capture('sign-in');
});

test('dev page', { tag: '@not-small' }, async ({ page, capture, terminal }) => {
  const { uid, call } = await createTestSeller();
  const terminalId = getTerminalId(uid);
  await assignOwnTerminal(uid);
  await call('pairTerminal', { terminalId });
  await terminal.setBehavior(terminalId, { payment: 'manual' });
  await page.setViewportSize({ width: 1280, height: 720 });
  await page.goto(currentStack.urls.devServer);

  const transactionId = randomUUID();
  const payment = call('collectPayment', buildPaymentRequest(transactionId));
  await expect(page.getByText('€42.50')).toBeVisible();
  await capture('waiting');

  await getButton(page, 'Approve').click();
  await payment;
  const email = `customer-${Date.now() % 1000}@example.com`;
  await call('emailReceipt', { requestId: randomUUID(), transactionId, email, locale: 'en' });
  await expect(page.getByRole('combobox')).toContainText(email);
  await expect(page.frameLocator('iframe').getByText('Gift hamper')).toBeVisible();
  await capture('mail');

  const unansweredRequest = buildPaymentRequest(randomUUID());
  const unansweredPayment = call('collectPayment', unansweredRequest);
  await getButton(page, 'No response').click();
  await expect(page.getByText('Silent until the payment times out')).toBeVisible();
  await capture('no-response');
  await call('cancelPayment', unansweredRequest);
  await unansweredPayment;
});
