import { splitWords } from './normalize';

const STATE_CODES = new Map(
  Object.entries({
    ACT: 'australian capital territory',
    NSW: 'new south wales',
    NT: 'northern territory',
    QLD: 'queensland',
    SA: 'south australia',
    TAS: 'tasmania',
    VIC: 'victoria',
    WA: 'western australia',
  }).flatMap(([code, name]): [string, string][] => [
    [code.toLowerCase(), code],
    [name, code],
  ]),
);
/** Indexed by the first digit of a postcode. */
const POSTCODE_STATES = ['NT', 'NSW', 'NSW', 'VIC', 'QLD', 'SA', 'WA', 'TAS', 'VIC', 'QLD'];
const ACT_POSTCODE = /^(26[01]\d|29[0-2]\d)$/;
const QUALIFIERS = new RegExp(
  `^(.+?)(?: (\\d{4}))?(?: (${[...STATE_CODES.keys()].join('|')}))?(?: (\\d{4}))?(?: australia)?$`,
);

const UNIT_PREFIX =
  /^\W*(?:(?:(?:unit|u|apt|apartment|flat|shop|suite|level|villa|townhouse|site)[.\s#]*[a-z]{0,2}\d[\d.]*[a-z]?|(?:unit|flat)\s+[a-z])\b[\s,/–-]*)*/i;
const HOUSE_NUMBER =
  /^(?:[a-z]{0,2}\d+[a-z]?\s*[/,]\s*)?(?:(?:lot|no|number)[.\s]*)?(\d{1,5}[a-z]?(?:\s*[-–]\s*\d{1,5}[a-z]?)?)[\s,.]+(.*[a-z].*)$/i;
const THREE_WORDS =
  /^(?:saltbush words)?[^a-z0-9]*([a-z][a-z0-9]{2,}) ?\. ?([a-z][a-z0-9]+) ?\. ?([a-z][a-z0-9]+)[^a-z0-9]*$/;
/** The first group is the subject, and the second is the town. */
const NEAR_CLAUSES = [
  /^(.*?)(?:^| )(?:near|nearby|around|close to)(?: to)?(?: (.*))?$/i,
  /^(?:the )?(?:nearest|closest) (.+?) (?:to|from) (.+)$/i,
  /^(?!the )(.+?) (?:nearest|closest)(?: to)?(?: (.*))?$/i,
];

interface QualifiedWords {
  words: string[];
  state?: string;
  postcode?: string;
}

/** Separates a trailing state, postcode and "Australia" from `words`. At least one word remains. */
export function splitQualifiers(words: readonly string[]): QualifiedWords {
  const [, name, earlyPostcode, stateName = '', postcode = earlyPostcode] =
    QUALIFIERS.exec(words.join(' ')) ?? [];
  const postcodeState =
    postcode && (ACT_POSTCODE.test(postcode) ? 'ACT' : POSTCODE_STATES[Number(postcode[0])]);
  return { words: name?.split(' ') ?? [], state: STATE_CODES.get(stateName) ?? postcodeState, postcode };
}

/** Reads "Unit 2, 33 Example St" and "2/33 Example St" as house 33. */
export function parseHouseNumber(text: string): { houseNumber: string; streetText: string } | null {
  const [, houseNumber, streetText] = HOUSE_NUMBER.exec(text.replace(UNIT_PREFIX, '')) ?? [];
  return houseNumber && streetText
    ? { houseNumber: houseNumber.replace(/\s*[-–]\s*/, '-').toUpperCase(), streetText }
    : null;
}

export function parseThreeWords(text: string): string[] | null {
  return THREE_WORDS.exec(text.toLowerCase())?.slice(1) ?? null;
}

/** Splits "fuel near Cooma" and "nearest fuel to Cooma". `townText` is empty without "near", and for "near me". */
export function splitNearClause(text: string): { subjectText: string; townText: string } {
  const [, subjectText = text, townText = ''] =
    NEAR_CLAUSES.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  if (!subjectText && !townText) return { subjectText: text, townText };
  return {
    subjectText,
    townText: /^(me|here|my location|)$/.test(splitWords(townText).join(' ')) ? '' : townText,
  };
}

/** The fallback queries for when the whole text has no match: "Hawker Hotel, 80 Elder Terrace" is a name and an address. */
export function splitPastedText(text: string): string[] {
  const [, firstPart = '', remainder = ''] =
    /^(.*?)(?:(?:[,(|]| [-–] ) ?(.*))?$/.exec(text.replace(UNIT_PREFIX, '')) ?? [];
  return [firstPart, remainder].filter(
    (part) => part !== text && splitQualifiers(['name', ...splitWords(part)]).words.length > 1,
  );
}
