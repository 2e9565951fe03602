import { classifyRoad } from '@saltbush/core/roads/classify';
import { OperatorError } from '../operator-error';
import { NodeIndex } from '../osm/node-index';
import { type BlockDirectory, readOsmBlocks } from '../osm/reader';
import { BLOCK_ENTITY_COUNT, type OsmWay } from '../osm/types';
import { type CopyRow, copyRows, type ImportSession } from './import-session';
import {
  classifyRelation,
  classifyWay,
  createMemberWayRows,
  createNodeFeatureRows,
  createRelationRows,
  createRestrictionRows,
  createRoadRows,
  createWayFeatureRows,
  listMemberWayIds,
} from './staging-rows';

/**
 * The format has no end marker, so a file cut between two blocks is well formed. Such a cut leaves
 * no ways, which follow the nodes; a full last block; or no relations, which follow the ways.
 * An empty `directory` is filled for the later passes.
 */
export async function checkExtractComplete(pbfPath: string, directory?: BlockDirectory): Promise<void> {
  let hasWays = false;
  let isLastBlockFull = false;
  let hasFullBlock = false;
  let hasRelations = false;
  for await (const { wayCount, relationCount } of readOsmBlocks(pbfPath, [], directory)) {
    hasWays ||= wayCount > 0;
    hasRelations ||= relationCount > 0;
    isLastBlockFull = wayCount + relationCount === BLOCK_ENTITY_COUNT;
    hasFullBlock ||= isLastBlockFull;
  }
  const truncationCause =
    (!hasWays && 'way count is 0') ||
    (isLastBlockFull && `its last block is full, with ${BLOCK_ENTITY_COUNT} entities`) ||
    (hasFullBlock && !hasRelations && `it holds over ${BLOCK_ENTITY_COUNT} ways but no relations`);
  if (truncationCause) {
    throw new OperatorError(
      `${pbfPath} appears to be truncated: ${truncationCause}. Download it again, or pass --skip-truncation-check if it is complete.`,
    );
  }
}

/** Returns the ids of the ways that the staged relations are made of. */
async function stageRelations(
  session: ImportSession,
  pbfPath: string,
  directory: BlockDirectory,
): Promise<Set<number>> {
  const memberWayIds = new Set<number>();
  for await (const { relations } of readOsmBlocks(pbfPath, ['relation'], directory)) {
    const areaRelations = relations.filter((relation) => classifyRelation(relation).length > 0);
    for (const wayId of areaRelations.flatMap((relation) => listMemberWayIds(relation)))
      memberWayIds.add(wayId);
    await copyRows(session, 'staged_relations', areaRelations.flatMap(createRelationRows));
    await copyRows(session, 'staged_restrictions', relations.flatMap(createRestrictionRows));
  }
  return memberWayIds;
}

async function indexReferencedNodes(
  pbfPath: string,
  directory: BlockDirectory,
  memberWayIds: Set<number>,
): Promise<NodeIndex> {
  const idBatches: Float64Array[] = [];
  for await (const { ways } of readOsmBlocks(pbfPath, ['way'], directory)) {
    const nodeIds: number[] = [];
    for (const way of ways) {
      const isImported =
        memberWayIds.has(way.id) || classifyRoad(way.tags, false) || classifyWay(way).length > 0;
      if (isImported) for (const nodeId of way.nodeIds) nodeIds.push(nodeId);
    }
    idBatches.push(new Float64Array(nodeIds));
  }
  return new NodeIndex(idBatches);
}

/** Also stores the position of each node that `nodeIndex` lists. */
async function* streamNodeRows(
  pbfPath: string,
  directory: BlockDirectory,
  nodeIndex: NodeIndex,
): AsyncGenerator<CopyRow> {
  for await (const { nodeColumns, taggedNodes } of readOsmBlocks(pbfPath, ['node'], directory)) {
    nodeIndex.storeNodes(nodeColumns);
    yield* taggedNodes.flatMap(createNodeFeatureRows);
  }
}

/** Lazy, so that PostgreSQL parses the first rows while the rest are created. */
function* generateWayRows(
  ways: OsmWay[],
  nodeIndex: NodeIndex,
  createRows: typeof createRoadRows,
): Generator<CopyRow> {
  for (const way of ways) yield* createRows(way, nodeIndex);
}

/**
 * Fills the staging tables in four passes over the file, so that entities may come in any order and
 * memory holds the coordinates of imported ways only.
 */
export async function stageExtract(
  session: ImportSession,
  pbfPath: string,
  directory: BlockDirectory,
  reportProgress: (message: string) => void,
): Promise<void> {
  reportProgress('Reading relations');
  const memberWayIds = await stageRelations(session, pbfPath, directory);
  reportProgress('Indexing the nodes of ways');
  const nodeIndex = await indexReferencedNodes(pbfPath, directory, memberWayIds);

  reportProgress('Reading nodes');
  await copyRows(session, 'staged_features', streamNodeRows(pbfPath, directory, nodeIndex));

  reportProgress('Reading ways');
  for await (const { ways } of readOsmBlocks(pbfPath, ['way'], directory)) {
    const memberWays = ways.filter(({ id }) => memberWayIds.has(id));
    await copyRows(session, 'staged_roads', generateWayRows(ways, nodeIndex, createRoadRows));
    await copyRows(session, 'staged_features', generateWayRows(ways, nodeIndex, createWayFeatureRows));
    await copyRows(
      session,
      'staged_member_ways',
      generateWayRows(memberWays, nodeIndex, createMemberWayRows),
    );
  }
  await session.query('ANALYZE staged_roads (way_id, name, highway)');
}
