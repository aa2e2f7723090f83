import { startHttpServer } from '../../test/fakes/startHttpServer';
import { createDevServer } from '../devServer/createDevServer';
import { createSignInServer } from '../signIn/createSignInServer';
import { combineServices, type Service } from './Service';
import type { StackContext } from './StackContext';

/** Starts the local sign-in server, and the server of the dev page and the demo pictures. */
export async function startWebServers({ stack, bindHost }: StackContext): Promise<Service> {
  return combineServices([
    await startHttpServer(await createSignInServer(stack), stack.ports.signIn, bindHost),
    await startHttpServer(createDevServer(), stack.ports.devServer, bindHost),
  ]);
}
