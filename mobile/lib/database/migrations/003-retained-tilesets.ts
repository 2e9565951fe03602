export const RETAINED_TILESETS_MIGRATION = `
  ALTER TABLE offlineRegions ADD COLUMN retainedTilesetIdsJson TEXT NOT NULL DEFAULT '[]';`;
