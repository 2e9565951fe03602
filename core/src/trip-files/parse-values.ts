import { parseISO } from 'date-fns/parseISO';
import { Parser } from 'htmlparser2';
import { truncateText } from '../trips/names';

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const UTC_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const DATE_TIME = /^\d{4}-\d\d-\d\d(?:[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?)?(Z|[+-]\d\d(?::?\d\d)?)?$/;
const MAX_ELEVATION_M = 20_000;
const MAX_TIME_MS = Date.UTC(2200, 0);
const QUOTED_VALUE_LENGTH = 30;
/** Plain text such as "Fuel <24h>" has neither a closing tag, a void element nor an entity. */
const HTML_MARKUP = /<\/[a-z]\w*\s*>|<(br|hr|img|p)[\s/>]|&(\w+|#\w+);/i;
const BLOCK_ELEMENT = /^(br|p|div|li|tr|h[1-6]|hr|table|ul|ol)$/;
const HIDDEN_ELEMENT = /^(script|style|title)$/;

/** Returns NaN unless `text` is a decimal number of at most `maxDegrees` either side of zero. */
export function parseDegrees(text: string, maxDegrees: number): number {
  const degrees = Number(text);
  return DECIMAL.test(text) && Math.abs(degrees) <= maxDegrees ? degrees : NaN;
}

/** Null for the values that devices write for "unknown": NaN and 1e25. */
export function toKnownElevationM(elevationM: number): number | null {
  return Math.abs(elevationM) <= MAX_ELEVATION_M ? elevationM : null;
}

/** Returns NaN for malformed text. */
export function parseElevationM(text: string): number | null {
  if (text === '' || text === 'NaN') return null;
  return DECIMAL.test(text) ? toKnownElevationM(Number(text)) : NaN;
}

function parseIsoTimeMs(text: string): number {
  const match = DATE_TIME.exec(text);
  return match ? parseISO(match[1] ? text : `${text}Z`).getTime() : NaN;
}

/** Returns NaN for malformed text, and null for placeholders such as year 1. A time without an offset is UTC. */
export function parseTimeMs(text: string): number | null {
  if (text === '') return null;
  // Date.parse is many times faster, but engines agree only on this form.
  const timeMs = UTC_TIME.test(text) ? Date.parse(text) : parseIsoTimeMs(text.toUpperCase());
  return timeMs <= 0 || timeMs > MAX_TIME_MS ? null : timeMs;
}

/** Converts an HTML description to lines of text, with each link's address. Other text is only trimmed. */
export function toPlainText(description: string): string {
  if (!HTML_MARKUP.test(description)) return description.trim();
  let text = '';
  let isHidden = false;
  let link = { url: '', label: '' };
  new Parser({
    onopentag(name, { href = '' }) {
      if (HIDDEN_ELEMENT.test(name)) isHidden = true;
      if (BLOCK_ELEMENT.test(name)) text += '\n';
      if (name === 'a') link = { url: href, label: '' };
    },
    ontext(content) {
      if (!isHidden) text += content;
      link.label += content;
    },
    onclosetag(name) {
      if (HIDDEN_ELEMENT.test(name)) isHidden = false;
      if (BLOCK_ELEMENT.test(name)) text += '\n';
      if (name === 'td' || name === 'th') text += ' ';
      if (name === 'a' && /^https?:/.test(link.url) && !link.label.includes(link.url))
        text += ` (${link.url})`;
    },
  }).end(description);
  return joinLines(text.split('\n').map((line) => line.replace(/\s+/g, ' ').trim()));
}

export function joinLines(lines: readonly string[]): string {
  return lines.filter(Boolean).join('\n');
}

export function quoteValue(text: string): string {
  return `“${truncateText(text, QUOTED_VALUE_LENGTH)}”`;
}
