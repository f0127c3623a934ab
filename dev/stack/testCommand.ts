import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { LOOPBACK_HOST } from '../addresses';
import { startMediaServer } from '../functions/mediaServer';
import { seedDatabase } from '../seed/seedDatabase';
import { startEmulators } from './emulators';
import { applyEmulatorEnvironment } from './environment';
import { exitOnSignals, exitProcess, exitWithError } from './lifecycle';
import { getDataDirectory, LOCAL_DIRECTORY } from './paths';
import { assertPrerequisites } from './prerequisites';
import { runForeground } from './processes';
import { startMailInbox, startMetro } from './servers';

interface Suite {
  startServers: () => Promise<void>;
  command: string;
  args: string[];
}

const SUITES: Record<string, Suite> = {
  backend: { startServers: startDatabase, command: 'jest', args: ['--config', 'functions/jest.config.js'] },
  e2e: { startServers: startFullStack, command: 'playwright', args: ['test', '--project=e2e'] },
  screenshots: { startServers: startFullStack, command: 'playwright', args: ['test', '--project=screenshots'] },
  bench: { startServers: startDatabase, command: 'tsx', args: ['bench/benchCommand.ts'] },
};

function startDatabase(): Promise<void> {
  return startEmulators({ hasFunctions: false });
}

async function startFullStack(): Promise<void> {
  await Promise.all([
    startEmulators({ hasFunctions: true }),
    startMailInbox(),
    startMediaServer(LOOPBACK_HOST),
    startMetro('preview'),
  ]);
  await seedDatabase();
}

async function runTestCommand([suiteName = '', ...runnerArgs]: string[]): Promise<void> {
  const suite = SUITES[suiteName];
  if (!suite) throw new Error(`suiteName must be one of ${Object.keys(SUITES).join(', ')}, received "${suiteName}"`);

  process.env.DREHPUNKT_DATA_DIRECTORY = path.join(LOCAL_DIRECTORY, 'test-data');
  applyEmulatorEnvironment();
  await assertPrerequisites();
  rmSync(getDataDirectory(), { recursive: true, force: true });
  mkdirSync(getDataDirectory(), { recursive: true });

  await suite.startServers();
  await exitProcess(await runForeground(suite.command, [...suite.args, ...runnerArgs]));
}

exitOnSignals(130);
runTestCommand(process.argv.slice(2)).catch(exitWithError);
