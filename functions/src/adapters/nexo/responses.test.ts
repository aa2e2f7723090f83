import { getServiceId } from './requests';
import { parseDiagnosisResponse, parseResponse, parseStatusResponse } from './responses';

const payment = { type: 'payment', requestKey: 'key', amountMinor: 2950, currency: 'EUR' };
const reversal = { type: 'reversal', requestKey: 'key', currency: 'EUR' };
const reference = { id: 'REF.1', timestamp: '2026-03-10T12:00:00.000Z' };

const POIData = {
  POITransactionID: { TransactionID: reference.id, TimeStamp: reference.timestamp },
};
const buildFailure = (ErrorCondition) => ({
  Response: { Result: 'Failure', ErrorCondition },
  POIData,
});
const buildApproval = (amounts?, Result = 'Success') => ({
  Response: { Result },
  POIData,
  PaymentResult: { AmountsResp: { Currency: 'EUR', AuthorizedAmount: 29.5, ...amounts } },
});
const buildStatus = (RepeatedResponseMessageBody, ServiceID = getServiceId('key')) => ({
  Response: { Result: 'Success' },
  RepeatedMessageResponse: { MessageHeader: { ServiceID }, RepeatedResponseMessageBody },
});

describe('parseResponse', () => {
  it.each([
    ['the requested amount', buildApproval(), 'approved'],
    ['a tip on top', buildApproval({ AuthorizedAmount: 32 }), 'approved'],
    ['one cent too little', buildApproval({ AuthorizedAmount: 29.49 }), 'partial'],
    ['another currency', buildApproval({ Currency: 'USD' }), 'partial'],
    ['the result Partial', buildApproval({}, 'Partial'), 'partial'],
  ])('takes a charge with %s', (_description, body, type) => {
    expect(parseResponse(payment, body)).toEqual({ type, reference });
  });

  it('compares an amount that binary floating point cannot represent', () => {
    const body = buildApproval({ AuthorizedAmount: 1.15 });

    expect(parseResponse({ ...payment, amountMinor: 115 }, body).type).toBe('approved');
  });

  it('keeps an approval that has no reference', () => {
    expect(parseResponse(payment, { ...buildApproval(), POIData: {} })).toEqual({
      type: 'approved',
    });
  });

  it.each([
    ['Refusal', 'card_refused'],
    ['WrongPIN', 'card_refused'],
    ['Cancel', 'cancelled_on_terminal'],
    ['Busy', 'terminal_busy'],
    ['DeviceOut', 'terminal_unavailable'],
    ['MessageFormat', 'terminal_error'],
  ])('declines %s as %s', (condition, reason) => {
    expect(parseResponse(payment, buildFailure(condition))).toEqual({ type: 'declined', reason });
  });

  it('reports an abort', () => {
    expect(parseResponse(payment, buildFailure('Aborted')).type).toBe('aborted');
  });

  it.each(['UnreachableHost', 'Communication timeout', undefined])(
    'needs a status query after the condition %s',
    (condition) => {
      expect(parseResponse(payment, buildFailure(condition)).type).toBe('unknown');
    },
  );

  it.each([
    ['Success', 'approved'],
    ['Partial', 'unknown'],
  ])('takes a reversal with the result %s as %s', (Result, type) => {
    expect(parseResponse(reversal, { Response: { Result } })).toEqual({ type });
  });
});

describe('parseStatusResponse', () => {
  it.each([
    ['a repeated approval', buildStatus({ PaymentResponse: buildApproval() }), 'approved'],
    ['a repeated refusal', buildStatus({ PaymentResponse: buildFailure('Refusal') }), 'declined'],
    ['a repeated new condition', buildStatus({ PaymentResponse: buildFailure('New') }), 'declined'],
    ['InProgress', buildFailure('InProgress'), 'in_progress'],
    ['NotFound', buildFailure('NotFound'), 'not_found'],
    ['a busy terminal', buildFailure('Busy'), 'unknown'],
    ['no repeated response', { Response: { Result: 'Success' } }, 'unknown'],
    ['another payment', buildStatus({ PaymentResponse: buildApproval() }, 'other'), 'unknown'],
    ['a reversal', buildStatus({ ReversalResponse: buildApproval() }), 'unknown'],
  ])('reads %s', (_description, body, type) => {
    expect(parseStatusResponse(payment, body).type).toBe(type);
  });
});

describe('parseDiagnosisResponse', () => {
  it.each([
    ['OK', 'online'],
    ['Busy', 'online'],
    ['Maintenance', 'offline'],
    ['Unreachable', 'offline'],
  ])('takes the status %s as %s', (GlobalStatus, status) => {
    const body = { Response: { Result: 'Success' }, POIStatus: { GlobalStatus } };

    expect(parseDiagnosisResponse(body)).toBe(status);
  });
});
