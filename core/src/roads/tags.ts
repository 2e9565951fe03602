export type OsmTags = Readonly<Record<string, string>>;

/** True when the tag `key` is present with one of `values`. */
export function hasTag(tags: OsmTags, key: string, values: readonly string[]): boolean {
  const value = tags[key];
  return value !== undefined && values.includes(value);
}
