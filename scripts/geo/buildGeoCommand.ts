import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { resolveArgumentPath, runCommand } from '../runCommand';
import { buildCountryOutlines, buildMunicipalityTopology, buildStateOutlines } from './outlines';
import { buildPlaceTables } from './placeTables';
import { readGeoSources } from './sources';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/**
 * Large data is stored as a JSON string, so that tsc infers no type from it and the runtime parses it only on first use.
 * The string is ASCII, because Hermes and V8 would otherwise store two bytes per character.
 */
function serializeAsAscii(data: object): string {
  return JSON.stringify(data).replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

async function writeGeneratedFile(basePath: string, content: object | string): Promise<void> {
  const filePath = `${basePath}.generated.json`;
  const json = `${JSON.stringify(content)}\n`;
  const absolutePath = path.join(ROOT_DIRECTORY, filePath);
  // Renaming is atomic, so an interrupted run leaves no truncated file.
  await writeFile(`${absolutePath}.tmp`, json);
  await rename(`${absolutePath}.tmp`, absolutePath);
  console.log(`${filePath}: ${Math.round(Buffer.byteLength(json) / 1000)} KB`);
}

runCommand(async () => {
  const [sourceDirectory] = parseArgs({ allowPositionals: true }).positionals;
  if (!sourceDirectory)
    throw new Error('Usage: npm run build:geo -- SOURCE_DIRECTORY (see docs/features/shop-data.md)');

  const { municipalities, states, settlements, world } = readGeoSources(resolveArgumentPath(sourceDirectory));
  const placeTables = buildPlaceTables(municipalities, settlements);
  const boundaries = buildMunicipalityTopology(municipalities);
  await writeGeneratedFile('domain/src/geography/towns', serializeAsAscii(placeTables));
  await writeGeneratedFile('domain/src/geography/stateOutlines', serializeAsAscii(buildStateOutlines(states)));
  await writeGeneratedFile('functions/src/services/geo/boundaries', serializeAsAscii(boundaries));
  await writeGeneratedFile('dev/preview/map/countries', buildCountryOutlines(world));
});
