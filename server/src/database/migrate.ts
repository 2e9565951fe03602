import { readdir } from 'node:fs/promises';
import { type Migration, Migrator } from 'kysely';
import type { Database } from './connection';

const MIGRATIONS_URL = new URL('migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_URL)) {
    migrations[fileName.replace(/\.ts$/, '')] = await import(new URL(fileName, MIGRATIONS_URL).href);
  }
  return migrations;
}

/** Applies pending migrations in one transaction, under a lock that serialises concurrent processes. */
export async function applyMigrations(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
