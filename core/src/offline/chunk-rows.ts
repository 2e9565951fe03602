import type { PoiDetails } from '../api/pois';
import type { SearchRow } from '../api/search';
import type { Track } from '../api/tracks';

/** The records of a base chunk. None has a field that can change without a map import. */
export interface ChunkRows {
  searchRows: SearchRow[];
  pois: PoiDetails[];
  tracks: Track[];
}
