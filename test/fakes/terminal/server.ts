import express from 'express';
import { z } from 'zod';

import { startHttpServer, type FakeServer } from '../startHttpServer';
import { TERMINAL_BUTTONS, terminalBehaviorSchema, type TerminalBehavior } from './client';
import { FakeTerminal } from './FakeTerminal';
import { isRunning, REJECT_NOTIFICATION, requestSchema } from './messages';

const buttonRequestSchema = z.object({
  button: z.enum(TERMINAL_BUTTONS),
  operationId: z.string().optional(),
});

const DEFAULT_BEHAVIOR = terminalBehaviorSchema.parse({});

/** Starts a nexo gateway at `${url}/sync`, on which every terminal id exists. */
export function startFakeTerminal({ port }: { port: number }): Promise<FakeServer> {
  const terminalsById = new Map<string, FakeTerminal>();
  const behaviorsById = new Map<string, TerminalBehavior>();

  const getBehavior = (terminalId: string) => behaviorsById.get(terminalId) ?? DEFAULT_BEHAVIOR;

  function getTerminal(terminalId: string): FakeTerminal {
    const terminal =
      terminalsById.get(terminalId) ?? new FakeTerminal(() => getBehavior(terminalId));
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

  app.get('/control/running', (_request, response) => {
    const operations = [...terminalsById.values()].flatMap((terminal) => terminal.operations);
    response.json(operations.filter(isRunning).sort((a, b) => a.receivedAt - b.receivedAt));
  });
  app.get('/control/terminals/:id/operations', ({ params }, response) => {
    response.json(getTerminal(params.id).operations);
  });
  app.get('/control/terminals/:id/behavior', ({ params }, response) => {
    response.json(getBehavior(params.id));
  });
  app.post('/control/terminals/:id/behavior', ({ params, body }, response) => {
    behaviorsById.set(params.id, terminalBehaviorSchema.parse(body));
    response.json(null);
  });
  app.post('/control/terminals/:id/button', ({ params, body }, response) => {
    const { button, operationId } = buttonRequestSchema.parse(body);
    if (getTerminal(params.id).pressButton(button, operationId)) response.json(null);
    else response.status(409).send(`terminal ${params.id} has no such pending operation`);
  });

  return startHttpServer(app, port);
}
