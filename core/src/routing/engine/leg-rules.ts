import type { RouteProfile, RouteRequest } from '../../api/routing';
import type { Vehicle } from '../../api/vehicle';
import { blocksVehicle, overlapsPeriod, type Period } from '../../conditions/condition-rules';
import { computeBbox } from '../../geo/bbox';
import { listUnmetPreferences } from '../../roads/preferences';
import { findClosureOnDate } from '../../roads/seasonal-access';
import { exceedsLimits } from '../../roads/vehicle-limits';
import { formatAestDate, getDrivingPeriod, listLegDates } from '../leg-dates';
import type { ClosureCause, ConditionParameters } from '../list-warnings';
import { getRoadName } from '../segments';
import { AVOIDED_COST_PER_M, getProfileCostPerM } from './costs';
import type { GraphCell } from './graph-cell';
import type { RoadRecord } from './graph-format';
import type { MatchIndex, RestrictionMatch } from './restriction-index';
import type { RoadRestriction } from './routing-data';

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

/** What the profile, the vehicle and the restrictions allow on the date of one leg. */
export class LegRules {
  private readonly vehicle: Vehicle;
  private readonly period: Period;
  /** The published conditions that the request's own replace. */
  private readonly replacedIds: Set<string | undefined>;
  /** The date of the request. */
  readonly today: string;

  constructor(
    private readonly request: RouteRequest,
    private readonly indexes: readonly MatchIndex[],
    readonly profile: RouteProfile,
    /** `YYYY-MM-DD` */
    readonly date: string,
    nowMs: number,
  ) {
    this.vehicle = request.vehicle ?? {};
    this.today = formatAestDate(nowMs);
    this.period = getDrivingPeriod(date, nowMs);
    this.replacedIds = new Set(request.ownConditions?.map(({ id }) => id));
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
      if (this.indexes[index]!.listSearchMatches(cell, edge).length > 0) return false;
    }
    return cell.getRecord(edge).hazards.length === 0;
  }

  /** The restrictions in force on any part of `traversal`, which is on a found path unless `isSearching`. */
  listMatches({ cell, edge, fromM, toM }: Traversal, isSearching = false): RestrictionMatch[] {
    const matches: RestrictionMatch[] = [];
    for (let position = 0; position < this.indexes.length; position++) {
      const index = this.indexes[position]!;
      const found = isSearching ? index.listSearchMatches(cell, edge) : index.listPathMatches(cell, edge);
      if (found.length > 0) matches.push(...found);
    }
    if (matches.length === 0) return matches;
    return matches
      .filter((match) => match.fromM < Math.max(fromM, toM) && match.toM > Math.min(fromM, toM))
      .filter((match) => match.direction * (toM - fromM) >= 0 && this.isInForce(match.restriction));
  }

  /** The reported or seasonal closure of `traversal`, whose restrictions are `matches`. */
  findClosure(traversal: Traversal, matches: readonly RestrictionMatch[]): Closure | null {
    const { cell, edge } = traversal;
    const record = cell.getRecord(edge);
    if (matches.length === 0 && record.hazards.length === 0) return null;
    const trackId = cell.getTrackId(edge);
    const blocking = matches.map((match) => match.restriction).filter((entry) => this.isBlocking(entry));
    const restriction = blocking.find((entry) => !this.isAllowed(trackId, entry)) ?? blocking[0];
    const closedDates = findClosureOnDate(
      record.hazards.flatMap((hazard) => hazard.closures),
      this.date,
    );
    if (!restriction && !closedDates) return null;
    return {
      trackId,
      roadName: getRoadName({ ...record, name: cell.getName(edge) }),
      ...(restriction ? this.getParameters(restriction, traversal) : { closedDates }),
      isAllowed: this.isAllowed(trackId, closedDates ? undefined : restriction),
    };
  }

  /** The conditions among `matches` that let the vehicle through. */
  listCautions(traversal: Traversal, matches: readonly RestrictionMatch[]): ConditionParameters[] {
    if (matches.length === 0) return [];
    return matches.flatMap(({ restriction }) => {
      const { effect, note, isNearby } = restriction;
      if (effect === 'open' || effect === 'avoided' || this.isBlocking(restriction)) return [];
      return {
        ...this.getParameters(restriction, traversal),
        ...(note && { note }),
        ...(isNearby && { kind: 'nearby' }),
      };
    });
  }

  listEmptyStations(): MatchIndex['stations'] {
    return this.indexes.flatMap(({ stations }) =>
      stations.filter(({ restriction }) => this.isInForce(restriction)),
    );
  }

  /** The cost that closures and avoided stretches add to `traversal`; Infinity when it is closed. */
  getRestrictionCost(traversal: Traversal): number {
    const matches = this.listMatches(traversal, true);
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

  /** A closure of several tracks has one warning, so allowing any of them allows all of it. */
  private isAllowed(trackId: string, restriction: RoadRestriction | undefined): boolean {
    const extent = restriction?.extent;
    const trackIds = extent && 'trackIds' in extent ? extent.trackIds : undefined;
    return this.request.allowedClosureIds?.some((id) => id === trackId || trackIds?.includes(id)) ?? false;
  }

  private isBlocking(restriction: RoadRestriction): boolean {
    return !restriction.isNearby && blocksVehicle(restriction, this.vehicle);
  }

  private isInForce(restriction: RoadRestriction): boolean {
    const isReplaced = !restriction.isOwn && this.replacedIds.has(restriction.conditionId);
    return !isReplaced && overlapsPeriod(restriction, this.period);
  }

  private getParameters(
    restriction: RoadRestriction,
    { cell, edge, fromM, toM }: Traversal,
  ): ConditionParameters {
    const {
      conditionId,
      effect,
      hazard,
      maxWeightKg,
      authority,
      observedOn = this.today,
      extent,
    } = restriction;
    const bbox = extent.kind === 'track' ? undefined : computeBbox(cell.sliceShape(edge, fromM, toM))!;
    const roadName = cell.getName(edge) ?? restriction.roadName;
    return {
      conditionId,
      effect,
      hazard,
      maxWeightKg,
      authority,
      observedOn,
      bbox,
      ...(roadName && { roadName }),
    };
  }
}

export function listLegRules(
  request: RouteRequest,
  indexes: readonly MatchIndex[],
  nowMs: number,
): LegRules[] {
  return listLegDates(request, nowMs).map(
    (date, legIndex) =>
      new LegRules(request, indexes, request.stops[legIndex + 1]!.profile ?? request.profile, date, nowMs),
  );
}
