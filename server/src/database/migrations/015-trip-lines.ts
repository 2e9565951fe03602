import { summarizePoints } from '@saltbush/core/sharing/redact-tracks';
import { decodePoints } from '@saltbush/core/sync/point-codec';
import { type Kysely, sql } from 'kysely';

const BATCH_BLOCK_COUNT = 100;

interface BlockKey {
  id: string;
  seq: number;
}

/** A block's summary derives from its points, and now has a section for each day at each level of detail. */
async function rebuildSummaries(database: Kysely<unknown>): Promise<void> {
  let lastKey: BlockKey | undefined = { id: '00000000-0000-0000-0000-000000000000', seq: -1 };
  while (lastKey) {
    const { rows }: { rows: (BlockKey & { points: string })[] } = await sql<BlockKey & { points: string }>`
      SELECT segment_id AS id, first_seq AS seq, encoded_points AS points FROM track_blocks
      WHERE (segment_id, first_seq) > (${lastKey.id}, ${lastKey.seq})
      ORDER BY segment_id, first_seq LIMIT ${BATCH_BLOCK_COUNT}
    `.execute(database);
    for (const { id, seq, points } of rows) {
      const summary = JSON.stringify(summarizePoints(decodePoints(points)));
      await sql`UPDATE track_blocks SET summary = ${summary} WHERE segment_id = ${id} AND first_seq = ${seq}`.execute(
        database,
      );
    }
    lastKey = rows.at(-1);
  }
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE trip_lines (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
      name text NOT NULL,
      note text NOT NULL,
      segment_ids json NOT NULL,
      is_removed boolean NOT NULL,
      extra_fields json NOT NULL,
      size_bytes integer NOT NULL,
      updated_at timestamptz NOT NULL,
      deleted boolean NOT NULL,
      purge_at timestamptz,
      revision bigint NOT NULL
    );
    CREATE INDEX ON trip_lines (owner_id, revision);
    CREATE INDEX ON trip_lines (trip_id);
    CREATE INDEX ON trip_lines (purge_at) WHERE purge_at IS NOT NULL;
  `.execute(database);
  await rebuildSummaries(database);
}
