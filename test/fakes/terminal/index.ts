export { assignTerminal } from '../../../functions/src/sales/terminals/assignments';
export * from './client';
export * from './server';
