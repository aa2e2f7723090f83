export { createNexoTerminal } from './createNexoTerminal';
export type { NexoConfig } from './postMessage';
