import { toMajorUnits } from '@snaptill/domain';

import type { PaymentTerminal } from '../../sales/PaymentTerminal';
import { logFailure, postMessage, type NexoConfig } from './postMessage';
import {
  buildAbortMessage,
  buildDiagnosisMessage,
  buildRequestMessage,
  buildStatusMessage,
} from './requests';
import {
  parseDiagnosisResponse,
  parseErrorCondition,
  parseResponse,
  parseStatusResponse,
} from './responses';

/** The protocol's amounts are below this many major units. */
const AMOUNT_LIMIT = 100_000_000;

/** Returns a `PaymentTerminal` that speaks nexo Sale-to-POI JSON, in its synchronous form. */
export function createNexoTerminal(config: NexoConfig): PaymentTerminal {
  return {
    async getStatus(terminalId) {
      return parseDiagnosisResponse(await postMessage(config, buildDiagnosisMessage(terminalId)));
    },
    async sendRequest(request, signal) {
      if (toMajorUnits(request.amountMinor ?? 0, request.currency) >= AMOUNT_LIMIT) {
        return { type: 'declined', reason: 'terminal_error' };
      }
      const message = buildRequestMessage(request);
      const body = await postMessage(config, message, signal);
      const errorCondition = parseErrorCondition(body);
      if (errorCondition) logFailure(config, message, errorCondition);
      return parseResponse(request, body);
    },
    async queryOutcome(request) {
      const body = await postMessage(config, buildStatusMessage(request, config.saleId));
      return parseStatusResponse(request, body);
    },
    async abortPayment(request) {
      await postMessage(config, buildAbortMessage(request, config.saleId));
    },
  };
}
