/** A running part of the stack. */
export interface Service {
  close(): Promise<void>;
}

/** A start-up failure whose one-line `message` tells the developer what to do. */
export class StartupError extends Error {}
