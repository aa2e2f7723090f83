import '../../dev/stack/setUpEnvironment';

import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { initializeEmulatorAdmin } from '../../dev/functions/initializeEmulatorAdmin';
import type { AdminServices } from '../../functions/src/shared/initializeAdmin';

let adminServices: AdminServices | undefined;

/** Returns firebase-admin's services, connected to the current stack's emulators. */
export function getAdminServices(): AdminServices {
  adminServices ??= initializeEmulatorAdmin();
  return adminServices;
}

export function getAdminFirestore(): Firestore {
  return getAdminServices().db;
}

export function getAdminAuth(): Auth {
  return getAdminServices().auth;
}
