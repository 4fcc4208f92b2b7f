/** Code-point order, which is right for codes, ids and ISO dates. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** `Map.groupBy`, which Hermes and Node 20 lack. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** A constant-time `indexOf` for a list of distinct items. */
export function positionsOf<Item>(items: readonly Item[]): (item: Item) => number {
  const positions = new Map(items.map((item, position) => [item, position]));
  return (item) => positions.get(item) ?? -1;
}

/** The list with `item` added at its end, or without it if it was there. */
export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
