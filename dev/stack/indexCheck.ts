// The emulator runs any query without an index, but reports the indexes that production would need.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { FIRESTORE_URL } from '../addresses';
import { ROOT_DIRECTORY } from './paths';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string | undefined;
  queryScope: string;
  fields: IndexField[];
}

interface IndexFile {
  indexes: Index[];
  fieldOverrides: { collectionGroup: string; fieldPath: string; indexes: { queryScope: string }[] }[];
}

interface UsageReport {
  index: { name: string; queryScope: string; fields: IndexField[] };
}

/** Throws if a query executed in `projectId` needs an index that `firestore.indexes.json` does not declare. */
export async function assertIndexesDeclared(projectId: string): Promise<void> {
  const declaredIndexes = readDeclaredIndexes();
  const missingIndexes = (await fetchUsedIndexes(projectId)).filter(
    (used) => !declaredIndexes.some((declared) => isDeepStrictEqual(declared, used)),
  );
  if (missingIndexes.length > 0) {
    throw new Error(missingIndexes.map((index) => `firestore.indexes.json lacks ${JSON.stringify(index)}`).join('\n'));
  }
}

function readDeclaredIndexes(): Index[] {
  const file: IndexFile = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'firestore.indexes.json'), 'utf8'));
  const singleFieldIndexes = file.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, ...mode }) => ({ collectionGroup, queryScope, fields: [{ fieldPath, ...mode }] })),
  );
  return [...file.indexes, ...singleFieldIndexes];
}

async function fetchUsedIndexes(projectId: string): Promise<Index[]> {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(`${FIRESTORE_URL}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`);
  if (!response.ok) throw new Error(`indexUsage responded with status ${response.status}`);

  const { reports = [] }: { reports?: UsageReport[] } = JSON.parse(await response.text());
  return reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3),
    queryScope: index.queryScope,
    fields: removeImplicitNameField(index.fields),
  }));
}

/** Every index ends in `__name__`, which a declaration omits when it has the order of the field before it. */
function removeImplicitNameField(fields: IndexField[]): IndexField[] {
  const isImplicit = fields.at(-1)?.order === (fields.at(-2)?.order ?? 'ASCENDING');
  return isImplicit ? fields.slice(0, -1) : fields;
}
