import { createFunctions } from '../../functions/src/createFunctions';
import { initializeAdmin } from '../../functions/src/shared/initializeAdmin';

export = createFunctions(initializeAdmin());
