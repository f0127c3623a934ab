import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { FIRESTORE_URL, getFunctionsUrl, INBOX_URL, LOOPBACK_HOST, PORTS, PREVIEW_URL } from '../addresses';
import { startMediaServer } from '../functions/mediaServer';
import { runAllSchedules } from '../functions/schedules';
import { DEMO_USERS } from '../seed/demoUsers';
import { seedDatabase } from '../seed/seedDatabase';
import { startEmulators } from './emulators';
import { applyEmulatorEnvironment } from './environment';
import { exitOnSignals, exitWithError } from './lifecycle';
import { getDataDirectory, LOG_DIRECTORY } from './paths';
import { assertPrerequisites } from './prerequisites';
import { startMailInbox, startMetro } from './servers';

const SCHEDULE_INTERVAL_MS = 40_000;

async function runDevCommand(): Promise<void> {
  const { values: options } = parseArgs({
    options: { lan: { type: 'boolean' }, reset: { type: 'boolean' }, shops: { type: 'string' } },
  });
  const exportDirectory = path.join(getDataDirectory(), 'emulators');
  if (options.shops && !existsSync(options.shops)) throw new Error(`--shops: file ${options.shops} does not exist.`);
  if (options.shops && !options.reset && existsSync(exportDirectory)) {
    throw new Error('--shops replaces the stored data, so it requires --reset.');
  }

  const host = options.lan ? findLanAddress() : LOOPBACK_HOST;
  process.env.DREHPUNKT_PUBLIC_HOST = host;
  applyEmulatorEnvironment();
  await assertPrerequisites();
  if (options.reset) rmSync(getDataDirectory(), { recursive: true, force: true });
  mkdirSync(getDataDirectory(), { recursive: true });

  console.log('Starting the emulators, the mail inbox and Metro…');
  await Promise.all([
    startEmulators({ hasFunctions: true, isLan: options.lan, exportDirectory }),
    startMailInbox(),
    startMediaServer(host),
    startMetro('phone', options.lan),
    startMetro('preview'),
  ]);
  await seedDatabase(options.shops);
  printAddresses(host);

  for (;;) {
    await sleep(SCHEDULE_INTERVAL_MS);
    await runAllSchedules().catch(console.error);
  }
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new Error('--lan: this computer has no external IPv4 address.');
  return lanAddress.address;
}

function printAddresses(host: string): void {
  console.log(`
Drehpunkt is running. Ctrl-C saves the data and stops everything.

  Browser preview   ${PREVIEW_URL}
  Metro (phone)     http://${host}:${PORTS.phone}
  Mail inbox        ${INBOX_URL}
  Auth              http://${LOOPBACK_HOST}:${PORTS.auth}
  Firestore         ${FIRESTORE_URL}
  Functions         ${getFunctionsUrl(LOOPBACK_HOST)}
  Logs              ${path.relative(process.cwd(), LOG_DIRECTORY)}

Test logins (demo data; the code arrives in the mail inbox):
`);
  for (const { email, description } of Object.values(DEMO_USERS)) console.log(`  ${email.padEnd(26)}${description}`);
}

exitOnSignals(0);
runDevCommand().catch(exitWithError);
