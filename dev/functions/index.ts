import { createFunctions } from '../../functions/src/createFunctions';
import { initializeAdmin } from '../../functions/src/shared/initializeAdmin';
import * as devServices from './devServices';

export = createFunctions({ ...initializeAdmin(), ...devServices });
