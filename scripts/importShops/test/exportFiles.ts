import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'import-shops-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

export function createTemporaryPath() {
  return path.join(temporaryDirectory, `${randomUUID()}.json`);
}

/** Writes a string or a buffer unchanged, and any other value as JSON. */
export function writeExportFile(content: unknown) {
  const filePath = createTemporaryPath();
  writeFileSync(filePath, typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content));
  return filePath;
}
