export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Item[][] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** The first item with the highest score. */
export function best<Item>(items: readonly Item[], scoreOf: (item: Item) => number): Item | undefined {
  let top: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = scoreOf(item);
    if (!top || score > top.score) top = { item, score };
  }
  return top?.item;
}

export function commonest<Value>(values: readonly Value[]): Value | undefined {
  if (values.every((value) => value === values[0])) return values[0];
  const groups = groupBy(values, (value) => value);
  return best(groups, (group) => group.length)?.[0];
}

export function count<Item>(items: readonly Item[], test: (item: Item, index: number) => unknown): number {
  let total = 0;
  for (let index = 0; index < items.length; index++) if (test(items[index] as Item, index)) total++;
  return total;
}

/** At most this many items, spread evenly, so that judging a file costs the same at any size. */
export function sample<Item>(items: readonly Item[], most: number): Item[] {
  const step = Math.ceil(items.length / most);
  return items.filter((_, index) => index % step === 0);
}

/** The same function, which works each key out once. */
export function remembering<Result, Key = string>(work: (key: Key) => Result): (key: Key) => Result {
  const known = new Map<Key, Result>();
  return (key) => {
    let result = known.get(key);
    if (result === undefined && !known.has(key)) known.set(key, (result = work(key)));
    return result as Result;
  };
}
