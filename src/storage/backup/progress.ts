/** The longest that work may hold the JavaScript thread between two steps before touches and renders get a turn. */
const TIME_SLICE_MS = 30;
const BATCH_SONG_COUNT = 20;

export interface ProgressOptions {
  /** Receives the finished part of the work, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting it rejects the operation with a `CancelledError`, and nothing changes. */
  signal?: AbortSignal;
}

export class CancelledError extends Error {}

/** Counts `unitCount` more units of work as done. */
export type AdvanceProgress = (unitCount: number) => Promise<void>;

/** The returned function reports progress and yields to the event loop, once per time slice. */
export function trackProgress(totalUnitCount: number, { onProgress, signal }: ProgressOptions): AdvanceProgress {
  let doneUnitCount = 0;
  let sliceStartedAt = Date.now();
  return async (unitCount) => {
    if (signal?.aborted) throw new CancelledError(`signal aborted after ${doneUnitCount} of ${totalUnitCount} units`);
    doneUnitCount += unitCount;
    if (doneUnitCount >= totalUnitCount) return onProgress?.(1);
    if (Date.now() - sliceStartedAt < TIME_SLICE_MS) return;
    onProgress?.(doneUnitCount / totalUnitCount);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartedAt = Date.now();
  };
}

/** Runs `processBatch` on successive slices of `items`, one unit of progress an item. */
export async function forEachBatch<Item>(
  items: Item[],
  advanceProgress: AdvanceProgress,
  processBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SONG_COUNT) {
    const batch = items.slice(startIndex, startIndex + BATCH_SONG_COUNT);
    await processBatch(batch);
    await advanceProgress(batch.length);
  }
}
