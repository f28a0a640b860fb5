/** Stands in for Map.groupBy, which Node 20 lacks. Keys keep the order of their first item. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Like Array.prototype.flatMap, which is slow enough in V8 to take half the time of grading. */
export function concatMap<Item, Result>(
  items: readonly Item[],
  getResults: (item: Item, index: number) => readonly Result[],
): Result[] {
  return ([] as Result[]).concat(...items.map(getResults));
}
