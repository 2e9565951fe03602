import { listTripDays, selectDayLines, type TripDay } from '@saltbush/core/trips/days';
import type { TrackSummary } from '@saltbush/core/trips/track-summary';
import { useMemo, useState } from 'react';
import type { GalleryPhoto } from '../../lib/photos/gallery-photo';
import { useTripPhotos } from '../../lib/photos/use-photos';
import type { StoredLine } from '../../lib/trips/line-repository';
import type { StoredTrip } from '../../lib/trips/repository';
import type { TrackHighlight } from '../../lib/trips/track-overlay';
import type { TrackFilter } from '../../lib/trips/track-repository';
import { type TripTracks, useSegmentSummary } from '../../lib/trips/use-trips';
import type { SavedWaypoint } from '../../lib/waypoints/repository';
import { useWaypoints } from '../../lib/waypoints/use-waypoints';

export type StoredDay = TripDay<GalleryPhoto, SavedWaypoint>;

export interface TripSelection {
  days: StoredDay[];
  /** At most one of `day` and `line` is set. */
  day: StoredDay | undefined;
  line: StoredLine | undefined;
  summary: TrackSummary | undefined;
  highlight: TrackHighlight | null;
  /** An empty filter selects the whole trip. */
  selectPart: (filter: TrackFilter) => void;
}

/** The day or named line that Trip Detail shows instead of the whole trip. */
export function useTripSelection(
  { id, notes }: StoredTrip,
  { track, namedLines, recordedSegments }: TripTracks,
): TripSelection {
  const photos = useTripPhotos(id);
  const { data: waypoints } = useWaypoints(id);
  const [{ date, lineId }, selectPart] = useState<TrackFilter>({});
  const days = useMemo(
    () => listTripDays(track.days, { notes, photos, waypoints: waypoints ?? [] }),
    [track.days, notes, photos, waypoints],
  );
  const day = days.find((candidate) => candidate.date === date);
  const line = namedLines.find((candidate) => candidate.id === lineId);
  const { data: summary } = useSegmentSummary(line?.segments ?? (day ? recordedSegments : []), { date });
  const highlight = useMemo(() => {
    if (day)
      return {
        lines: summary?.lines.length ? summary.lines : selectDayLines(day, track.lines),
        isRecorded: true,
      };
    return line && summary ? { lines: summary.lines, isRecorded: line.isRecorded } : null;
  }, [day, line, summary, track.lines]);
  return { days, day, line, summary, highlight, selectPart };
}
