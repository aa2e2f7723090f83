import { toMinorUnits, type DeclineReason, type Terminal } from '@snaptill/domain';
import { z } from 'zod';

import type { PaymentRequest, TerminalOutcome, TerminalRequest } from '../../sales/PaymentTerminal';
import { getServiceId } from './requests';

const UNKNOWN: TerminalOutcome = { type: 'unknown' };

/** The error conditions that prove that no money moved. */
const REASON_BY_CONDITION = new Map<string | undefined, DeclineReason>([
  ['Refusal', 'card_refused'],
  ['InvalidCard', 'card_refused'],
  ['WrongPIN', 'card_refused'],
  ['PaymentRestriction', 'card_refused'],
  ['Cancel', 'cancelled_on_terminal'],
  ['Busy', 'terminal_busy'],
  ['NotAllowed', 'terminal_busy'],
  ['DeviceOut', 'terminal_unavailable'],
  ['UnavailableDevice', 'terminal_unavailable'],
  ['MessageFormat', 'terminal_error'],
  ['UnavailableService', 'terminal_error'],
  ['LoggedOut', 'terminal_error'],
]);

const resultSchema = z.object({
  Result: z.enum(['Success', 'Partial', 'Failure']),
  ErrorCondition: z.string().optional(),
});

const referenceSchema = z
  .object({ TransactionID: z.string().min(1), TimeStamp: z.string() })
  .transform(({ TransactionID, TimeStamp }) => ({ id: TransactionID, timestamp: TimeStamp }));

/** A PaymentResponse or a ReversalResponse. */
const responseSchema = z.object({
  Response: resultSchema,
  POIData: z.object({ POITransactionID: referenceSchema }).optional().catch(undefined),
  PaymentResult: z
    .object({
      AmountsResp: z
        .object({ AuthorizedAmount: z.number(), Currency: z.string().optional() })
        .optional(),
    })
    .optional(),
});
type NexoResponse = z.infer<typeof responseSchema>;

const statusSchema = z.object({
  Response: resultSchema,
  RepeatedMessageResponse: z
    .object({
      MessageHeader: z.object({ ServiceID: z.string().optional() }).optional(),
      RepeatedResponseMessageBody: z.object({
        PaymentResponse: responseSchema.optional(),
        ReversalResponse: responseSchema.optional(),
      }),
    })
    .optional(),
});

const diagnosisSchema = z.object({
  Response: resultSchema,
  POIStatus: z.object({ GlobalStatus: z.string() }).optional(),
});

/** A tip can raise the authorized amount above the requested one. */
function isPaidInFull({ amountMinor, currency }: PaymentRequest, response: NexoResponse): boolean {
  const amounts = response.PaymentResult?.AmountsResp;
  if (response.Response.Result !== 'Success') return false;
  return (
    !amounts ||
    ((amounts.Currency ?? currency) === currency &&
      toMinorUnits(amounts.AuthorizedAmount, currency) >= amountMinor)
  );
}

/** Returns undefined for a failure whose error condition does not prove that no money moved. */
function getOutcome(request: TerminalRequest, response: NexoResponse): TerminalOutcome | undefined {
  const { Result, ErrorCondition } = response.Response;
  if (Result === 'Failure') {
    if (ErrorCondition === 'Aborted') return { type: 'aborted' };
    const reason = REASON_BY_CONDITION.get(ErrorCondition);
    return reason && { type: 'declined', reason };
  }
  if (request.type === 'reversal') return Result === 'Success' ? { type: 'approved' } : UNKNOWN;
  const reference = response.POIData?.POITransactionID;
  return { type: isPaidInFull(request, response) ? 'approved' : 'partial', reference };
}

export function parseErrorCondition(body: unknown): string | undefined {
  return responseSchema.safeParse(body).data?.Response.ErrorCondition;
}

/** Parses the direct response to `request`. */
export function parseResponse(request: TerminalRequest, body: unknown): TerminalOutcome {
  const response = responseSchema.safeParse(body).data;
  return (response && getOutcome(request, response)) ?? UNKNOWN;
}

/** Parses the response to a status query for `request`. */
export function parseStatusResponse(request: TerminalRequest, body: unknown): TerminalOutcome {
  const status = statusSchema.safeParse(body).data;
  if (status?.Response.Result !== 'Success') {
    if (status?.Response.ErrorCondition === 'InProgress') return { type: 'in_progress' };
    return status?.Response.ErrorCondition === 'NotFound' ? { type: 'not_found' } : UNKNOWN;
  }

  // The repeated response must be the one to this request.
  const repeated = status.RepeatedMessageResponse;
  const serviceId = repeated?.MessageHeader?.ServiceID;
  if (serviceId !== undefined && serviceId !== getServiceId(request.requestKey)) return UNKNOWN;

  const bodies = repeated?.RepeatedResponseMessageBody;
  const response = request.type === 'payment' ? bodies?.PaymentResponse : bodies?.ReversalResponse;
  if (!response) return UNKNOWN;

  // A failure in the terminal's own record is final, whatever its error condition.
  const isHostDown = response.Response.ErrorCondition === 'UnreachableHost';
  const reason = isHostDown ? 'terminal_unavailable' : 'terminal_error';
  return getOutcome(request, response) ?? { type: 'declined', reason };
}

export function parseDiagnosisResponse(body: unknown): Terminal['status'] {
  const diagnosis = diagnosisSchema.safeParse(body).data;
  const isOnline =
    diagnosis?.Response.Result === 'Success'
      ? ['OK', 'Busy'].includes(diagnosis.POIStatus?.GlobalStatus ?? 'OK')
      : diagnosis?.Response.ErrorCondition === 'Busy';
  return isOnline ? 'online' : 'offline';
}
