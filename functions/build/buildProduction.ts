import path from 'node:path';

import { bundleProductionFunctions, FUNCTIONS_DIRECTORY } from './bundleFunctions';

void bundleProductionFunctions(path.join(FUNCTIONS_DIRECTORY, 'dist'));
