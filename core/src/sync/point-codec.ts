import { strFromU8, strToU8 } from 'fflate';
import { PbfReader, PbfWriter } from 'pbf';
import type { TrackSample } from '../api/trips';

/** The wire order of a point's fields, with the units per whole value. */
const FIELD_SCALES = [
  ['lat', 1e7],
  ['lon', 1e7],
  ['altM', 100],
  ['accuracyM', 100],
  ['speedMps', 100],
  ['t', 1],
] as const;
/** A present value is written as twice its delta, which leaves the odd code free for null. */
const NULL_CODE = 1;
/** Keeps a doubled, zigzag-encoded delta within a double's integer range. */
const MAX_UNITS = 2 ** 49;

/** Base64 of one signed varint per field, each relative to the field's previous non-null value. */
export function encodePoints(points: readonly TrackSample[]): string {
  const writer = new PbfWriter();
  const fields = FIELD_SCALES.map(([name, scale]) => ({ name, scale, units: 0 }));
  for (const point of points) {
    for (const field of fields) {
      const units = Math.round((point[field.name] ?? NaN) * field.scale);
      const isPresent = Math.abs(units) <= MAX_UNITS;
      writer.writeSVarint(isPresent ? 2 * (units - field.units) : NULL_CODE);
      if (isPresent) field.units = units;
    }
  }
  return btoa(strFromU8(writer.finish(), true));
}

/** Throws when `encoded` is malformed or holds a position outside the globe. */
export function decodePoints(encoded: string): TrackSample[] {
  const reader = new PbfReader(strToU8(atob(encoded), true));
  const fields = FIELD_SCALES.map(([name, scale]) => ({ name, scale, units: 0 }));
  const points: TrackSample[] = [];
  while (reader.pos < reader.length) {
    const point: TrackSample = { lat: NaN, lon: NaN, altM: null, accuracyM: null, speedMps: null, t: null };
    for (const field of fields) {
      const code = reader.readSVarint();
      if (code === NULL_CODE) continue;
      field.units += code / 2;
      if (!Number.isInteger(field.units) || Math.abs(field.units) > MAX_UNITS) {
        throw new RangeError(`Point ${points.length} has an invalid ${field.name}`);
      }
      point[field.name] = field.units / field.scale;
    }
    if (reader.pos > reader.length) throw new RangeError(`Point ${points.length} is truncated`);
    if (!(Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180)) {
      throw new RangeError(`Point ${points.length} has lat ${point.lat} and lon ${point.lon}`);
    }
    points.push(point);
  }
  return points;
}
