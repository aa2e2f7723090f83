import { setGlobalOptions } from 'firebase-functions/v2/options';

import { createFunctions } from './createFunctions';
import * as productionServices from './productionServices';
import { secrets, settings } from './settings';
import { initializeAdmin } from './shared/initializeAdmin';

setGlobalOptions({ region: settings.region });

export = createFunctions(
  { ...initializeAdmin(), ...productionServices },
  {
    terminal: [secrets.terminalAuthValue],
    recognizer: [secrets.recognizerApiKey],
    stores: [secrets.applePrivateKey, secrets.playServiceAccount],
    mail: [secrets.smtpPassword],
  },
);
