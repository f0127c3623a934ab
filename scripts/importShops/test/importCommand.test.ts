import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createTemporaryPath, writeExportFile } from './exportFiles';
import { NODE_ELEMENT } from './fixtures';

const inputPath = writeExportFile({ elements: [NODE_ELEMENT, { ...NODE_ELEMENT, id: 2, lat: 41, lon: 29 }] });

/** The environment is empty, so it names no project. */
function runImportCommand(...commandArguments: string[]) {
  const nodeArguments = ['--import', 'tsx', require.resolve('../importCommand'), ...commandArguments];
  return spawnSync(process.execPath, nodeArguments, { encoding: 'utf8', env: {} });
}

describe('with --output', () => {
  const outputPath = createTemporaryPath();
  let result;

  beforeAll(() => {
    result = runImportCommand(inputPath, '--output', outputPath);
  });

  it('writes one shop a line', () => {
    const lines = readFileSync(outputPath, 'utf8').trimEnd().split('\n');

    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
      { id: 'osm-node-1', name: 'Öz Döner', city: 'Berlin', openingHours: { intervals: [], closureDays: [] } },
    ]);
  });

  it('succeeds and summarizes the skipped objects on stderr', () => {
    const summary = 'Shops: 1\nSkipped: 1\n  1 outside Germany (node/2)\nWarnings: 0\n';

    expect(result).toMatchObject({ status: 0, stdout: '', stderr: summary });
  });
});

it('reports a malformed file in one line and writes nothing', () => {
  const outputPath = createTemporaryPath();

  const result = runImportCommand(writeExportFile('{\n"elements": [\n}'), '--output', outputPath);

  expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(/^Error: .* is not valid JSON .*\n$/) });
  expect(existsSync(outputPath)).toBe(false);
});

it.each([
  ['no project', [inputPath], 'Pass --project PROJECT_ID or set GCLOUD_PROJECT'],
  ['no input file', [], 'Usage: npm run import:shops'],
  ['the input file as output', [inputPath, '--output', inputPath], '--output must not name the input file'],
])('fails with %s', (_description, commandArguments, expected) => {
  expect(runImportCommand(...commandArguments)).toMatchObject({ status: 1, stderr: expect.stringContaining(expected) });
});
