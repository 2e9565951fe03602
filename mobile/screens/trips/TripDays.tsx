import type { Position } from '@saltbush/core/api/common';
import { formatCount, formatDistance, formatDuration } from '@saltbush/core/format/units';
import { selectDayLines, type TripDay } from '@saltbush/core/trips/days';
import { formatDayLabel } from '@saltbush/core/trips/format';
import type { TimestampedNote } from '@saltbush/core/trips/notes';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { TripThumbnail } from '../../components/trips/TripThumbnail';
import { Column, Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { usePlaceName } from '../../lib/trip-places/queries';

interface DayRowProps {
  day: TripDay<unknown, unknown>;
  /** The whole trip's. */
  lines: Position[][];
  /** False on a screen that must not open the device database. */
  usesDevice?: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

export function DayRow({ day, lines, usesDevice, trailing, onPress }: DayRowProps): ReactElement {
  const placeName = usePlaceName(day.end, { usesDevice });
  const dayLines = useMemo(() => selectDayLines(day, lines), [day, lines]);
  const hasDriven = day.lineIndexes.length > 0;
  const statisticsText = hasDriven
    ? `${formatDistance(day.distanceM)} · ${formatDuration(day.movingDurationS)} moving`
    : 'No travel';
  // A place away from any town is an offset: "Ended 42 km NE of Hawker".
  const ending =
    placeName && `${hasDriven ? 'Ended' : 'Stayed'}${/^\d/.test(placeName) ? '' : ' at'} ${placeName}`;
  const counts = Object.entries({ photo: day.photos, note: day.notes, waypoint: day.waypoints })
    .filter(([, items]) => items.length > 0)
    .map(([noun, items]) => formatCount(items.length, noun));
  return (
    <ListRow
      title={formatDayLabel(day)}
      subtitle={[statisticsText, ending].filter(Boolean).join('\n')}
      leading={<TripThumbnail lines={dayLines} kind="recording" emptyIcon={{ material: 'tent' }} />}
      trailing={trailing}
      minHeight={84}
      onPress={onPress}
    >
      {counts.length > 0 && (
        <Text variant="caption" color="textTertiary">
          {counts.join(' · ')}
        </Text>
      )}
    </ListRow>
  );
}

export function DayNotes({ notes }: { notes: readonly TimestampedNote[] }): ReactElement {
  return (
    <Column gap="sm">
      {notes.map(({ time, text }, index) => (
        <Row key={index} gap="md" align="baseline">
          <Text variant="smallStrong" color="accentText">
            {time}
          </Text>
          <Text selectable style={{ flex: 1 }}>
            {text}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
