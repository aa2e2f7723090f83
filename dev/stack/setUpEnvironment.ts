// Import this module first to point firebase-admin and the fakes' clients at the current stack.
import { currentStack, getStackEnvironment } from './currentStack';

Object.assign(process.env, getStackEnvironment(currentStack));
