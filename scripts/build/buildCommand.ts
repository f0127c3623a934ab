import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { runCommand } from '../runCommand';
import { assertNoDevModules } from './devModuleCheck';
import { createFunctionsBuildOptions } from './functionsBuildOptions';

const APP_OUTPUT_DIRECTORY = 'app/dist';
const BUILDERS: Record<string, () => unknown> = { functions: buildFunctions, app: buildApp };

function reportBundle(bundlePath: string, modulePaths: string[]): void {
  assertNoDevModules(bundlePath, modulePaths);
  const megabytes = (statSync(bundlePath).size / 1_000_000).toFixed(2);
  console.log(`${bundlePath}: ${megabytes} MB, ${modulePaths.length} modules, none from dev/`);
}

async function buildFunctions(): Promise<void> {
  const { metafile } = await build({
    ...createFunctionsBuildOptions('functions/src/index.ts', 'functions'),
    metafile: true,
  });
  reportBundle('functions/lib/index.js', Object.keys(metafile.inputs));
}

function buildApp(): void {
  execFileSync('expo', ['export', '--source-maps'], {
    cwd: 'app',
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

  const { fileMetadata } = JSON.parse(readFileSync(path.join(APP_OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  for (const platform of ['ios', 'android']) {
    const bundlePath = path.join(APP_OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    reportBundle(bundlePath, JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources);
  }
}

async function runBuildCommand(targets: string[]): Promise<void> {
  for (const target of targets.length > 0 ? targets : Object.keys(BUILDERS)) {
    const buildTarget = BUILDERS[target];
    if (!buildTarget) throw new Error(`target must be functions or app, received "${target}"`);
    await buildTarget();
  }
}

runCommand(() => runBuildCommand(process.argv.slice(2)));
