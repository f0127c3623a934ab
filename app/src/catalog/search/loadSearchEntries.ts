import type { SearchEntry } from '@drehpunkt/domain';

/** Small enough for a batch to take less than a frame without a JIT compiler. */
const BATCH_SIZE = 400;

type EntryFactory<Item> = (batch: Item[]) => SearchEntry[];

const entriesByItems = new WeakMap<object, Promise<SearchEntry[]>>();

/** Yields to the event loop before each batch, so that the search field keeps responding. */
async function createEntriesInBatches<Item>(items: Item[], createEntries: EntryFactory<Item>): Promise<SearchEntry[]> {
  const entries: SearchEntry[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    entries.push(...createEntries(items.slice(startIndex, startIndex + BATCH_SIZE)));
  }
  return entries;
}

/** Creates the entries once per `items` array, so a changed tile is the only one to be indexed again. */
export function loadSearchEntries<Item>(items: Item[], createEntries: EntryFactory<Item>): Promise<SearchEntry[]> {
  const entries = entriesByItems.get(items) ?? createEntriesInBatches(items, createEntries);
  entriesByItems.set(items, entries);
  return entries;
}
