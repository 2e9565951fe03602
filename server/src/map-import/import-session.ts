import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

/** The one connection that holds an import's lock, search_path and temporary tables. */
export type ImportSession = pg.PoolClient;

/** The values of one row, in the table's column order. An object is stored as JSON. */
export type CopyRow = readonly (string | number | boolean | object | null | undefined)[];

function formatCsvField(value: CopyRow[number]): string {
  if (value === null || value === undefined) return '';
  return `"${(typeof value === 'object' ? JSON.stringify(value) : String(value)).replaceAll('"', '""')}"`;
}

export async function copyRows(session: ImportSession, tableName: string, rows: CopyRow[]): Promise<void> {
  if (rows.length === 0) return;
  const csv = rows.map((row) => `${row.map(formatCsvField).join(',')}\n`).join('');
  await pipeline([csv], session.query(copyFrom(`COPY ${tableName} FROM STDIN (FORMAT csv)`)));
}

/** `relativePath` is relative to this directory. */
export async function runSqlFile(session: ImportSession, relativePath: string): Promise<void> {
  await session.query(await readFile(new URL(relativePath, import.meta.url), 'utf8'));
}
