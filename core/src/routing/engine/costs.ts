import type { RouteProfile } from '../../api/routing';
import type { GraphCell } from './graph-cell';
import { BEARING_COUNT, EDGE_FLAGS, type RoadRecord, TURN_DELAY_SHIFT, TURN_FLAGS } from './graph-format';

// A cost is in weighted seconds. Request options only add to these, which keeps the landmark bounds valid.

export const KMH_PER_MPS = 3.6;
const MIN_WEIGHT_KMH = 10;
const MAX_WEIGHT_KMH = 100;
export const MIN_COST_PER_M = KMH_PER_MPS / MAX_WEIGHT_KMH;
const ONROAD_SPEED_FACTORS = { sealed: 1, unsealed: 0.75, '4wd': 0.5 };
const ONROAD_FOUR_WHEEL_DRIVE_FACTOR = 10;
/** For each level of density. It models traffic and signals, so a route prefers a bypass to a city centre. */
const DENSITY_SURCHARGE = 0.03;

/** One metre outweighs 25,000 km of highway, so a route has the least possible distance of roads to avoid. */
export const AVOIDED_COST_PER_M = 1e6;
/** Outweighs any distance of roads to avoid, so a destination-only road is never a through route by choice. */
export const DESTINATION_ENTRY_COST = 1e13;
/** Leaving the core for a side street, which keeps a city route on main roads. */
const CORE_EXIT_COST = 15;
/** The only U-turn that a route makes between stops is at a dead end. */
export const U_TURN_COST = 600;
/** Multiples of an approach's delay. A right turn crosses the oncoming traffic. */
const DELAY_FACTORS = { ahead: 0.5, acrossCrossroads: 2, right: 2.5, hairpin: 7, left: 1 };
/** The least clockwise change of bearing of each turn, in sixteenths of a circle. */
const FIRST_ANGLES = { right: 3, hairpin: 7, left: 10, ahead: 14 };
/** A divided road is crossed at two nodes, so larger delays would send a city route far around. */
const MAX_DELAY = 8;
/** Applies even with priority, or turning around a traffic island would be a way to avoid a crossroads. */
const HAIRPIN_COST = 30;

const { destinationOnly: DESTINATION_ONLY, hasTurnBans: HAS_TURN_BANS } = EDGE_FLAGS;
const { isBackboneIntersection: IS_BACKBONE_INTERSECTION, isCrossroads: IS_CROSSROADS } = TURN_FLAGS;

export function getProfileCostPerM(
  { surface, speedKmh, offroadWeightKmh, density }: RoadRecord,
  profile: RouteProfile,
): number {
  const weightKmh = profile === 'onroad' ? speedKmh * ONROAD_SPEED_FACTORS[surface] : offroadWeightKmh;
  const factor = profile === 'onroad' && surface === '4wd' ? ONROAD_FOUR_WHEEL_DRIVE_FACTOR : 1;
  return (
    (factor * (1 + density * DENSITY_SURCHARGE) * KMH_PER_MPS) /
    Math.max(MIN_WEIGHT_KMH, Math.min(MAX_WEIGHT_KMH, weightKmh))
  );
}

/** The key in `turnBans` of the turn between two arcs that leave one node. */
export function getTurnKey(approachArc: number, exitArc: number): number {
  return approachArc * 2 ** 24 + exitArc;
}

/** Both arcs leave one node: the vehicle arrives against `approachArc` and drives on along `exitArc`. */
export function getTurnCost({ header, columns }: GraphCell, approachArc: number, exitArc: number): number {
  const approach = approachArc >> 1;
  const exit = exitArc >> 1;
  const flags = columns.edgeFlags[approach]!;
  if (flags & HAS_TURN_BANS && columns.turnBans.includes(getTurnKey(approachArc, exitArc))) return Infinity;
  let cost = columns.edgeFlags[exit]! & ~flags & DESTINATION_ONLY ? DESTINATION_ENTRY_COST : 0;
  if (exit >= header.coreEdgeCount && approach < header.coreEdgeCount) cost += CORE_EXIT_COST;
  const turn = columns.arcTurns[approachArc]!;
  // The backbone omits intersections with local streets, so passing one is free in the cell's own file too.
  const isFree =
    turn === 0 ||
    (!(turn & IS_BACKBONE_INTERSECTION) &&
      approach < header.backboneEdgeCount &&
      exit < header.backboneEdgeCount);
  if (isFree) return cost;
  const angle = (columns.arcTurns[exitArc]! - turn + BEARING_COUNT / 2) & (BEARING_COUNT - 1);
  const delay = Math.min(MAX_DELAY, turn >> TURN_DELAY_SHIFT);
  if (angle < FIRST_ANGLES.right || angle >= FIRST_ANGLES.ahead)
    return cost + delay * (turn & IS_CROSSROADS ? DELAY_FACTORS.acrossCrossroads : DELAY_FACTORS.ahead);
  if (angle < FIRST_ANGLES.hairpin) return cost + delay * DELAY_FACTORS.right;
  if (angle < FIRST_ANGLES.left) return cost + delay * DELAY_FACTORS.hairpin + HAIRPIN_COST;
  return cost + delay * DELAY_FACTORS.left;
}
