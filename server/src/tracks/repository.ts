import type { Bbox } from '@saltbush/core/api/common';
import type { Track, TrackObstruction, TrackProfile } from '@saltbush/core/api/tracks';
import { estimateSpeedKmh, type Road } from '@saltbush/core/roads/speeds';
import { measureProfileLengthM, MIN_OPEN_LENGTH_M } from '@saltbush/core/tracks/track-profile';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import { getMapTable, type MapStorage } from '../map-data/versions';
import { selectBbox, selectPolylines } from './geometry-sql';
import { composeTrackNotes, type TrackHazards } from './track-notes';

/** Excludes unnamed driveways and car parks, which outnumber every other road in a city. */
export const IS_LISTED_TRACK = sql`(track.name IS NOT NULL OR NOT track.is_urban)`;

/** An aggregate over a track's ways. */
export const TRACK_DIFFICULTY = sql`CASE
  WHEN bool_or(difficulty = 'hard') THEN 'hard'
  WHEN bool_or(difficulty = 'medium') THEN 'medium'
  WHEN count(difficulty) = count(*) THEN 'easy'
END`;

interface TrackRow extends Omit<Track, 'notes' | 'obstruction' | 'profile'>, Omit<TrackHazards, 'wayTags'> {
  wayRows: Road[];
  obstruction: TrackObstruction | null;
  profile: TrackProfile | null;
}

/** Uses the router's speeds, averaged over the ways that are not private. Undefined when nothing can be driven. */
function estimateDurationS({
  wayRows,
  obstruction,
  profile,
}: Pick<TrackRow, 'wayRows' | 'obstruction' | 'profile'>): number | undefined {
  const ways = wayRows.filter(({ access }) => access !== 'private');
  const totalM = ways.reduce((sum, { lengthM }) => sum + lengthM, 0);
  const totalS = ways.reduce((sum, way) => sum + (way.lengthM * 3.6) / estimateSpeedKmh(way), 0);
  const drivenM = profile ? measureProfileLengthM(profile) : totalM - (obstruction?.lengthM ?? 0);
  return drivenM >= MIN_OPEN_LENGTH_M ? Math.round((totalS * drivenM) / totalM) : undefined;
}

async function selectTracks(
  database: Database,
  map: MapStorage,
  condition: RawBuilder<unknown>,
): Promise<Track[]> {
  const roads = getMapTable(map, 'roads');
  const { rows } = await sql<TrackRow>`
    SELECT track.id, track.name, track.surface, round(track.length_m) AS length_m, track.town,
      ${selectBbox(sql`track.envelope`)} AS bbox, ${selectPolylines(sql`lines`)} AS polylines,
      is_surface_inferred, difficulty, surfaces, access_types, way_rows, node_tags, blocking_barrier_count, ford_count,
      way_seasons || node_seasons AS seasons, obstruction, profile
    FROM ${getMapTable(map, 'tracks')} AS track
    LEFT JOIN ${getMapTable(map, 'track_details')} AS details ON details.track_id = track.id, LATERAL (
      SELECT 2 * sum(length_m * is_surface_inferred::int) > sum(length_m) AS is_surface_inferred,
        ${TRACK_DIFFICULTY} AS difficulty,
        array_agg(DISTINCT surface) AS surfaces,
        array_agg(DISTINCT access) AS access_types,
        json_agg(json_build_object(
          'tags', tags, 'highway', highway, 'surface', surface, 'difficulty', difficulty, 'access', access,
          'isUrban', is_urban, 'lengthM', length_m
        ) ORDER BY way_id) AS way_rows,
        COALESCE(jsonb_agg(seasonal_access ORDER BY way_id) FILTER (WHERE seasonal_access IS NOT NULL), '[]') AS way_seasons,
        ST_Collect(geom ORDER BY way_id) AS lines
      FROM ${roads} WHERE track_id = track.id
    ) AS ways, LATERAL (
      SELECT count(*) FILTER (WHERE is_blocking) AS blocking_barrier_count,
        count(*) FILTER (WHERE kind = 'ford') AS ford_count,
        COALESCE(json_agg(tags ORDER BY node_id) FILTER (WHERE NOT is_blocking), '[]') AS node_tags,
        COALESCE(
          jsonb_agg(seasonal_access ORDER BY node_id) FILTER (WHERE seasonal_access IS NOT NULL AND NOT is_blocking), '[]'
        ) AS node_seasons
      FROM ${getMapTable(map, 'road_nodes')}
      WHERE node_id = ANY (ARRAY(SELECT unnest(node_ids) FROM ${roads} WHERE track_id = track.id))
    ) AS nodes
    WHERE ${condition}
    ORDER BY track.id
  `.execute(database);
  return rows.map(
    ({ wayRows, nodeTags, seasons, blockingBarrierCount, fordCount, obstruction, profile, ...track }) => ({
      ...track,
      notes: composeTrackNotes({
        wayTags: wayRows.map(({ tags }) => tags),
        nodeTags,
        seasons,
        blockingBarrierCount,
        fordCount,
      }),
      obstruction: obstruction ?? undefined,
      profile: profile ?? undefined,
      durationS: estimateDurationS({ wayRows, obstruction, profile }),
    }),
  );
}

export function createTrackNotFoundError(): HttpError {
  return new HttpError(404, 'track_not_found', 'This track is no longer on the map.');
}

export async function findTrack(database: Database, map: MapStorage, id: string): Promise<Track | null> {
  const [track] = await selectTracks(database, map, sql`track.id = ${selectCurrentTrackId(map, id)}`);
  return track ?? null;
}

/** A subquery for the track that now holds the way after which `trackId`, of any map version, was named. */
export function selectCurrentTrackId(map: MapStorage, trackId: string): RawBuilder<unknown> {
  const wayId = trackId.startsWith('w') ? trackId.slice(1) : null;
  return sql`(SELECT track_id FROM ${getMapTable(map, 'roads')} WHERE way_id = ${wayId})`;
}

/** The whole of every listed track that passes through `bbox`. */
export function listTracks(database: Database, map: MapStorage, bbox: Bbox): Promise<Track[]> {
  return selectTracks(
    database,
    map,
    sql`${IS_LISTED_TRACK} AND track.id IN (
      SELECT track_id FROM ${getMapTable(map, 'roads')} WHERE ST_Intersects(geom, ST_MakeEnvelope(${sql.join(bbox)}, 4326))
    )`,
  );
}
