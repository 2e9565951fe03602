import type { Bbox } from '@saltbush/core/api/common';
import type { TrackSample } from '@saltbush/core/api/trips';
import { computeBbox } from '@saltbush/core/geo/bbox';
import { toPosition } from '@saltbush/core/geo/distance';
import { summarizePoints } from '@saltbush/core/sharing/redact-tracks';
import { decodePoints, encodePoints } from '@saltbush/core/sync/point-codec';
import type { Database } from '../database/connection';

/** A block holds `seq` from a multiple of this to the next multiple inclusive, so every step lies in one block. */
const BLOCK_STEP_COUNT = 2_000;

/** Rewrites only the segment's last block, so the cost does not depend on the segment's length. */
export async function appendPoints(
  transaction: Database,
  segmentId: string,
  newPoints: readonly TrackSample[],
): Promise<void> {
  const lastBlock = await transaction
    .deleteFrom('trackBlocks')
    .where('segmentId', '=', segmentId)
    .where('firstSeq', '=', (query) =>
      query
        .selectFrom('trackBlocks')
        .select(({ fn }) => fn.max('firstSeq').as('firstSeq'))
        .where('segmentId', '=', segmentId),
    )
    .returning(['firstSeq', 'encodedPoints'])
    .executeTakeFirst();
  const points = decodePoints(lastBlock?.encodedPoints ?? '').concat(newPoints);
  const blocks = Array.from({ length: Math.ceil(points.length / BLOCK_STEP_COUNT) }, (_value, index) => {
    const start = index * BLOCK_STEP_COUNT;
    const blockPoints = points.slice(start, start + BLOCK_STEP_COUNT + 1);
    return {
      segmentId,
      firstSeq: (lastBlock?.firstSeq ?? 0) + start,
      encodedPoints: encodePoints(blockPoints),
      bbox: computeBbox(blockPoints.map(toPosition)) as Bbox,
      summary: JSON.stringify(summarizePoints(blockPoints)),
    };
  });
  await transaction.insertInto('trackBlocks').values(blocks).execute();
}

/** Returns no points for a segment that `ownerId` does not own. */
export async function readPoints(
  database: Database,
  ownerId: string,
  { segmentId, firstSeq }: { segmentId: string; firstSeq: number },
  maxPointCount: number,
): Promise<TrackSample[]> {
  const blocks = await database
    .selectFrom('trackBlocks')
    .innerJoin('recordingSegments', 'recordingSegments.id', 'segmentId')
    .select('encodedPoints')
    .where('segmentId', '=', segmentId)
    .where('ownerId', '=', ownerId)
    .where('firstSeq', '>', firstSeq - BLOCK_STEP_COUNT)
    .where('firstSeq', '<', firstSeq + maxPointCount)
    .orderBy('firstSeq')
    .execute();
  const start = firstSeq % BLOCK_STEP_COUNT;
  return blocks
    .flatMap((block) => decodePoints(block.encodedPoints).slice(0, BLOCK_STEP_COUNT))
    .slice(start, start + maxPointCount);
}
