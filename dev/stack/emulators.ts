import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { context as createBuildContext } from 'esbuild';
import devConfig from '../../firebase.dev.json';
import { createFunctionsBuildOptions } from '../../scripts/build/functionsBuildOptions';
import { PORTS, PROJECT_ID } from '../addresses';
import { createFirebaseCliEnvironment } from './environment';
import { registerCleanup } from './lifecycle';
import { ROOT_DIRECTORY } from './paths';
import { startServer } from './processes';

interface EmulatorOptions {
  hasFunctions: boolean;
  isLan?: boolean;
  /** Data is imported from this directory at startup and exported to it at shutdown. */
  exportDirectory?: string;
}

export async function startEmulators({ hasFunctions, isLan, exportDirectory }: EmulatorOptions): Promise<void> {
  const args = ['emulators:start', '--project', PROJECT_ID, '--config', isLan ? writeLanConfig() : 'firebase.dev.json'];
  args.push('--only', hasFunctions ? 'auth,firestore,functions' : 'auth,firestore');
  if (exportDirectory) args.push('--export-on-exit', exportDirectory);
  if (exportDirectory && existsSync(exportDirectory)) args.push('--import', exportDirectory);
  if (hasFunctions) {
    await watchFunctions();
    // With the inspector, all functions share one process. Otherwise each has its own process and cold start.
    args.push('--inspect-functions', String(PORTS.functionsDebugger));
  }

  await startServer({
    name: 'emulators',
    command: 'firebase',
    args,
    env: createFirebaseCliEnvironment(),
    isReady: (log) => log.includes('All emulators ready'),
  });
}

async function watchFunctions(): Promise<void> {
  const directory = path.join(ROOT_DIRECTORY, 'dev/functions');
  const build = await createBuildContext(createFunctionsBuildOptions(path.join(directory, 'index.ts'), directory));
  registerCleanup(() => build.dispose());
  await build.rebuild();
  await build.watch();
}

/** The Firebase CLI takes listen addresses only from its configuration file. */
function writeLanConfig(): string {
  const config = structuredClone(devConfig);
  for (const name of ['auth', 'firestore', 'functions'] as const) config.emulators[name].host = '0.0.0.0';

  const configPath = path.join(ROOT_DIRECTORY, 'firebase.lan.json');
  writeFileSync(configPath, JSON.stringify(config));
  return configPath;
}
