/** Keeps the first item of each key. */
export function deduplicateByKey<Item>(items: readonly Item[], getKey: (item: Item) => unknown): Item[] {
  const keys = new Set<unknown>();
  return items.filter((item) => keys.size < keys.add(getKey(item)).size);
}
