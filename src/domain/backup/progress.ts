/** Receives a fraction from 0 to 1. The work waits for the result, so a listener can yield to the UI. */
export type ProgressListener = (fraction: number) => Promise<void>;

/** Adds recordCount to the completed work. */
export type AdvanceProgress = (recordCount: number) => Promise<void>;

export const BATCH_RECORD_COUNT = 2000;

export const ignoreProgress: ProgressListener = () => Promise.resolve();

/** Returns a listener for one phase, which covers startFraction to endFraction of onProgress. */
export function scaleProgress(
  onProgress: ProgressListener,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return (fraction) =>
    onProgress(startFraction + fraction * (endFraction - startFraction));
}

export function createProgressCounter(
  totalCount: number,
  onProgress: ProgressListener,
): AdvanceProgress {
  let completedCount = 0;
  return (recordCount) => {
    completedCount += recordCount;
    return onProgress(completedCount / totalCount);
  };
}

/** Returns the result of mapBatch for each batch of records, and advances the progress after each. */
export async function mapBatches<Item, Result>(
  records: readonly Item[],
  advanceProgress: AdvanceProgress,
  mapBatch: (batch: Item[], offset: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let offset = 0; offset < records.length; offset += BATCH_RECORD_COUNT) {
    const batch = records.slice(offset, offset + BATCH_RECORD_COUNT);
    results.push(await mapBatch(batch, offset));
    await advanceProgress(batch.length);
  }
  return results;
}
