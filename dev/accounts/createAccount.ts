import { randomBytes } from 'node:crypto';

import { assignTerminal } from '../../functions/src/sales';
import { getAdminAuth, getAdminFirestore } from '../../test/support/emulator';
import { DEV_PROVIDER_ID } from './devOidcConfig';

/** What the sign-in server knows about an account. */
export interface Identity {
  /** The `sub` claim of the ID token. */
  subject: string;
  name: string;
  email: string;
}

export const TERMINAL_LABEL = 'Counter terminal';

/** Short, because the terminal id contains it and the app shows that id. */
export function createUid(): string {
  return randomBytes(5).toString('hex').toUpperCase();
}

export function getTerminalId(uid: string): string {
  return `S200-${uid}`;
}

/** Does what an operator does before a seller's first sign-in: gives `uid` a terminal to pair. */
export function assignOwnTerminal(uid: string): Promise<void> {
  const assignment = { terminalId: getTerminalId(uid), ownerId: uid, label: TERMINAL_LABEL };
  return assignTerminal(getAdminFirestore(), assignment);
}

/** Creates the Auth user `uid`, as whom an ID token for `identity` then signs in. */
export async function createAuthUser(uid: string, identity: Identity): Promise<void> {
  const { subject, name, email } = identity;
  const providerData = [{ providerId: DEV_PROVIDER_ID, uid: subject }];
  const { errors } = await getAdminAuth().importUsers([
    { uid, displayName: name, email, emailVerified: true, providerData },
  ]);
  if (errors[0]) throw new Error(`cannot create user ${uid}: ${errors[0].error.message}`);
}

export async function findUid({ subject }: Identity): Promise<string | undefined> {
  const identifier = { providerId: DEV_PROVIDER_ID, providerUid: subject };
  return (await getAdminAuth().getUsers([identifier])).users[0]?.uid;
}
