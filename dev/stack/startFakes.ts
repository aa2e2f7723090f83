import { startFakeRecognizer } from '../../test/fakes/recognizer';
import { startFakeSmtp } from '../../test/fakes/smtp';
import { startFakeStores } from '../../test/fakes/stores';
import { startFakeTerminal } from '../../test/fakes/terminal';
import { combineServices, type Service } from './Service';
import type { StackContext } from './StackContext';

/** Starts the servers that stand in for the services that the functions call. */
export async function startFakes({ stack: { ports } }: StackContext): Promise<Service> {
  const fakes = await Promise.all([
    startFakeTerminal({ port: ports.fakeTerminal }),
    startFakeRecognizer({ port: ports.fakeRecognizer }),
    startFakeStores({ port: ports.fakeStores }),
    startFakeSmtp({ port: ports.fakeInbox, smtpPort: ports.fakeSmtp }),
  ]);
  return combineServices(fakes);
}
