import type { Revision } from './format';

export type RestoreMode = 'merge' | 'replace';

/** What Merge does with a file's songs or setlists. */
export interface MergePlan<Item> {
  /** The added and the updated items, in the file's order. */
  itemsToWrite: Item[];
  addedCount: number;
  updatedCount: number;
  /** The items on the device that stay as they are. */
  keptCount: number;
}

/** On an id clash the newer `updatedAt` wins, and on a tie the copy on the device. */
export function planMerge<Item extends Revision>(deviceItems: Revision[], fileItems: Item[]): MergePlan<Item> {
  const deviceUpdatedAt = new Map(deviceItems.map(({ id, updatedAt }) => [id, updatedAt]));
  const itemsToWrite = fileItems.filter(({ id, updatedAt }) => updatedAt > (deviceUpdatedAt.get(id) ?? -Infinity));
  const updatedCount = itemsToWrite.filter(({ id }) => deviceUpdatedAt.has(id)).length;
  return {
    itemsToWrite,
    addedCount: itemsToWrite.length - updatedCount,
    updatedCount,
    keptCount: deviceItems.length - updatedCount,
  };
}

export interface ReplacePlan {
  /** Every item on the device. */
  deletedCount: number;
  /** Those of them that the file lacks, or holds in an older version. */
  lostCount: number;
  restoredCount: number;
}

export function planReplace(deviceItems: Revision[], fileItems: Revision[]): ReplacePlan {
  const lostCount = planMerge(fileItems, deviceItems).itemsToWrite.length;
  return { deletedCount: deviceItems.length, lostCount, restoredCount: fileItems.length };
}
