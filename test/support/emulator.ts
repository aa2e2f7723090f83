import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { initializeAdmin, type AdminServices } from '../../functions/src/shared/initializeAdmin';

let adminServices: AdminServices | undefined;

export function getStackVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set: run this test through an npm test script`);
  return value;
}

/** Returns firebase-admin's services. Throws unless they would connect to the emulators. */
export function getAdminServices(): AdminServices {
  ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST', 'GCLOUD_PROJECT'].forEach(
    getStackVariable,
  );
  process.env.METADATA_SERVER_DETECTION = 'none';
  adminServices ??= initializeAdmin();
  return adminServices;
}

export function getAdminFirestore(): Firestore {
  return getAdminServices().db;
}

export function getAdminAuth(): Auth {
  return getAdminServices().auth;
}
