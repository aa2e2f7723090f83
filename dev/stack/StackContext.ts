import type { Stack } from './addresses';
import type { StartupError } from './Service';

/** What every part of the stack is started with. */
export interface StackContext {
  stack: Stack;
  /** Interface of the servers that the app connects to. The fakes always bind to loopback. */
  bindHost: string;
  /** Aborts when the stack must stop. */
  signal: AbortSignal;
  onCrash(error: StartupError): void;
}
