import type { Bbox } from '@saltbush/core/api/common';
import type { Track } from '@saltbush/core/api/tracks';
import { listCellsInBbox } from '@saltbush/core/offline/cells';
import { listChunkIds } from '@saltbush/core/offline/chunk-ids';
import type { SqlExecutor } from '../database/database';

interface TrackRow {
  trackJson: string;
}

function parseTrackRow({ trackJson }: TrackRow): Track {
  return JSON.parse(trackJson) as Track;
}

export async function installTrackRows(
  executor: SqlExecutor,
  chunkId: string,
  tracks: readonly Track[],
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO offlineTracks (chunkId, id, west, south, east, north, trackJson)
     SELECT ?, value ->> 'id', value ->> '$.bbox[0]', value ->> '$.bbox[1]', value ->> '$.bbox[2]',
       value ->> '$.bbox[3]', value
     FROM json_each(?)`,
    [chunkId, JSON.stringify(tracks)],
  );
}

export async function removeTrackRows(executor: SqlExecutor, chunkId: string): Promise<void> {
  await executor.runStatement('DELETE FROM offlineTracks WHERE chunkId = ?', [chunkId]);
}

export async function findOfflineTrack(executor: SqlExecutor, id: string): Promise<Track | null> {
  const row = await executor.selectRow<TrackRow>(
    'SELECT trackJson FROM offlineTracks WHERE id = ? ORDER BY rowid DESC LIMIT 1',
    [id],
  );
  return row && parseTrackRow(row);
}

export async function listOfflineTracks(executor: SqlExecutor, bbox: Bbox): Promise<Track[]> {
  const rows = await executor.selectRows<TrackRow>(
    `SELECT trackJson FROM offlineTracks
     WHERE chunkId IN (SELECT value FROM json_each(?)) AND east >= ? AND north >= ? AND west <= ? AND south <= ?`,
    [JSON.stringify(listChunkIds(['base'], listCellsInBbox(bbox))), ...bbox],
  );
  return rows.map(parseTrackRow);
}
