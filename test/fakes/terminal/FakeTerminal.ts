import { randomBytes } from 'node:crypto';

import { toMinorUnits } from '@snaptill/domain';
import type { Response } from 'express';

import {
  getNetChargedMinor,
  type TerminalBehavior,
  type TerminalButton,
  type TerminalMode,
  type TerminalOperation,
} from './client';
import {
  buildEnvelope,
  buildOperationBody,
  buildStatusBody,
  isRunning,
  REJECT_NOTIFICATION,
  type NexoRequest,
} from './messages';

type OperationDetails = Pick<
  TerminalOperation,
  'type' | 'transactionId' | 'paymentId' | 'currency' | 'requestedMinor'
>;

interface Exchange {
  operation: TerminalOperation;
  mode: TerminalMode;
  request: NexoRequest;
  response: Response;
}

/** One terminal behind the gateway. Like a real one, it charges again for a repeated request. */
export class FakeTerminal {
  private readonly exchanges: Exchange[] = [];

  constructor(private readonly getBehavior: () => TerminalBehavior) {}

  get operations(): TerminalOperation[] {
    return this.exchanges.map((exchange) => exchange.operation);
  }

  handleRequest(request: NexoRequest, response: Response): void {
    const { PaymentRequest, ReversalRequest, AbortRequest, TransactionStatusRequest } = request;
    if (this.getBehavior().payment === 'offline') {
      response.json(REJECT_NOTIFICATION);
    } else if (PaymentRequest) {
      this.start(describePayment(PaymentRequest), request, response);
    } else if (ReversalRequest) {
      this.start(this.describeReversal(ReversalRequest), request, response);
    } else if (AbortRequest) {
      this.abort(AbortRequest.MessageReference.ServiceID);
      response.end();
    } else if (TransactionStatusRequest) {
      const { MessageCategory, ServiceID } = TransactionStatusRequest.MessageReference;
      const mode = this.getBehavior()[MessageCategory === 'Payment' ? 'payment' : 'reversal'];
      const body = buildStatusBody(this.findDelivered(ServiceID)?.operation);
      const isUnreachable = mode === 'silent' || mode === 'offline';
      response.json(isUnreachable ? REJECT_NOTIFICATION : buildEnvelope(request, body));
    } else {
      const body = { Response: { Result: 'Success' }, POIStatus: { GlobalStatus: 'OK' } };
      response.json(buildEnvelope(request, body));
    }
  }

  /** Returns false if no such operation is pending. */
  pressButton(button: TerminalButton, operationId?: string): boolean {
    const exchange = this.exchanges.find(
      ({ operation: { id, status } }) => status === 'pending' && id === (operationId ?? id),
    );
    if (!exchange) return false;
    if (button === 'no_response') exchange.operation.status = 'unanswered';
    else this.finish(exchange, button === 'approve' ? 'approved' : 'declined');
    return true;
  }

  private findDelivered(serviceId: string): Exchange | undefined {
    return this.exchanges.find(
      ({ operation, mode }) =>
        operation.serviceId === serviceId && !(mode === 'deliver_late' && isRunning(operation)),
    );
  }

  private describeReversal(
    reversal: NonNullable<NexoRequest['ReversalRequest']>,
  ): OperationDetails {
    const paymentId = reversal.OriginalPOITransaction.POITransactionID.TransactionID;
    const payment = this.operations.find(({ id }) => id === paymentId);
    const acquirerData = new URLSearchParams(reversal.SaleData?.SaleToAcquirerData);
    const currency = acquirerData.get('currency') ?? payment?.currency ?? 'EUR';
    const requestedMinor = reversal.ReversedAmount
      ? toMinorUnits(reversal.ReversedAmount, currency)
      : (payment?.approvedMinor ?? 0);
    const transactionId = payment?.transactionId;
    return { type: 'reversal', transactionId, paymentId, currency, requestedMinor };
  }

  private start(details: OperationDetails, request: NexoRequest, response: Response): void {
    const { delayMs, [details.type]: mode } = this.getBehavior();
    if (mode === 'offline') return void response.json(REJECT_NOTIFICATION);

    const operation: TerminalOperation = {
      ...details,
      id: randomBytes(6).toString('hex').toUpperCase(),
      terminalId: request.MessageHeader.POIID,
      serviceId: request.MessageHeader.ServiceID,
      receivedAt: Date.now(),
      approvedMinor: 0,
      status: 'pending',
    };
    const exchange = { operation, mode, request, response };
    this.exchanges.push(exchange);

    switch (mode) {
      case 'approve':
      case 'drop_response':
      case 'garbage':
        return this.finish(exchange, 'approved');
      case 'decline':
        return this.finish(exchange, 'declined');
      case 'partial':
      case 'busy':
        return this.finish(exchange, mode);
      case 'silent':
        operation.status = 'aborted';
        return;
      case 'approve_late':
      case 'deliver_late':
        if (delayMs === undefined) return;
        setTimeout(() => this.pressButton('approve', operation.id), delayMs).unref();
        return;
      case 'manual':
        return;
    }
  }

  private abort(serviceId: string): void {
    const exchange = this.findDelivered(serviceId);
    if (exchange?.mode === 'manual' && isRunning(exchange.operation)) {
      this.finish(exchange, 'aborted');
    }
  }

  private finish(exchange: Exchange, status: TerminalOperation['status']): void {
    const { operation, mode, request, response } = exchange;
    operation.status = status === 'approved' && this.exceedsCharge(operation) ? 'declined' : status;
    if (operation.status === 'approved') operation.approvedMinor = operation.requestedMinor;
    if (status === 'partial') operation.approvedMinor = Math.floor(operation.requestedMinor / 2);

    if (mode === 'drop_response') response.destroy();
    else if (mode === 'garbage') response.send('<html>Bad gateway');
    else response.json(buildEnvelope(request, buildOperationBody(operation)));
  }

  /** The record is in memory, so a charge that it lacks may predate a restart and is reversible. */
  private exceedsCharge({ paymentId, requestedMinor }: TerminalOperation): boolean {
    const related = this.operations.filter((other) => (other.paymentId ?? other.id) === paymentId);
    return related[0]?.type === 'payment' && requestedMinor > getNetChargedMinor(related);
  }
}

function describePayment(payment: NonNullable<NexoRequest['PaymentRequest']>): OperationDetails {
  const { Currency: currency, RequestedAmount } = payment.PaymentTransaction.AmountsReq;
  return {
    type: 'payment',
    transactionId: payment.SaleData.SaleTransactionID.TransactionID,
    currency,
    requestedMinor: toMinorUnits(RequestedAmount, currency),
  };
}
