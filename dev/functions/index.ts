import { createFunctions } from '../../functions/src/createFunctions';
import * as devServices from './devServices';
import { initializeEmulatorAdmin } from './initializeEmulatorAdmin';

export = createFunctions({ ...initializeEmulatorAdmin(), ...devServices });
