import { z } from 'zod';

/** By an enum's joined values, which is all that identifies it in an issue. */
const FALLBACKS = new Map<string, string>();

/** An enum whose unknown values `parseKnownValues` reads as `fallback`. `schema.parse` still rejects them. */
export function createEnumWithFallback<const Values extends readonly string[]>(
  values: Values,
  fallback: Values[number],
): z.ZodEnum<z.util.ToEnum<Values[number]>> {
  FALLBACKS.set(values.join(), fallback);
  return z.enum(values);
}

function isUnknownValue(issue: z.core.$ZodIssue): boolean {
  return issue.code === 'invalid_value' || (issue.code === 'invalid_union' && 'discriminator' in issue);
}

function getParent(root: unknown, path: PropertyKey[]): object {
  return Object(path.slice(0, -1).reduce((value, key) => Object(value)[key], root));
}

function setValue(root: unknown, path: PropertyKey[], value: unknown): void {
  Reflect.set(getParent(root, path), path.at(-1) ?? '', value);
}

/** Removes the innermost list item that contains each issue. */
function removeItems(root: unknown, issues: z.core.$ZodIssue[]): void {
  const indexesByList = new Map<unknown[], Set<number>>();
  for (const { path } of issues) {
    const depth = path.map((key) => typeof key).lastIndexOf('number');
    const list = getParent(root, path.slice(0, depth + 1));
    if (!Array.isArray(list)) continue;
    indexesByList.set(list, (indexesByList.get(list) ?? new Set<number>()).add(Number(path[depth])));
  }
  for (const [list, indexes] of indexesByList)
    for (const index of [...indexes].reverse()) list.splice(index, 1);
}

const REPAIRS: (typeof removeItems)[] = [
  (root, issues) =>
    issues.forEach((issue) =>
      setValue(root, issue.path, FALLBACKS.get('values' in issue ? issue.values.join() : '')),
    ),
  (root, issues) => issues.forEach(({ path }) => setValue(root, path, null)),
  removeItems,
];

/**
 * Parses JSON data that a newer release may have written, and may mutate `input`. An unknown enum value becomes
 * the first of these that `schema` accepts: its fallback, absent, null. Failing that, its list item is skipped.
 */
export function parseKnownValues<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): z.ZodSafeParseResult<Output> {
  let result = schema.safeParse(input);
  for (const repairIssues of REPAIRS) {
    const issues = result.error?.issues.filter(isUnknownValue) ?? [];
    if (issues.length === 0) break;
    repairIssues(input, issues);
    result = schema.safeParse(input);
  }
  return result;
}
