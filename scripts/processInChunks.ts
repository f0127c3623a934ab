import { splitIntoChunks } from '@drehpunkt/domain';

const WORKER_COUNT = 4;

/** Processes up to four chunks at a time. After a failure no further chunk starts. */
export async function processInChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
  processChunk: (chunk: Item[]) => Promise<void>,
): Promise<void> {
  function* generateChunks(): Generator<Item[]> {
    yield* splitIntoChunks(items, chunkSize);
  }

  // The workers share one iterator; a loop that throws closes it.
  const chunks = generateChunks();
  async function runWorker(): Promise<void> {
    for (const chunk of chunks) await processChunk(chunk);
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
}
