import type { Position } from '@saltbush/core/api/common';
import { computeBbox, createBboxAround } from '@saltbush/core/geo/bbox';
import { toLatLon } from '@saltbush/core/geo/distance';
import {
  interpolatePosition,
  type LineStep,
  listLineSteps,
  measureLengthM,
  projectOntoStep,
} from '@saltbush/core/geo/line-steps';
import { getOnewaySign } from '@saltbush/core/roads/oneway';
import Flatbush from 'flatbush';
import type { MappedRoad } from './repository';

export interface IndexedRoad extends MappedRoad {
  steps: LineStep[];
  /** The distances along the road of its ends and its junctions, ascending. */
  junctionsM: number[];
  neighbours: Set<IndexedRoad>;
  onewaySign: number;
}

/** The nearest point of one step of a road. */
export interface RoadProjection {
  road: IndexedRoad;
  step: LineStep;
  alongM: number;
  offsetM: number;
}

export function getRoadPosition({ steps }: IndexedRoad, alongM: number): Position {
  const { from, to, startM, lengthM } = steps.findLast((step) => step.startM <= alongM) ?? steps[0]!;
  return interpolatePosition(from, to, (alongM - startM) / (lengthM || 1));
}

/** Runs against the road when `fromM` exceeds `toM`. */
export function sliceRoad(road: IndexedRoad, fromM: number, toM: number): Position[] {
  const interior = road.steps
    .filter(({ startM }) => (startM - fromM) * (toM - startM) > 0)
    .map((step) => step.from);
  if (fromM > toM) interior.reverse();
  return [getRoadPosition(road, fromM), ...interior, getRoadPosition(road, toM)];
}

/** The roads around one event, with their junctions and a spatial index of their steps. */
export class RoadIndex {
  private readonly entries: Pick<RoadProjection, 'road' | 'step'>[];
  private readonly index: Flatbush | undefined;

  constructor(mappedRoads: readonly MappedRoad[]) {
    const roads = mappedRoads.map((road): IndexedRoad => ({
      ...road,
      steps: listLineSteps(road.line, measureLengthM(road.line)),
      junctionsM: [],
      neighbours: new Set(),
      onewaySign: getOnewaySign(road),
    }));
    const roadsByNode = new Map<number, IndexedRoad[]>();
    for (const road of roads)
      for (const nodeId of road.nodeIds) roadsByNode.set(nodeId, [...(roadsByNode.get(nodeId) ?? []), road]);
    for (const { nodeIds, steps, junctionsM, neighbours } of roads) {
      const lengthM = steps.at(-1)!.startM + steps.at(-1)!.lengthM;
      nodeIds.forEach((nodeId, index) => {
        const sharing = roadsByNode.get(nodeId)!;
        for (const neighbour of sharing) neighbours.add(neighbour);
        if (sharing.length > 1 || index === 0 || index === steps.length)
          junctionsM.push(steps[index]?.startM ?? lengthM);
      });
    }
    this.entries = roads.flatMap((road) => road.steps.map((step) => ({ road, step })));
    if (this.entries.length === 0) return;
    this.index = new Flatbush(this.entries.length);
    for (const { step } of this.entries) this.index.add(...computeBbox([step.from, step.to])!);
    this.index.finish();
  }

  listProjections(position: Position, radiusM: number): RoadProjection[] {
    const point = toLatLon(position);
    return (this.index?.search(...createBboxAround(point, radiusM)) ?? []).flatMap((entry) => {
      const { road, step } = this.entries[entry]!;
      const { fraction, offsetM } = projectOntoStep(point, step.from, step.to);
      return offsetM > radiusM ? [] : { road, step, offsetM, alongM: step.startM + step.lengthM * fraction };
    });
  }
}
