import { LIMITS } from '../api/limits';

/** Cuts `text` to `maxLength` UTF-16 code units, ending in an ellipsis, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text
    .slice(0, maxLength - 1)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd()}…`;
}

/** Shortens `name` so that it fits the name limit together with `suffix`. */
export function fitRecordName(name: string, suffix = ''): string {
  return truncateText(name.replace(/\s+/g, ' ').trim(), LIMITS.nameLength - suffix.length) + suffix;
}
