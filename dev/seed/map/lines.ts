import type { Position } from '@saltbush/core/api/common';
import { drawCurve } from './curves';
import { LINE_KINDS } from './feature-kinds';
import { createNearestFinder, insertVertices, type SeedLine } from './network';
import { resolveSteps } from './points';
import type { SeedData } from './seed-data';
import { listExitCorners } from './streets';
import type { SeedPoint } from './towns';

type LineRecord = SeedData['lines'][number];

export interface LineInputs {
  data: SeedData;
  points: SeedPoint[];
  isOnLand: (position: Position) => boolean;
}

const JOIN_STEP = /^on (.+)$/;
/** A suffix in brackets only distinguishes two records of one name. */
const NAME_QUALIFIER = / \(.+\)$/;

function getJoinedName(step: string | undefined): string | undefined {
  return JOIN_STEP.exec(step ?? '')?.[1];
}

/** For the step "on <name>", adds a vertex to that line where it is nearest to `neighbor`. */
function joinLine(lines: SeedLine[], step: string | undefined, neighbor: Position | undefined): Position[] {
  const name = getJoinedName(step);
  if (!name || !neighbor) return [];
  const junction = createNearestFinder(lines.filter(({ tags }) => tags.name === name))(neighbor);
  insertVertices([junction]);
  return [junction.position];
}

function buildLine(record: LineRecord, { data, points, isOnLand }: LineInputs, lines: SeedLine[]): SeedLine {
  const ownSteps = record.steps.filter((step) => !getJoinedName(step));
  const ownStops = resolveSteps(points, ownSteps);
  const stops = [
    ...joinLine(lines, record.steps[0], ownStops[0]),
    ...ownStops,
    ...joinLine(lines, record.steps.at(-1), ownStops.at(-1)),
  ];
  const streetCorners = new Set<Position>();
  const controlPoints = stops.flatMap((stop, index) => {
    const grid = data.streetGrids[record.steps[index] ?? ''];
    if (!grid) return [stop];
    const [entry = [], exit = []] = [stops[index - 1], stops[index + 1]].map(
      (target) => target && listExitCorners(grid, target),
    );
    const corners = [...entry.reverse(), grid.at, ...exit];
    for (const corner of corners) streetCorners.add(corner);
    return corners;
  });
  const { tags, shape } = LINE_KINDS[record.kind];
  const { roughness = shape.roughness, ...ownTags } = record.tags;
  return {
    tags: { ...tags, name: record.name.replace(NAME_QUALIFIER, ''), ...ownTags },
    positions: drawCurve(controlPoints, {
      ...shape,
      roughness: Number(roughness),
      fixedPoints: streetCorners,
      isAllowed: 'highway' in tags ? isOnLand : undefined,
    }),
  };
}

/** Draws the lines of the data files, each after the lines that it joins. They may also join `existingLines`. */
export function buildLines(inputs: LineInputs, existingLines: SeedLine[]): SeedLine[] {
  const lines = [...existingLines];
  const pendingRecords = [...inputs.data.lines];
  const isDrawn = (name: string | undefined): boolean =>
    !name || lines.some(({ tags }) => tags.name === name);
  while (pendingRecords.length > 0) {
    const record = pendingRecords.find(({ steps }) => steps.map(getJoinedName).every(isDrawn));
    if (!record)
      throw new Error(
        `These lines join an unknown line: ${pendingRecords.map(({ name }) => name).join(', ')}`,
      );
    pendingRecords.splice(pendingRecords.indexOf(record), 1);
    lines.push(buildLine(record, inputs, lines));
  }
  return lines.slice(existingLines.length);
}
