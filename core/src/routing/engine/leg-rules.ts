import type { RouteProfile, RouteRequest } from '../../api/routing';
import type { Vehicle } from '../../api/vehicle';
import { DAY_MS } from '../../format/dates';
import { listUnmetPreferences } from '../../roads/preferences';
import { findClosureOnDate } from '../../roads/seasonal-access';
import { exceedsLimits } from '../../roads/vehicle-limits';
import type { ClosureCause } from '../list-warnings';
import { getRoadName } from '../segments';
import { AVOIDED_COST_PER_M, getProfileCostPerM } from './costs';
import type { GraphCell } from './graph-cell';
import type { RoadRecord } from './graph-format';
import type { RestrictionIndex, RestrictionMatch } from './restriction-index';
import type { RoadRestriction } from './routing-data';

/** Dates are in Australian Eastern Standard Time, whatever the time zone of the server or the device. */
const AEST_OFFSET_MS = 10 * 3_600_000;

/** A drive along `edge` between two distances from its start. `fromM` exceeds `toM` against its direction. */
export interface Traversal {
  cell: GraphCell;
  edge: number;
  fromM: number;
  toM: number;
}

export interface Closure extends ClosureCause {
  /** The traveller chose to plan through it. */
  isAllowed: boolean;
}

function formatAestDate(timeMs: number): string {
  return new Date(timeMs + AEST_OFFSET_MS).toISOString().slice(0, 10);
}

function blocksVehicle({ effect, maxWeightKg = Infinity }: RoadRestriction, vehicle: Vehicle): boolean {
  switch (effect) {
    case 'four_wheel_drive_only':
      return vehicle.capability === 'two_wheel_drive' || vehicle.capability === 'all_wheel_drive';
    case 'no_towing':
      return (vehicle.towing ?? 'none') !== 'none';
    case 'load_limit':
      return (vehicle.weightKg ?? 0) > maxWeightKg;
    default:
      return effect === 'closed';
  }
}

/** What the profile, the vehicle and the restrictions allow on the date of one leg. */
export class LegRules {
  private readonly vehicle: Vehicle;
  /** The part of `date` that has not yet passed, or all of a date in the past. */
  private readonly period: { startMs: number; endMs: number };
  /** The date of the request. */
  readonly today: string;

  constructor(
    private readonly request: RouteRequest,
    private readonly indexes: readonly RestrictionIndex[],
    readonly profile: RouteProfile,
    /** `YYYY-MM-DD` */
    readonly date: string,
    nowMs: number,
  ) {
    this.vehicle = request.vehicle ?? {};
    this.today = formatAestDate(nowMs);
    const startMs = Date.parse(date) - AEST_OFFSET_MS;
    this.period = { startMs: date === this.today ? nowMs : startMs, endMs: startMs + DAY_MS };
  }

  /** Infinity for a road that `isEnforced` excludes by a signed limit. */
  getCostPerM(record: RoadRecord, isEnforced: boolean): number {
    if (isEnforced && this.exceedsSignedLimit(record)) return Infinity;
    return getProfileCostPerM(record, this.profile) + (this.isPreferred(record) ? 0 : AVOIDED_COST_PER_M);
  }

  isPreferred(record: RoadRecord): boolean {
    return listUnmetPreferences(record, this.request).length === 0;
  }

  exceedsSignedLimit({ hazards }: Pick<RoadRecord, 'hazards'>): boolean {
    return hazards.some(({ limits }) => limits && exceedsLimits(limits, this.vehicle));
  }

  /** True when nothing can close `edge` on any date. It allocates nothing, because it runs for each searched arc. */
  isUnrestricted(cell: GraphCell, edge: number): boolean {
    for (let index = 0; index < this.indexes.length; index++) {
      if (this.indexes[index]!.listMatches(cell, edge).length > 0) return false;
    }
    return cell.getRecord(edge).hazards.length === 0;
  }

  /** The restrictions in force on any part of `traversal`. */
  listMatches({ cell, edge, fromM, toM }: Traversal): RestrictionMatch[] {
    if (this.isUnrestricted(cell, edge)) return [];
    return this.indexes
      .flatMap((index) => index.listMatches(cell, edge))
      .filter((match) => match.fromM < Math.max(fromM, toM) && match.toM > Math.min(fromM, toM))
      .filter((match) => match.direction * (toM - fromM) >= 0 && this.isInForce(match.restriction));
  }

  /** The reported or seasonal closure of `traversal`, whose restrictions are `matches`. */
  findClosure({ cell, edge }: Traversal, matches: readonly RestrictionMatch[]): Closure | null {
    const record = cell.getRecord(edge);
    if (matches.length === 0 && record.hazards.length === 0) return null;
    const restriction = matches.find((match) => blocksVehicle(match.restriction, this.vehicle))?.restriction;
    const closedDates = findClosureOnDate(
      record.hazards.flatMap((hazard) => hazard.closures),
      this.date,
    );
    if (!restriction && !closedDates) return null;
    const trackId = cell.getTrackId(edge);
    const aliasIds = restriction?.extent.kind === 'track' ? restriction.extent.trackIds : [trackId];
    return {
      ...(restriction ? { observedOn: restriction.observedOn ?? this.today } : { closedDates }),
      trackId,
      roadName: getRoadName({ ...record, name: cell.getName(edge) }),
      isAllowed: aliasIds.some((id) => this.request.allowedClosureIds?.includes(id)),
    };
  }

  /** The cost that closures and avoided stretches add to `traversal`; Infinity when it is closed. */
  getRestrictionCost(traversal: Traversal): number {
    const matches = this.listMatches(traversal);
    if (this.findClosure(traversal, matches)?.isAllowed === false) return Infinity;
    if (matches.length === 0) return 0;
    const [startM, endM] = [
      Math.min(traversal.fromM, traversal.toM),
      Math.max(traversal.fromM, traversal.toM),
    ];
    const avoidedM = matches
      .filter((match) => match.restriction.effect === 'avoided')
      .reduce((sum, { fromM, toM }) => sum + Math.min(endM, toM) - Math.max(startM, fromM), 0);
    return Math.min(avoidedM, endM - startM) * AVOIDED_COST_PER_M;
  }

  private isInForce({ startsAt, endsAt }: RoadRestriction): boolean {
    return (
      !(startsAt && Date.parse(startsAt) >= this.period.endMs) &&
      !(endsAt && Date.parse(endsAt) <= this.period.startMs)
    );
  }
}

/** The rules of each leg. The nights at a stop delay the legs after it. */
export function listLegRules(
  request: RouteRequest,
  indexes: readonly RestrictionIndex[],
  nowMs: number,
): LegRules[] {
  let dateMs = Date.parse(request.departureDate ?? formatAestDate(nowMs));
  return request.stops.slice(1).map((stop, legIndex) => {
    dateMs += (request.stops[legIndex]?.nightCount ?? 0) * DAY_MS;
    return new LegRules(request, indexes, stop.profile ?? request.profile, formatAestDate(dateMs), nowMs);
  });
}
