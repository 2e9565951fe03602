import type { MapMetadata } from '@saltbush/core/api/map-data';
import type { Generated, JSONColumnType } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    mapVersions: { id: string; isCurrent: Generated<boolean>; metadata: JSONColumnType<MapMetadata> };
  }
}
