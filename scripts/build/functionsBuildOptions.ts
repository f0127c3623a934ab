import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import functionsPackage from '../../functions/package.json';

/** Deployment installs only the `dependencies` of `functions/package.json`; everything else is bundled. */
export function createFunctionsBuildOptions(entryPoint: string, packageDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: path.join(packageDirectory, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: Object.keys(functionsPackage.dependencies),
    logLevel: 'warning',
  };
}
