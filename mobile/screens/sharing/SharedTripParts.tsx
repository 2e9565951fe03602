import type { Position } from '@saltbush/core/api/common';
import type { SharedTrip } from '@saltbush/core/api/sharing';
import { formatDistance } from '@saltbush/core/format/units';
import { toPosition } from '@saltbush/core/geo/distance';
import { decodeTracks } from '@saltbush/core/sharing/shared-trip';
import { listTripDays, selectDayLines } from '@saltbush/core/trips/days';
import { type ReactElement, useMemo } from 'react';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { PagedRows } from '../../components/routing/PagedRows';
import { SharedWaypointList } from '../../components/sharing/SharedWaypointList';
import { TripThumbnail } from '../../components/trips/TripThumbnail';
import { Icon } from '../../components/ui/Icon';
import { Column } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import type { TrackHighlight } from '../../lib/trips/track-overlay';
import { DayNotes, DayRow } from '../trips/TripDays';

/** `key` is a day's date or a line's id. */
export type SelectedPart = TrackHighlight & { key: string };

interface Props {
  trip: SharedTrip;
  recordedLines: Position[][];
  openKey: string | undefined;
  /** Null shows the whole trip. */
  onSelect: (part: SelectedPart | null) => void;
  onFocus: (positions: Position[]) => void;
}

/** The trip's days and lines to follow. Choosing one opens its row and shows it on the map. */
export function SharedTripParts({ trip, recordedLines, openKey, onSelect, onFocus }: Props): ReactElement {
  const days = useMemo(() => listTripDays(trip.days, trip), [trip]);
  const togglePart = (key: string, highlight: TrackHighlight): void =>
    onSelect(key === openKey ? null : { ...highlight, key });
  const renderChevron = (key: string): ReactElement => (
    <Icon
      name={key === openKey ? 'chevron-up' : 'chevron-down'}
      size={18}
      color={key === openKey ? 'accentText' : 'textTertiary'}
    />
  );

  function renderDay(day: (typeof days)[number]): ReactElement {
    const { date, photos, notes, waypoints } = day;
    return (
      <Column key={date}>
        <DayRow
          day={day}
          lines={recordedLines}
          usesDevice={false}
          trailing={renderChevron(date)}
          onPress={() => togglePart(date, { lines: selectDayLines(day, recordedLines), isRecorded: true })}
        />
        {date === openKey && photos.length + notes.length + waypoints.length > 0 && (
          <Column gap="md" padding="lg" style={{ paddingTop: 0 }}>
            {photos.length > 0 && <PhotoStrip photos={photos} />}
            {notes.length > 0 && <DayNotes notes={notes} />}
            {waypoints.length > 0 && (
              <SharedWaypointList
                waypoints={waypoints}
                onPress={(waypoint) => onFocus([toPosition(waypoint)])}
              />
            )}
          </Column>
        )}
      </Column>
    );
  }

  function renderLine(line: SharedTrip['lines'][number]): ReactElement {
    const lines = decodeTracks(line);
    return (
      <ListRow
        key={line.id}
        title={line.name}
        subtitle={formatDistance(line.distanceM)}
        leading={<TripThumbnail lines={lines} kind="line" />}
        trailing={renderChevron(line.id)}
        onPress={() => togglePart(line.id, { lines, isRecorded: false })}
      >
        {line.id === openKey && line.note ? <Text variant="small">{line.note}</Text> : null}
      </ListRow>
    );
  }

  return (
    <>
      {days.length > 1 && (
        <Section title="Day by day">
          <PagedRows items={days} itemsLabel="days" renderRow={renderDay} />
        </Section>
      )}
      {trip.lines.length > 0 && (
        <Section title="Lines to follow">
          <PagedRows items={trip.lines} itemsLabel="lines" renderRow={renderLine} />
        </Section>
      )}
    </>
  );
}
