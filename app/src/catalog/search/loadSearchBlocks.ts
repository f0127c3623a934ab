import { createSearchBlocks, type SearchBlock, type SearchEntry } from '@drehpunkt/domain';

/** Small enough for a batch to take less than a frame without a JIT compiler. */
const BATCH_SIZE = 300;

type EntryFactory<Item> = (batch: Item[]) => SearchEntry[];

const blockCache = new WeakMap<object, Promise<SearchBlock[]>>();

/** Yields to the event loop before each batch, so that the search field keeps responding. */
async function createBlocksInBatches<Item>(items: Item[], createEntries: EntryFactory<Item>): Promise<SearchBlock[]> {
  const blocks: SearchBlock[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    blocks.push(...createSearchBlocks(createEntries(items.slice(startIndex, startIndex + BATCH_SIZE))));
  }
  return blocks;
}

/** Indexes once for each `cacheKey`, so a changed tile is the only one to be indexed again. */
export function loadSearchBlocks<Item>(
  items: Item[],
  createEntries: EntryFactory<Item>,
  cacheKey: object = items,
): Promise<SearchBlock[]> {
  const blocks = blockCache.get(cacheKey) ?? createBlocksInBatches(items, createEntries);
  blockCache.set(cacheKey, blocks);
  return blocks;
}
