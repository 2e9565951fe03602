import type { Position } from '@saltbush/core/api/common';
import alea from 'alea';
import { POINT_KINDS } from './feature-kinds';
import { applyOffsetKm, findMinimum, measureKm } from './plane';
import { parseCoordinates, type SeedData } from './seed-data';
import { readGeoNamesTowns, type SeedPoint } from './towns';

const SAME_TOWN_RADIUS_KM = 60;
const NEAR_PREFIX = 'near ';

/** A position 150 to 450 m from `anchor`, the same on every run for one `name`. */
export function scatterNear(anchor: Position, name: string): Position {
  const random = alea(name);
  const angle = 2 * Math.PI * random();
  const distanceKm = 0.15 + 0.3 * random();
  return applyOffsetKm(anchor, [distanceKm * Math.cos(angle), distanceKm * Math.sin(angle)]);
}

/** Throws unless at least one of `points` has that name. */
function findNamedPoints(points: SeedPoint[], name: string): SeedPoint[] {
  const matches = points.filter((point) => point.name === name);
  if (matches.length === 0) throw new Error(`The seed data refers to the unknown place "${name}"`);
  return matches;
}

/** Every named point: those of the data files, and the GeoNames towns that they do not redefine. */
export async function buildPoints(data: SeedData): Promise<SeedPoint[]> {
  const toPoint = ({ kind, name, tags }: SeedData['points'][number], position: Position): SeedPoint => ({
    name,
    position,
    tags: POINT_KINDS[kind] && { ...POINT_KINDS[kind], ...tags },
  });
  const absolutePoints = data.points.flatMap((record) => {
    const position = parseCoordinates(record.steps.join());
    return position ? [toPoint(record, position)] : [];
  });
  const towns = (await readGeoNamesTowns()).filter(
    (town) =>
      !absolutePoints.some(
        ({ name, position }) =>
          name === town.name && measureKm(position, town.position) < SAME_TOWN_RADIUS_KM,
      ),
  );
  const anchors = [...absolutePoints, ...towns];
  const relativePoints = data.points
    .filter(({ steps }) => !parseCoordinates(steps.join()))
    .map((record) => {
      const candidates = findNamedPoints(anchors, record.steps.join().replace(NEAR_PREFIX, ''));
      const anchor = findMinimum(candidates, ({ tags }) => -Number(tags?.population ?? Infinity));
      return toPoint(record, scatterNear(anchor.position, record.name));
    });
  return [...absolutePoints, ...relativePoints, ...towns];
}

/** Resolves coordinates and names. Of several places with one name, the nearest to the adjoining steps is meant. */
export function resolveSteps(points: SeedPoint[], steps: string[]): Position[] {
  const candidates = steps.map((step) => {
    const position = parseCoordinates(step);
    return position ? [position] : findNamedPoints(points, step).map((point) => point.position);
  });
  const measureGapKm = (position: Position, index: number): number =>
    Math.min(...(candidates[index] ?? [position]).map((other) => measureKm(position, other)));
  return candidates.map((positions, index) =>
    findMinimum(
      positions,
      (position) => measureGapKm(position, index - 1) + measureGapKm(position, index + 1),
    ),
  );
}
