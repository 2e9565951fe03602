import { z } from 'zod';
import type { Facility, FuelType, PoiDetails } from '../api/pois';

type Tags = Partial<Record<string, string>>;

type TagFacts = Pick<
  PoiDetails,
  | 'facilities'
  | 'fuelTypes'
  | 'hasFee'
  | 'charge'
  | 'openingHours'
  | 'phone'
  | 'website'
  | 'operator'
  | 'restriction'
>;

const FACILITY_KEYS: Record<Facility, string> = {
  toilets: 'toilets',
  drinkingWater: 'drinking_water',
  showers: 'shower',
  power: 'power_supply',
  campfires: 'openfire',
  dogs: 'dog',
  tents: 'tents',
  caravans: 'caravans',
  dumpPoint: 'sanitary_dump_station',
  barbecue: 'bbq',
  picnicTables: 'picnic_table',
  wheelchair: 'wheelchair',
};

const FUEL_KEYS: Record<FuelType, string> = {
  diesel: 'fuel:diesel',
  unleaded91: 'fuel:octane_91',
  premium95: 'fuel:octane_95',
  premium98: 'fuel:octane_98',
  e10: 'fuel:e10',
  lpg: 'fuel:lpg',
  adblue: 'fuel:adblue',
};

const RESTRICTIONS = new Map<string | undefined, PoiDetails['restriction']>([
  ['private', 'private'],
  ['no', 'private'],
  ['permit', 'permit'],
  ['customers', 'customers'],
]);

const OPENING_HOURS_WORDS: Record<string, string> = {
  Mo: 'Mon',
  Tu: 'Tue',
  We: 'Wed',
  Th: 'Thu',
  Fr: 'Fri',
  Sa: 'Sat',
  Su: 'Sun',
  PH: 'public holidays',
  off: 'closed',
};

const AFFIRMATIVE_VALUE = /^(yes|designated|customers|leashed|unleashed|hot|cold|only|[1-9]\d*)$/;
const httpUrlSchema = z.url({ protocol: /^https?$/, hostname: z.regexes.domain });

/** Undefined for an absent or ambiguous value, such as `seasonal` or `limited`. */
function parseFlag(value: string | undefined): boolean | undefined {
  const normalized = value?.trim().toLowerCase() ?? '';
  if (normalized === 'no' || normalized === 'none') return false;
  return AFFIRMATIVE_VALUE.test(normalized) ? true : undefined;
}

function parseFlags<Name extends string>(
  tags: Tags,
  keys: Record<Name, string>,
): Partial<Record<Name, boolean>> {
  const flags: Partial<Record<Name, boolean>> = {};
  for (const name in keys) {
    const flag = parseFlag(tags[keys[name]]);
    if (flag !== undefined) flags[name] = flag;
  }
  return flags;
}

/** OpenStreetMap separates multiple values with semicolons. */
function getFirstValue(value: string | undefined): string | null {
  return value?.split(';')[0]?.trim() || null;
}

/** Returns an http or https URL, or null. A value without a scheme is read as https. */
function parseWebsite(value: string | null): string | null {
  if (!value) return null;
  const url = /^[a-z][\w+-]*:/i.test(value) ? value : `https://${value}`;
  return /^https?:\/\/[^\s/@]+(\/|$)/i.test(url) ? (httpUrlSchema.safeParse(url).data ?? null) : null;
}

function formatOpeningHours(value: string): string {
  if (value === '24/7') return 'Open 24 hours';
  return value
    .replace(/\b(Mo|Tu|We|Th|Fr|Sa|Su|PH|off)\b/g, (word) => OPENING_HOURS_WORDS[word] ?? word)
    .replace(/(\w)-(?=\w)/g, '$1–')
    .replace(/,\s*/g, ', ')
    .replace(/;\s*/g, '\n')
    .trim();
}

/** For a POI without a `fee` tag. */
function inferFee(charge: string | null, name = ''): boolean | null {
  if (charge && /[1-9]/.test(charge)) return true;
  return /\bfree ?camp/i.test(name) ? false : null;
}

export function parsePoiTags(tags: Tags): TagFacts {
  // Mappers also put the amount in `fee` itself.
  const charge = tags.charge ?? (tags.fee && /\$|AUD/.test(tags.fee) ? tags.fee : null);
  return {
    facilities: parseFlags(tags, FACILITY_KEYS),
    fuelTypes: parseFlags(tags, FUEL_KEYS),
    hasFee: parseFlag(tags.fee) ?? inferFee(charge, tags.name),
    charge,
    openingHours: tags.opening_hours ? formatOpeningHours(tags.opening_hours) : null,
    phone: getFirstValue(tags.phone ?? tags['contact:phone']),
    website: parseWebsite(getFirstValue(tags.website ?? tags['contact:website'] ?? tags.url)),
    operator: tags.operator ?? null,
    restriction: RESTRICTIONS.get(tags.access) ?? null,
  };
}
