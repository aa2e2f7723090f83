import { createFunctions } from './createFunctions';
import * as productionServices from './productionServices';
import { secrets } from './settings';
import { initializeAdmin } from './shared/initializeAdmin';

export = createFunctions(
  { ...initializeAdmin(), ...productionServices },
  {
    terminal: [secrets.terminalAuthValue],
    recognizer: [secrets.recognizerApiKey],
    stores: [secrets.applePrivateKey, secrets.playServiceAccount],
    mail: [secrets.smtpPassword],
  },
);
