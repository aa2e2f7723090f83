import { getPorts, getStack, type Stack } from '../stack/addresses';

/** Returns the stack that served this app from `authority`, given as `host:port`. */
export function findStack(authority: string): Stack {
  const [host, port] = authority.split(':');
  return getStack(Number(port) === getPorts('test').app ? 'test' : 'dev', host);
}
