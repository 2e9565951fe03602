import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { MapStorage } from '../map-data/versions';

/** A connection of an import. After `configureSession`, unqualified names refer to that import's tables. */
export type ImportSession = pg.PoolClient;

/** The values of one row, in the table's column order. An object is stored as JSON. */
export type CopyRow = readonly (string | number | boolean | object | null | undefined)[];

const COPY_CHUNK_LENGTH = 65_536;

function formatCsvField(value: CopyRow[number]): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  return `"${(typeof value === 'object' ? JSON.stringify(value) : value).replaceAll('"', '""')}"`;
}

async function* streamCsv(rows: Iterable<CopyRow> | AsyncIterable<CopyRow>): AsyncGenerator<string> {
  let text = '';
  for await (const row of rows) {
    text += `${row.map(formatCsvField).join(',')}\n`;
    if (text.length < COPY_CHUNK_LENGTH) continue;
    yield text;
    text = '';
  }
  if (text) yield text;
}

/** PostgreSQL parses each chunk while `rows` produces the next. */
export async function copyRows(
  session: ImportSession,
  tableName: string,
  rows: Iterable<CopyRow> | AsyncIterable<CopyRow>,
): Promise<void> {
  if (Array.isArray(rows) && rows.length === 0) return;
  await pipeline(streamCsv(rows), session.query(copyFrom(`COPY ${tableName} FROM STDIN (FORMAT csv)`)));
}

/** `relativePath` is relative to this directory. */
export async function runSqlFile(session: ImportSession, relativePath: string): Promise<void> {
  await session.query(await readFile(new URL(relativePath, import.meta.url), 'utf8'));
}

/** Holds an import's intermediate tables and functions, which all of its sessions share. */
export function getStagingSchemaName(map: MapStorage): string {
  return `${map.schemaName}_staging`;
}

export async function configureSession(session: ImportSession, map: MapStorage): Promise<void> {
  // Parallel and synchronised scans vary the order of rows, which would vary the fingerprints of equal data.
  await session.query(`
    RESET search_path;
    SELECT set_config('search_path', '${getStagingSchemaName(map)}, ${map.schemaName}, ' || current_setting('search_path'), false);
    SET max_parallel_workers_per_gather = 0;
    SET synchronize_seqscans = off;
    SET work_mem = '128MB';
    SET maintenance_work_mem = '256MB';
    SET default_statistics_target = 25
  `);
}
