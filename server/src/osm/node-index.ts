import type { Position } from '@saltbush/core/api/common';
import type { OsmBlock } from './decode-block';
import { UNITS_PER_DEGREE } from './types';

const MISSING_LAT = 0x7fffffff;

/** Consumes `idBatches`. */
export function sortIds(idBatches: Float64Array[]): Float64Array {
  const ids = new Float64Array(idBatches.reduce((count, batch) => count + batch.length, 0));
  let offset = 0;
  // Emptying the list lets each batch be collected.
  for (const batch of idBatches.splice(0)) {
    ids.set(batch, offset);
    offset += batch.length;
  }
  return ids.sort();
}

function removeRepeats(ids: Float64Array): Float64Array {
  let distinctCount = 0;
  for (let index = 0; index < ids.length; index++) {
    if (index === 0 || ids[index] !== ids[index - 1]) ids[distinctCount++] = ids[index]!;
  }
  return ids.subarray(0, distinctCount);
}

export class SortedIds {
  private previousIndex = 0;

  /** `ids` are ascending and distinct. */
  constructor(readonly ids: Float64Array) {}

  /** Returns -1 for an absent id. */
  findIndex(id: number): number {
    const { ids, previousIndex } = this;
    // Successive ids are usually adjacent, which avoids most of the binary search.
    const isNearPrevious = ids[previousIndex - 1]! < id && id <= ids[previousIndex + 1]!;
    let low = isNearPrevious ? previousIndex : 0;
    let high = isNearPrevious ? previousIndex + 1 : ids.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (ids[middle]! < id) low = middle + 1;
      else high = middle;
    }
    this.previousIndex = low;
    return ids[low] === id ? low : -1;
  }
}

/** The coordinates of a fixed set of nodes, in typed arrays of about 16 bytes a node. Ids may reach 2^53. */
export class NodeIndex {
  private readonly ids: SortedIds;
  private readonly lats: Int32Array;
  private readonly lons: Int32Array;

  /** Consumes `idBatches`. */
  constructor(idBatches: Float64Array[]) {
    const ids = removeRepeats(sortIds(idBatches));
    this.ids = new SortedIds(ids);
    this.lats = new Int32Array(ids.length).fill(MISSING_LAT);
    this.lons = new Int32Array(ids.length);
  }

  /** Stores the nodes that belong to the set and ignores the others. */
  storeNodes({ ids, lats, lons }: OsmBlock['nodeColumns']): void {
    ids.forEach((id, column) => {
      const index = this.ids.findIndex(id);
      if (index < 0) return;
      this.lats[index] = lats[column]!;
      this.lons[index] = lons[column]!;
    });
  }

  /** Returns null for a node that the file does not hold. */
  getPosition(id: number): Position | null {
    const index = this.ids.findIndex(id);
    if (index < 0 || this.lats[index] === MISSING_LAT) return null;
    return [this.lons[index]! / UNITS_PER_DEGREE, this.lats[index]! / UNITS_PER_DEGREE];
  }
}
