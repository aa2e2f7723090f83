import { formatAmount } from '@snaptill/domain';
import express, { Router } from 'express';

import { createRecognizerClient } from '../../test/fakes/recognizer/client';
import { createInboxClient } from '../../test/fakes/smtp/client';
import { createFakeTerminalClient } from '../../test/fakes/terminal/client';
import { getAutoApproval, setAutoApproval } from '../accounts/testAccounts';
import { currentStack } from '../stack/currentStack';

const MAX_MESSAGE_COUNT = 20;

/** Relays the dev page's requests to the fakes, which listen on loopback and validate the input. */
export function createDevPageApi(): Router {
  const { urls } = currentStack;
  const terminal = createFakeTerminalClient(urls.fakeTerminal);
  const recognizer = createRecognizerClient(urls.fakeRecognizer);
  const inbox = createInboxClient(urls.fakeInbox);

  const router = Router().use(express.json());
  router.get('/state', async (_request, response) => {
    const payment = (await terminal.listRunning()).at(-1);
    response.json({
      payment: payment && {
        ...payment,
        amount: formatAmount(payment.requestedMinor, payment.currency, 'en'),
      },
      isAutoApproving: await getAutoApproval(),
      recognizerMode: await recognizer.getMode(),
      messages: (await inbox.listMessages()).slice(0, MAX_MESSAGE_COUNT),
    });
  });
  router.post('/button', async ({ body }, response) => {
    await terminal.pressButton(body.terminalId, body.button, body.operationId);
    response.end();
  });
  router.post('/auto-approval', async ({ body }, response) => {
    await setAutoApproval(body.isEnabled === true);
    response.end();
  });
  router.post('/recognizer-mode', async ({ body }, response) => {
    await recognizer.setMode(body.mode);
    response.end();
  });
  return router;
}
