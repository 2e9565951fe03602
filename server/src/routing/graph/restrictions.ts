import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { getMapTable, type MapStorage } from '../../map-data/versions';
import type { OsmMember, OsmRelation } from '../../osm/types';
import type { SectionRow } from './section-table';
import type { Topology } from './topology';

interface RestrictionRow extends Omit<OsmRelation, 'type'> {
  sections: Pick<SectionRow, 'id' | 'wayId' | 'nodeIds'>[] | null;
}

/** Null when a member is private or cut by a barrier, which makes the turn impossible anyway. */
function mapMembers({ members, sections }: RestrictionRow, topology: Topology): OsmMember[] | null {
  const listSections = (wayId: number): NonNullable<typeof sections> =>
    sections?.filter((section) => section.wayId === wayId) ?? [];
  const viaNodeIds = members
    .filter(({ role }) => role === 'via')
    .flatMap(({ type, ref }) =>
      type === 'node'
        ? topology.findGraphNodeId(ref)
        : listSections(ref).flatMap((section) => section.nodeIds),
    );
  const turnMembers = members.filter(({ role }) => ['from', 'via', 'to'].includes(role));
  const mappedMembers = turnMembers.flatMap((member) => {
    const candidates = listSections(member.ref).filter(({ nodeIds }) =>
      nodeIds.some((id) => viaNodeIds.includes(id)),
    );
    const ref =
      member.type === 'node'
        ? topology.findGraphNodeId(member.ref)
        : candidates.length === 1 && candidates[0]?.id;
    return ref ? { ...member, ref } : [];
  });
  return mappedMembers.length === turnMembers.length ? mappedMembers : null;
}

/** The turn restrictions by ascending id, with their members renumbered as in the graphs. */
export async function listRestrictions(
  database: Database,
  map: MapStorage,
  topology: Topology,
): Promise<OsmRelation[]> {
  const { rows } = await sql<RestrictionRow>`
    SELECT relation_id AS id, tags, members, (
      SELECT json_agg(json_build_object('id', id, 'wayId', way_id, 'nodeIds', node_ids))
      FROM ${getMapTable(map, 'routing_sections')}
      WHERE way_id = ANY (ARRAY(
        SELECT (member -> 'ref')::bigint FROM jsonb_array_elements(members) AS member WHERE member ->> 'type' = 'way'
      ))
    ) AS sections
    FROM ${getMapTable(map, 'turn_restrictions')} ORDER BY relation_id
  `.execute(database);
  return rows.flatMap((row) => {
    const members = mapMembers(row, topology);
    return members ? { type: 'relation', id: row.id, tags: row.tags, members } : [];
  });
}
