import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import type { LatLon } from '@saltbush/core/api/common';
import { isInAustralia } from '@saltbush/core/search/embedded-coordinates';
import { CsvError, parse } from 'csv-parse/sync';
import { getErrorCode, OperatorError } from '../operator-error';

const TOILET_COLUMNS = ['Male', 'Female', 'Unisex', 'AllGender', 'Ambulant', 'Accessible'];
const REQUIRED_COLUMNS = ['FacilityID', 'Name', 'Latitude', 'Longitude', 'DumpPoint'];
/** "False" also means "not stated" in the file, so only "True" becomes a tag. */
const TAG_KEYS_BY_COLUMN = {
  DrinkingWater: 'drinking_water',
  Shower: 'shower',
  Accessible: 'wheelchair',
  PaymentRequired: 'fee',
};
const FLAG_VALUES = new Map([
  ...['true', 'yes', 'y', '1'].map((text) => [text, true] as const),
  ...['false', 'no', 'n', '0', ''].map((text) => [text, false] as const),
]);
const HEADER_LINE = /^.*\bfacility[ _]?id\b.*$/im;

/** One row of the National Public Toilet Map. `tags` follow OpenStreetMap's. */
export interface ToiletMapFacility extends LatLon {
  id: string;
  hasToilets: boolean;
  hasDumpPoint: boolean;
  tags: Record<string, string>;
}

const normalizeColumnName = (name: string): string => name.toLowerCase().replace(/[^a-z\d]/g, '');

/** Returns null for a facility that is closed. Throws an Error that names the invalid column. */
function parseFacility(record: Partial<Record<string, string>>): ToiletMapFacility | null {
  const getText = (column: string): string => record[column.toLowerCase()]?.trim() ?? '';
  const createValueError = (column: string, expected: string): Error =>
    new Error(`${column} is "${getText(column)}"; expected ${expected}`);
  function getFlag(column: string): boolean {
    const flag = FLAG_VALUES.get(getText(column).toLowerCase());
    if (flag === undefined) throw createValueError(column, 'True or False');
    return flag;
  }
  const getDegrees = (column: string): number => Number(getText(column).replace(',', '.').replace('−', '-'));

  const facilityId = getText('FacilityID')
    .replace(/[,.\s](?=\d{3})/g, '')
    .replace(/[.,]0+$/, '');
  if (!/^\d{1,16}$/.test(facilityId)) throw createValueError('FacilityID', 'a whole number');
  const point = { lat: getDegrees('Latitude'), lon: getDegrees('Longitude') };
  if (!isInAustralia(point)) {
    throw new Error(
      `Latitude "${getText('Latitude')}" and Longitude "${getText('Longitude')}" are not decimal degrees in Australia`,
    );
  }
  if (/^currently closed$/i.test(getText('OpeningHours'))) return null;

  const hours = getText('OpeningHours').replace(/^open:\s*/i, '');
  const hasDumpPoint = getFlag('DumpPoint');
  const tags = [
    ['name', getText('Name')],
    ['opening_hours', hours === '24 hours' ? '24/7' : hours],
    ['ref:toiletmap', facilityId],
    ...Object.entries(TAG_KEYS_BY_COLUMN).map(([column, key]) => [key, getFlag(column) ? 'yes' : '']),
  ];
  return {
    ...point,
    id: `t${Number(facilityId)}`,
    hasToilets: TOILET_COLUMNS.some(getFlag) || !hasDumpPoint,
    hasDumpPoint,
    tags: Object.fromEntries(tags.filter(([, value]) => value)),
  };
}

/** Reads the published CSV file, or a spreadsheet's copy of it. */
export async function readToiletMap(filePath: string): Promise<ToiletMapFacility[]> {
  const bytes = await readFile(filePath).catch((error: unknown) => {
    throw new OperatorError(`Cannot read ${filePath} (${getErrorCode(error)}).`);
  });
  if (!isUtf8(bytes))
    throw new OperatorError(`${filePath} is not UTF-8. In a spreadsheet, save it as "CSV UTF-8".`);
  const text = new TextDecoder()
    .decode(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/^[ \t]+$/gm, '');
  const header = HEADER_LINE.exec(text);
  const delimiter = /[,;\t]/.exec(header?.[0] ?? '')?.[0] ?? ',';
  const columns = header?.[0].split(delimiter).map(normalizeColumnName) ?? [];
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(normalizeColumnName(column)));
  if (!header || missingColumns.length > 0) {
    throw new OperatorError(
      `${filePath} has no column ${missingColumns.join(', ')}. Expected the National Public Toilet Map, saved as CSV.`,
    );
  }

  const facilities = new Map<string, ToiletMapFacility>();
  try {
    parse<Record<string, string>>(text, {
      delimiter,
      columns,
      fromLine: text.slice(0, header.index).split('\n').length + 1,
      relaxQuotes: true,
      skipEmptyLines: true,
      skipRecordsWithEmptyValues: true,
      onRecord(record, { lines }) {
        try {
          const facility = parseFacility(record);
          if (facility) facilities.set(facility.id, facility);
          return null;
        } catch (error) {
          throw new OperatorError(`${filePath}, line ${lines}: ${(error as Error).message}.`);
        }
      },
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new OperatorError(`${filePath} is not valid CSV. ${error.message}.`)
      : error;
  }
  if (facilities.size === 0) throw new OperatorError(`${filePath} lists no open facilities.`);
  return [...facilities.values()];
}
