// Runs the dev stack until Ctrl-C. Options: --lan, --reset. See docs/development.md.
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { renderUnicodeCompact } from 'uqr';

import { prepareAccount, setAutoApproval, TEST_ACCOUNTS } from '../dev/accounts/testAccounts';
import { getStack, LOOPBACK_HOST, type Stack } from '../dev/stack/addresses';
import { DATA_DIRECTORY, getOutputDirectory, ROOT_DIRECTORY } from '../dev/stack/paths';
import { runStack } from '../dev/stack/runStack';
import { startMetro } from '../dev/stack/startMetro';

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

function printAddresses({ name, host, ports, urls }: Stack): void {
  const expoUrl = `exp://${host}:${ports.app}`;
  const isLan = host !== LOOPBACK_HOST;
  console.log(`
Snaptill is running. Ctrl-C stops it and saves its data.

  App in a browser   ${getStack(name).urls.app}
  App in Expo Go     ${expoUrl}${isLan ? '' : '  (for a phone: npm run dev -- --lan)'}
  Dev page           ${urls.devServer}  (approve card payments here; also shows sent mail)
  Sign-in server     ${urls.signIn}
  Emulators          Auth ${ports.auth}, Firestore ${ports.firestore}, Functions ${ports.functions}
  Functions log      ${path.relative(ROOT_DIRECTORY, getOutputDirectory(name))}/emulators.log
`);
  if (isLan) {
    console.log(renderUnicodeCompact(expoUrl));
    console.log('Everyone on this network can read and change the emulators’ data.\n');
  }
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
  });
  const lanHost = values.lan ? (process.env.SNAPTILL_LAN_HOST ?? findLanAddress()) : undefined;
  if (values.lan && !lanHost) {
    console.error('This computer has no network address: join the phone’s Wi-Fi, or omit --lan.');
    process.exit(1);
  }
  if (values.reset) rmSync(DATA_DIRECTORY, { recursive: true, force: true });

  await runStack({ lanHost, startApp: startMetro }, async ({ stack, signal }) => {
    await Promise.all(TEST_ACCOUNTS.map(prepareAccount));
    await setAutoApproval(false);
    printAddresses(stack);
    if (!signal.aborted) await once(signal, 'abort');
    console.log('\nSaving data and stopping…');
  });
  // firebase-admin keeps its connections open.
  process.exit();
}

void main();
