// Assigns a payment terminal to a seller, or revokes it. Usage is in docs/deployment.md.
import { parseArgs } from 'node:util';

import { idSchema } from '@snaptill/domain';

import { assignTerminal, revokeTerminal } from '../functions/src/sales/terminals/assignments';
import { initializeAdmin } from '../functions/src/shared/initializeAdmin';

const USAGE = `Usage:
  npm run assign-terminal -- --terminal <POIID> --seller <uid or email> [--label <text>]
  npm run assign-terminal -- --terminal <POIID> --revoke`;

async function runCommand(): Promise<string> {
  const { terminal, seller, label, revoke } = parseArgs({
    options: {
      terminal: { type: 'string' },
      seller: { type: 'string' },
      label: { type: 'string' },
      revoke: { type: 'boolean' },
    },
  }).values;
  if (!terminal || Boolean(seller) === Boolean(revoke)) throw new Error(USAGE);
  if (!idSchema.safeParse(terminal).success) {
    throw new Error(`--terminal must be 1 to 128 letters, digits, "-" or "_", got "${terminal}"`);
  }
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error('GCLOUD_PROJECT must name the Firebase project');

  const { db, auth } = initializeAdmin();
  if (!seller) {
    await revokeTerminal(db, terminal);
    return `Terminal ${terminal} is assigned to nobody in ${projectId}.`;
  }
  const { uid } = await (seller.includes('@') ? auth.getUserByEmail(seller) : auth.getUser(seller));
  await assignTerminal(db, { terminalId: terminal, ownerId: uid, label: label || terminal });
  return `Terminal ${terminal} is assigned to ${uid} in ${projectId}.`;
}

runCommand().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
