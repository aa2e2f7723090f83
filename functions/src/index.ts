import { createFunctions } from './createFunctions';
import { initializeAdmin } from './shared/initializeAdmin';

export = createFunctions(initializeAdmin());
