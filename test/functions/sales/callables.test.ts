import { randomUUID } from 'node:crypto';

import { currentStack } from '../../../dev/stack/currentStack';
import { assignTerminal, createFakeTerminalClient } from '../../fakes/terminal';
import { getAdminFirestore } from '../../support/emulator';
import { callFunction, createTestSeller } from '../../support/testSeller';
import { buildOrder } from './support/createShop';

const line = { nameSnapshot: 'Tea', unitPriceMinor: 2000, qty: 1, taxSnapshot: [] };

it('pairs a terminal, takes a payment in yen and refunds it', async () => {
  const seller = await createTestSeller({ currency: 'JPY' });
  const terminalId = randomUUID();
  const control = createFakeTerminalClient(currentStack.urls.fakeTerminal);
  await control.setBehavior(terminalId, { payment: 'approve' });
  await assignTerminal(getAdminFirestore(), { terminalId, ownerId: seller.uid, label: 'Counter' });
  const order = buildOrder([line], { currency: 'JPY' });
  const selections = [{ lineIndex: 0, qty: 1 }];

  await seller.call('pairTerminal', { terminalId });
  await seller.call('collectPayment', { ...order, attemptId: randomUUID() });
  await seller.call('refundSale', { ...order, refundId: randomUUID(), selections, restock: false });

  expect(await control.listOperations(terminalId)).toMatchObject([
    { type: 'payment', currency: 'JPY', approvedMinor: 2000 },
    { type: 'reversal', currency: 'JPY', approvedMinor: 2000 },
  ]);
});

it('ignores a total and a status that the client sends', async () => {
  const seller = await createTestSeller();
  const cashSale = { ...buildOrder([line]), tenderedMinor: 2000, paidAt: Date.now() };

  const sale = await seller.call('recordCashSale', { ...cashSale, totalMinor: 1, status: 'draft' });

  expect(sale).toMatchObject({ totalMinor: 2000, status: 'paid' });
});

it.each([[[]], [[{ ...line, qty: 0 }]], [[{ ...line, unitPriceMinor: -1 }]]])(
  'refuses the lines %j',
  async (lines) => {
    const seller = await createTestSeller();

    await expect(
      seller.call('collectPayment', { ...buildOrder(lines), attemptId: randomUUID() }),
    ).rejects.toMatchObject({ reason: 'invalid_request' });
  },
);

it('refuses a signed-out caller', async () => {
  await expect(
    callFunction('collectPayment', { ...buildOrder([line]), attemptId: randomUUID() }),
  ).rejects.toMatchObject({ reason: 'unauthenticated' });
});
