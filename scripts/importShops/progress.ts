const MIN_ITEMS_PER_LINE = 1000;
const MAX_LINE_COUNT = 10;

export type ProgressReporter = (processedCount: number) => void;

/** Prints up to ten lines to stderr. */
export function createProgressReporter(label: string, totalCount: number): ProgressReporter {
  const itemsPerLine = Math.max(MIN_ITEMS_PER_LINE, totalCount / MAX_LINE_COUNT);
  let reportedCount = 0;
  return (processedCount) => {
    if (processedCount - reportedCount < itemsPerLine) return;
    reportedCount = processedCount;
    console.error(`${label} ${processedCount} of ${totalCount}`);
  };
}
