import type { Position } from '../../api/common';
import type { DrivenStretch } from '../list-warnings';
import { KMH_PER_MPS } from './costs';
import type { GraphCell } from './graph-cell';
import type { RoadRecord } from './graph-format';
import type { LegRules, Traversal } from './leg-rules';
import type { RestrictionMatch } from './restriction-index';
import type { RouteJob } from './route-job';

/** An unbroken drive along one way, with the same attributes and restrictions throughout. */
export interface Stretch extends DrivenStretch {
  positions: Position[];
  parkName?: string;
  /** The latest date of a condition that is about this road. */
  observedOn: string | undefined;
}

/** A traversal that each of `matches` covers entirely. */
export interface PathPiece extends Traversal {
  matches: RestrictionMatch[];
}

/** Cuts `path` where restrictions start and end, and drops the traversals of no length. */
export async function splitPath(
  { slice }: RouteJob,
  path: readonly Traversal[],
  rules: LegRules,
): Promise<PathPiece[]> {
  const pieces: PathPiece[] = [];
  for (const traversal of path) {
    const { cell, edge, fromM, toM } = traversal;
    if (fromM === toM) continue;
    if (slice.isExpired()) await slice.yieldToEventLoop();
    const matches = rules.listMatches(traversal);
    if (matches.length === 0) {
      pieces.push({ cell, edge, fromM, toM, matches });
      continue;
    }
    const cutsM = matches
      .flatMap((match) => [match.fromM, match.toM])
      .filter((cutM) => (cutM - fromM) * (toM - cutM) > 0);
    const boundsM = [...new Set([fromM, ...cutsM, toM])].sort(
      (first, second) => (first - second) * (toM - fromM),
    );
    boundsM.slice(1).forEach((endM, index) => {
      const piece = { cell, edge, fromM: boundsM[index]!, toM: endM };
      pieces.push({ ...piece, matches: rules.listMatches(piece) });
    });
  }
  return pieces;
}

function createStretch(piece: PathPiece, rules: LegRules, wayId: number, start: Position): Stretch {
  const { cell, edge, matches } = piece;
  const { surface, isSurfaceInferred, difficulty, isFerry, access, hazards, parkName } = cell.getRecord(edge);
  const stretch: Stretch = {
    name: cell.getName(edge),
    trackId: cell.getTrackId(edge),
    wayId,
    surface,
    isSurfaceInferred,
    difficulty,
    isFerry,
    access,
    hazards,
    parkName,
    positions: [start],
    distanceM: 0,
    durationS: 0,
    isAvoided: false,
    observedOn: undefined,
    cautions: rules.listCautions(piece, matches),
    ignoredClosure: rules.findClosure(piece, matches),
  };
  for (const { restriction } of matches) {
    const { effect, isIndirect, observedOn = rules.today } = restriction;
    if (effect === 'avoided') stretch.isAvoided = true;
    else if (!isIndirect && observedOn > (stretch.observedOn ?? '')) stretch.observedOn = observedOn;
  }
  return stretch;
}

/** The cell's own file has exact shapes and way ids for the edges of `cell`, if it is of the same version. */
async function findDetailedCell({ store }: RouteJob, cell: GraphCell): Promise<GraphCell> {
  const detailed = await store.readDetailedCell(cell.header.id);
  return detailed?.header.backboneChecksum === cell.header.backboneChecksum ? detailed : cell;
}

export async function readStretches(
  job: RouteJob,
  pieces: readonly PathPiece[],
  rules: LegRules,
): Promise<Stretch[]> {
  const stretches: Stretch[] = [];
  let previous: { piece: PathPiece; detailed: GraphCell; record: RoadRecord; stretch: Stretch } | undefined;
  for (const piece of pieces) {
    const { cell, edge, fromM, toM, matches } = piece;
    const detailed = previous?.piece.cell === cell ? previous.detailed : await findDetailedCell(job, cell);
    const positions = detailed.sliceShape(edge, fromM, toM);
    const record = cell.getRecord(edge);
    const wayId = detailed.getWayId(edge);
    const isContinued =
      previous?.record === record &&
      previous.stretch.wayId === wayId &&
      previous.piece.matches.length + matches.length === 0;
    const stretch =
      previous && isContinued ? previous.stretch : createStretch(piece, rules, wayId, positions[0]!);
    if (!isContinued) stretches.push(stretch);
    for (let index = 1; index < positions.length; index++) stretch.positions.push(positions[index]!);
    stretch.distanceM += Math.abs(toM - fromM);
    stretch.durationS = (stretch.distanceM / record.speedKmh) * KMH_PER_MPS;
    previous = { piece, detailed, record, stretch };
    if (job.slice.isExpired()) await job.slice.yieldToEventLoop();
  }
  return stretches;
}
