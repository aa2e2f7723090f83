import { createProfile } from './account/createProfile';
import { defineCallable } from './shared/defineCallable';
import type { AdminServices } from './shared/initializeAdmin';

export function createFunctions({ db }: AdminServices): object {
  return {
    createProfile: defineCallable('createProfile', (_uid, { currency }, idToken) =>
      createProfile(db, idToken, currency),
    ),
  };
}
