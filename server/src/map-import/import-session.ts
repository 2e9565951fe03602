import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

/** The one connection that holds an import's lock, search_path and temporary tables. */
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
