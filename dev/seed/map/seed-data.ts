import { readdir, readFile } from 'node:fs/promises';
import { type Bbox, type Position, positionSchema } from '@saltbush/core/api/common';
import type { OsmTags } from '@saltbush/core/roads/tags';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';
import {
  AREA_KINDS,
  type AreaKind,
  LINE_KINDS,
  type LineKind,
  POINT_KINDS,
  type PointKind,
} from './feature-kinds';

const DATA_URL = new URL('data/', import.meta.url);
const COORDINATES = /^(-\d+(?:\.\d+)?) (\d+(?:\.\d+)?)$/;

/** Adelaide to the Flinders Ranges: the area with terrain and finely drawn lines. Whole degrees, as SRTM tiles are. */
export const DETAILED_BBOX: Bbox = [137, -36, 140, -30];

/** Reads "latitude longitude". Returns null for any other text. */
export function parseCoordinates(text: string): Position | null {
  const match = COORDINATES.exec(text);
  return match && [Number(match[2]), Number(match[1])];
}

interface SeedRecord<Kind> {
  kind: Kind;
  name: string;
  /** A point's `at`, or the steps of a line's or an outline's `via`. */
  steps: string[];
  tags: OsmTags;
}

const coordinatesSchema = z.string().transform(parseCoordinates).pipe(positionSchema);
const splitSteps = (text: string): string[] => text.split(' > ');

const recordsSchema = z.record(
  z.string(),
  z.union([
    z.string().transform((at): Record<string, string> => ({ at })),
    z.record(z.string(), z.coerce.string()),
  ]),
);

const streetGridSchema = z.object({
  at: coordinatesSchema,
  postcode: z.coerce.string(),
  bearingDeg: z.number(),
  blockM: z.tuple([z.number(), z.number()]),
  isCity: z.boolean().default(false),
  columns: z.array(z.string()),
  rows: z.array(z.string()),
});
export type StreetGrid = z.infer<typeof streetGridSchema>;

const ridgeSchema = z.object({
  via: z.string().transform(splitSteps).pipe(z.array(coordinatesSchema)),
  heightsM: z.array(z.number()).min(2),
  widthsKm: z.tuple([z.number(), z.number()]),
});
export type Ridge = z.infer<typeof ridgeSchema>;

const fileSchema = z
  .object({
    streetGrids: z.record(z.string(), streetGridSchema).default({}),
    ridges: z.record(z.string(), ridgeSchema).default({}),
    plainHeightsM: z.array(z.array(z.number())).default([]),
  })
  .catchall(z.unknown());

export interface SeedData {
  points: SeedRecord<PointKind>[];
  lines: SeedRecord<LineKind>[];
  areas: SeedRecord<AreaKind>[];
  streetGrids: Record<string, StreetGrid>;
  ridges: Record<string, Ridge>;
  plainHeightsM: number[][];
}

function isKind<Kind extends string>(kinds: Record<Kind, unknown>, section: string): section is Kind {
  return section in kinds;
}

function parseRecords<Kind>(kind: Kind, content: unknown): SeedRecord<Kind>[] {
  return Object.entries(recordsSchema.parse(content)).map(([name, { at, via, has, lacks, ...tags }]) => {
    for (const key of has?.split(' ') ?? []) tags[key] = 'yes';
    for (const key of lacks?.split(' ') ?? []) tags[key] = 'no';
    return { kind, name, steps: splitSteps(at ?? via ?? ''), tags };
  });
}

/** Reads and merges every YAML file under data/. The format is described in dev/README.md. */
export async function readSeedData(): Promise<SeedData> {
  const data: SeedData = { points: [], lines: [], areas: [], streetGrids: {}, ridges: {}, plainHeightsM: [] };
  const fileNames = (await readdir(DATA_URL, { recursive: true })).filter((name) => name.endsWith('.yaml'));
  for (const fileName of fileNames.sort()) {
    const content = parseYaml(await readFile(new URL(fileName, DATA_URL), 'utf8'));
    const { streetGrids, ridges, plainHeightsM, ...sections } = fileSchema.parse(content);
    Object.assign(data.streetGrids, streetGrids);
    Object.assign(data.ridges, ridges);
    data.plainHeightsM.push(...plainHeightsM);
    for (const [section, records] of Object.entries(sections)) {
      if (isKind(POINT_KINDS, section)) data.points.push(...parseRecords(section, records));
      else if (isKind(LINE_KINDS, section)) data.lines.push(...parseRecords(section, records));
      else if (isKind(AREA_KINDS, section)) data.areas.push(...parseRecords(section, records));
      else throw new Error(`${fileName} has the unknown section "${section}"`);
    }
  }
  return data;
}
