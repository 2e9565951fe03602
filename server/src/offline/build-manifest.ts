import type { StorageContext } from '../context';
import type { MapVersion } from '../map-data/versions';

// SKELETON: the importer calls this once the tables of schema.sql are filled and indexed, before the version is current.
export async function buildChunkManifest(_context: StorageContext, _map: MapVersion): Promise<void> {}
