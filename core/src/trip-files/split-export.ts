import { strToU8 } from 'fflate';
import { LIMITS } from '../api/limits';
import { fitRecordName } from '../trips/names';
import type { ExportedSegment, ExportedTrack, ExportedTrip, TripWriter } from './xml-writer';

/** Upper bounds in either format. */
const POINT_BYTES = 110;
const SEGMENT_BYTES = 100;
const PART_SUFFIX_BYTES = 100;

async function measureBytes(trip: ExportedTrip, writeTrip: TripWriter): Promise<number> {
  let sizeBytes = 0;
  for await (const chunk of writeTrip(trip)) sizeBytes += strToU8(chunk).length;
  return sizeBytes;
}

function sliceSegment({ readPages }: ExportedSegment, offset: number, pointCount: number): ExportedSegment {
  return {
    pointCount,
    readPages: (startIndex, endIndex) => readPages(offset + startIndex, offset + endIndex),
  };
}

/**
 * Divides `trip` into files of at most `maxBytes`. The first has the notes, waypoints and plan.
 * A divided segment repeats one point, so the parts' distances sum to the trip's.
 */
export async function splitExport(
  trip: ExportedTrip,
  writeTrip: TripWriter,
  maxBytes: number = LIMITS.tripFileBytes,
): Promise<ExportedTrip[]> {
  const emptyTracks = trip.tracks.map((track) => ({ ...track, segments: [] }));
  const overheadBytes = PART_SUFFIX_BYTES + (await measureBytes({ ...trip, tracks: emptyTracks }, writeTrip));
  const capacityBytes = Math.max(maxBytes - overheadBytes, maxBytes / 10);
  let part: ExportedTrip = { ...trip, tracks: [] };
  let freeBytes = capacityBytes;
  const parts = [part];
  for (const track of trip.tracks) {
    let partTrack: ExportedTrack | null = null;
    for (const segment of track.segments) {
      for (let offset = 0; ;) {
        const remainingCount = segment.pointCount - offset;
        const pointCount = Math.min(remainingCount, Math.floor((freeBytes - SEGMENT_BYTES) / POINT_BYTES));
        if (pointCount === remainingCount || pointCount > 1) {
          if (!partTrack) part.tracks.push((partTrack = { ...track, segments: [] }));
          partTrack.segments.push(sliceSegment(segment, offset, pointCount));
          freeBytes -= SEGMENT_BYTES + pointCount * POINT_BYTES;
          if (pointCount === remainingCount) break;
          offset += pointCount - 1;
        }
        parts.push((part = { name: trip.name, note: '', plan: null, waypoints: [], tracks: [] }));
        [partTrack, freeBytes] = [null, capacityBytes];
      }
    }
  }
  if (parts.length === 1) return parts;
  return parts.map(({ tracks, ...content }, index) => {
    const name = fitRecordName(trip.name, ` (part ${index + 1} of ${parts.length})`);
    return {
      ...content,
      name,
      tracks: tracks.map((track) => (track.name === trip.name ? { ...track, name } : track)),
    };
  });
}
