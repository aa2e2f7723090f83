import express from 'express';
import { z } from 'zod';

import { startHttpServer, type FakeServer } from '../startHttpServer';
import { TERMINAL_BUTTONS, terminalBehaviorSchema, type TerminalBehavior } from './client';
import { FakeTerminal } from './FakeTerminal';
import { REJECT_NOTIFICATION, requestSchema } from './messages';

const buttonRequestSchema = z.object({
  button: z.enum(TERMINAL_BUTTONS),
  operationId: z.string().optional(),
});

interface FakeTerminalOptions {
  port: number;
  /** The behavior of a terminal id that was given none. An omitted mode is `approve`. */
  defaultBehavior?: Partial<TerminalBehavior>;
}

/** Starts a nexo gateway at `${url}/sync`, on which every terminal id exists. */
export function startFakeTerminal(options: FakeTerminalOptions): Promise<FakeServer> {
  const terminalsById = new Map<string, FakeTerminal>();

  function getTerminal(terminalId: string): FakeTerminal {
    const terminal =
      terminalsById.get(terminalId) ??
      new FakeTerminal({ payment: 'approve', reversal: 'approve', ...options.defaultBehavior });
    terminalsById.set(terminalId, terminal);
    return terminal;
  }

  const app = express().use(express.json());

  app.post('/sync', ({ body }, response) => {
    const request = z.object({ SaleToPOIRequest: requestSchema }).safeParse(body)
      .data?.SaleToPOIRequest;
    if (request) getTerminal(request.MessageHeader.POIID).handleRequest(request, response);
    else response.json(REJECT_NOTIFICATION);
  });

  app.get('/control/pending', (_request, response) => {
    const operations = [...terminalsById.values()].flatMap((terminal) => terminal.operations);
    response.json(operations.filter(({ status }) => status === 'pending'));
  });
  app.get('/control/terminals/:id/operations', ({ params }, response) => {
    response.json(getTerminal(params.id).operations);
  });
  app.get('/control/terminals/:id/behavior', ({ params }, response) => {
    response.json(getTerminal(params.id).behavior);
  });
  app.post('/control/terminals/:id/behavior', ({ params, body }, response) => {
    getTerminal(params.id).behavior = terminalBehaviorSchema.parse(body);
    response.json(null);
  });
  app.post('/control/terminals/:id/button', ({ params, body }, response) => {
    const { button, operationId } = buttonRequestSchema.parse(body);
    if (getTerminal(params.id).pressButton(button, operationId)) response.json(null);
    else response.status(409).send(`terminal ${params.id} has no such pending operation`);
  });

  return startHttpServer(app, options.port);
}
