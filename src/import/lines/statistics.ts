/** The value below which `fraction` of `values` lie. Undefined for no values. */
export function getQuantile(values: number[], fraction: number): number | undefined {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) * fraction)];
}

export function countWhere<Item>(items: readonly Item[], predicate: (item: Item, index: number) => boolean): number {
  let count = 0;
  for (let index = 0; index < items.length; index++) if (predicate(items[index] as Item, index)) count++;
  return count;
}

/** Like `lists.flat()`, which is several times slower. */
export function flatten<Item>(lists: readonly Item[][]): Item[] {
  const items: Item[] = [];
  for (const list of lists) for (const item of list) items.push(item);
  return items;
}

/** Groups `items` by key. Keys and the items of each key keep their order. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The first of the items with the highest score. */
export function findMaximum<Item>(items: Iterable<Item>, getScore: (item: Item) => number): Item | undefined {
  let bestItem: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}
