import { createElement, type ReactElement } from 'react';

import { App } from '../../src/App';
import { readConfig, type Settings } from '../../src/config/readConfig';
import { ConfigurationErrorScreen } from '../../src/screens/startup/ConfigurationErrorScreen';
import type { AppServices } from '../../src/services/AppServices';
import { createUnavailableBilling } from '../../src/services/billing/createUnavailableBilling';

function throwRenderError(): never {
  throw new Error('render error requested by ?state=crash');
}

/** Returns the app's root. `stateName` selects a state that the dev services never reach. */
export function createPreviewRoot(services: AppServices, stateName: string | null): ReactElement {
  switch (stateName) {
    case 'unconfigured': {
      const result = readConfig({} as Settings);
      return createElement(ConfigurationErrorScreen, {
        problems: result.ok ? [] : result.problems,
      });
    }
    case 'no-billing':
      return createElement(App, { services: { ...services, billing: createUnavailableBilling() } });
    case 'crash': {
      const photos = { ...services.photos, getPhotoUri: throwRenderError };
      return createElement(App, { services: { ...services, photos } });
    }
    default:
      return createElement(App, { services });
  }
}
