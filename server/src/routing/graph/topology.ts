import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { getMapTable, type MapStorage } from '../../map-data/versions';

const JUNCTION_BATCH_SIZE = 50_000;

/**
 * Numbers nodes and sections from 1 in order of first appearance, which is the ascending order that
 * Valhalla requires, and tracks which sections are connected. Its memory grows with junctions, not nodes.
 */
export class Topology {
  private nodeCount = 0;
  /** Both are parallel to `junctionIds`, and 0 until the junction is first seen. */
  private readonly graphNodeIds: Uint32Array;
  private readonly firstSectionIds: Uint32Array;
  /** A disjoint-set forest indexed by section id. */
  private readonly parentIds = [0];

  /** `junctionIds` are the ascending OSM ids of the nodes that roads use more than once. */
  constructor(private readonly junctionIds: readonly number[]) {
    this.graphNodeIds = new Uint32Array(junctionIds.length);
    this.firstSectionIds = new Uint32Array(junctionIds.length);
  }

  /** A null in `osmNodeIds` is a node that belongs to this section alone. */
  addSection(osmNodeIds: readonly (number | null)[]): { sectionId: number; nodeIds: number[] } {
    const sectionId = this.parentIds.length;
    this.parentIds.push(sectionId);
    const nodeIds = osmNodeIds.map((osmNodeId) => {
      const index = osmNodeId === null ? -1 : this.findJunctionIndex(osmNodeId);
      if (index < 0) return ++this.nodeCount;
      this.parentIds[this.findRoot(sectionId)] = this.findRoot((this.firstSectionIds[index] ||= sectionId));
      return (this.graphNodeIds[index] ||= ++this.nodeCount);
    });
    return { sectionId, nodeIds };
  }

  isEmpty(): boolean {
    return this.nodeCount === 0;
  }

  findGraphNodeId(junctionId: number): number | null {
    return this.graphNodeIds[this.findJunctionIndex(junctionId)] || null;
  }

  /** Ranks connected components by section count from 0, and lists the sections outside the largest. */
  listMinorSections(): { sectionId: number; componentRank: number }[] {
    const roots = this.parentIds.map((_parentId, sectionId) => this.findRoot(sectionId)).slice(1);
    const sizes = new Map<number, number>();
    for (const root of roots) sizes.set(root, (sizes.get(root) ?? 0) + 1);
    const ranks = new Map(
      [...sizes].sort((first, second) => second[1] - first[1]).map(([root], rank) => [root, rank]),
    );
    return roots.flatMap((root, index) => {
      const componentRank = ranks.get(root);
      return componentRank ? { sectionId: index + 1, componentRank } : [];
    });
  }

  private findRoot(sectionId: number): number {
    let id = sectionId;
    for (let parentId = this.parentIds[id] ?? id; parentId !== id; parentId = this.parentIds[id] ?? id) {
      id = this.parentIds[id] = this.parentIds[parentId] ?? parentId;
    }
    return id;
  }

  private findJunctionIndex(osmNodeId: number): number {
    let [low, high] = [0, this.junctionIds.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.junctionIds[middle] ?? Infinity) < osmNodeId) low = middle + 1;
      else high = middle;
    }
    return this.junctionIds[low] === osmNodeId ? low : -1;
  }
}

export async function createTopology(database: Database, map: MapStorage): Promise<Topology> {
  const junctions = sql<{ nodeId: number }>`(
    SELECT node_id FROM ${getMapTable(map, 'roads')}, unnest(node_ids) AS node_id
    WHERE access <> 'private' GROUP BY node_id HAVING count(*) > 1
  )`;
  const query = database.selectFrom(junctions.as('junction')).select('nodeId').orderBy('nodeId');
  const junctionIds: number[] = [];
  for await (const { nodeId } of query.stream(JUNCTION_BATCH_SIZE)) junctionIds.push(nodeId);
  return new Topology(junctionIds);
}
