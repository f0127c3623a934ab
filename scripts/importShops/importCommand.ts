import { parseArgs } from 'node:util';
import { resolveArgumentPath, runCommand } from '../runCommand';
import { formatConversionSummary } from './conversionSummary';
import { convertObjects } from './convertObjects';
import type { ShopWithHours } from './importedFacts';
import type { OsmObject } from './osmObject';
import { createProgressReporter } from './progress';
import { readExportFile } from './readExportFile';
import { storeShops } from './storeShops';
import { writeOutputFile } from './writeOutputFile';

const USAGE = 'Usage: npm run import:shops -- FILE [--project PROJECT_ID | --output FILE]';

async function convertWithSummary(objects: OsmObject[]): Promise<ShopWithHours[]> {
  const conversion = await convertObjects(objects, new Date(), createProgressReporter('Converted', objects.length));
  console.error(formatConversionSummary(conversion));
  return conversion.shops;
}

async function importIntoProject(objects: OsmObject[], projectId: string | undefined): Promise<void> {
  // Loaded on demand, because a run with --output does not need the Admin SDK.
  const { connectFirestore } = await import('../connectFirestore');
  const db = connectFirestore(projectId);
  const shops = await convertWithSummary(objects);
  const counts = await storeShops(db, shops, createProgressReporter('Stored', shops.length));
  console.error(`Created: ${counts.created}\nUpdated: ${counts.updated}\nUnchanged: ${counts.unchanged}`);
  console.error(`Already stored under another id: ${counts.duplicate}`);
}

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string' }, project: { type: 'string' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  const [inputPath, ...extraPaths] = positionals.map(resolveArgumentPath);
  if (!inputPath || extraPaths.length > 0) throw new Error(`Expected one input file. ${USAGE}`);
  const outputPath = values.output === undefined ? null : resolveArgumentPath(values.output);
  if (outputPath === inputPath) throw new Error('--output must not name the input file.');

  const objects = await readExportFile(inputPath);
  if (outputPath === null) await importIntoProject(objects, values.project);
  else await writeOutputFile(outputPath, await convertWithSummary(objects));
});
