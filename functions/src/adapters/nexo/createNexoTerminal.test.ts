import { json } from 'node:stream/consumers';

import { startHttpServer } from '../../../../test/fakes/startHttpServer';
import { REJECT_NOTIFICATION } from '../../../../test/fakes/terminal/messages';
import { createNexoTerminal } from './createNexoTerminal';

const payment = {
  type: 'payment',
  terminalId: 'MODEL-1',
  requestKey: 'sale/attempt',
  transactionId: 'sale',
  amountMinor: 2950,
  currency: 'EUR',
};
const reference = { id: 'REF.1', timestamp: '2026-03-10T12:00:00.000Z' };

const buildApproval = (MessageHeader) =>
  JSON.stringify({
    SaleToPOIResponse: { MessageHeader, PaymentResponse: { Response: { Result: 'Success' } } },
  });

let server;
let terminal;
let received;
let respond;
let logWarning;

beforeEach(async () => {
  received = [];
  respond = (response, header) => response.end(buildApproval(header));
  logWarning = jest.fn();
  server = await startHttpServer(async (request, response) => {
    const message = (await json(request)).SaleToPOIRequest;
    received.push({ url: request.url, headers: request.headers, ...message });
    respond(response, message.MessageHeader);
  }, 0);
  terminal = createNexoTerminal({
    url: `${server.url}/devices/{poiId}/sync`,
    authHeaderName: 'X-API-Key',
    authHeaderValue: 'secret-key',
    saleId: 'pos-1',
    logWarning,
  });
});

afterEach(() => server.close());

const send = (fields?) =>
  terminal.sendRequest({ ...payment, ...fields }, new AbortController().signal);

it("posts to the terminal's URL with the credential", async () => {
  expect((await send()).type).toBe('approved');
  expect(received).toMatchObject([
    { url: '/devices/MODEL-1/sync', headers: { 'x-api-key': 'secret-key' } },
  ]);
});

it.each([
  [2950, 'EUR', 29.5],
  [2000, 'JPY', 2000],
  [2755, 'OMR', 2.755],
])('requests %i minor units of %s as %d', async (amountMinor, currency, RequestedAmount) => {
  await send({ amountMinor, currency });

  expect(received[0].PaymentRequest.PaymentTransaction.AmountsReq).toEqual({
    Currency: currency,
    RequestedAmount,
  });
});

it("sends no amount beyond the protocol's range", async () => {
  expect((await send({ amountMinor: 10_000_000_000 })).type).toBe('declined');
  expect(received).toEqual([]);
});

it("refers to the payment's ServiceID in an abort and a status query", async () => {
  await send();
  await terminal.abortPayment(payment);
  await terminal.queryOutcome(payment);

  const [{ MessageHeader }, { AbortRequest }, { TransactionStatusRequest }] = received;
  expect(AbortRequest.MessageReference.ServiceID).toBe(MessageHeader.ServiceID);
  expect(TransactionStatusRequest.MessageReference.ServiceID).toBe(MessageHeader.ServiceID);
});

it('gives each status query a new ServiceID of 10 characters', async () => {
  await terminal.queryOutcome(payment);
  await terminal.queryOutcome(payment);

  const [firstId, secondId] = received.map(({ MessageHeader }) => MessageHeader.ServiceID);
  expect(firstId).toMatch(/^[a-z0-9]{10}$/);
  expect(secondId).not.toBe(firstId);
});

it.each([
  [1200, 12],
  [undefined, undefined],
])('reverses the amount %s by its reference', async (amountMinor, reversedAmount) => {
  await send({ type: 'reversal', reference, amountMinor });

  const { OriginalPOITransaction, ReversedAmount } = received[0].ReversalRequest;
  expect([OriginalPOITransaction.POITransactionID, ReversedAmount]).toEqual([
    { TransactionID: reference.id, TimeStamp: reference.timestamp },
    reversedAmount,
  ]);
});

it('accepts an empty reply to an abort', async () => {
  respond = (response) => response.end();

  await expect(terminal.abortPayment(payment)).resolves.toBeUndefined();
});

it.each([
  ['another ServiceID', (response) => response.end(buildApproval({ ServiceID: 'other' }))],
  ['a Reject notification', (response) => response.end(JSON.stringify(REJECT_NOTIFICATION))],
  ['HTTP 500', (response, header) => response.writeHead(500).end(buildApproval(header))],
  ['a body that is not JSON', (response) => response.end('<html>')],
  ['a closed connection', (response) => response.destroy()],
])('takes %s as an unknown outcome', async (_description, handler) => {
  respond = handler;

  expect(await send()).toEqual({ type: 'unknown' });
});

it('follows no redirect', async () => {
  respond = (response) => response.writeHead(308, { Location: `${server.url}/other` }).end();

  await send();

  expect(received).toHaveLength(1);
});

it('stops waiting when the signal aborts', async () => {
  const controller = new AbortController();
  respond = () => controller.abort();

  expect(await terminal.sendRequest(payment, controller.signal)).toEqual({ type: 'unknown' });
});

it('is offline when the gateway rejects the diagnosis', async () => {
  respond = (response) => response.end(JSON.stringify(REJECT_NOTIFICATION));

  expect(await terminal.getStatus('MODEL-1')).toBe('offline');
});

it('logs the error condition of a failure and nothing else from its body', async () => {
  const Response = { Result: 'Failure', ErrorCondition: 'LoggedOut', AdditionalResponse: '4111' };
  respond = (response, MessageHeader) =>
    response.end(
      JSON.stringify({ SaleToPOIResponse: { MessageHeader, PaymentResponse: { Response } } }),
    );

  await send();

  const { ServiceID: serviceId } = received[0].MessageHeader;
  expect(logWarning.mock.calls).toEqual([
    [
      'nexo message failed',
      { category: 'Payment', serviceId, terminalId: 'MODEL-1', cause: 'LoggedOut' },
    ],
  ]);
});
