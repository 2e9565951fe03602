import { formatDayLabel } from '@saltbush/core/trips/format';
import type { TrackSummary } from '@saltbush/core/trips/track-summary';
import type { ReactElement } from 'react';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { TripStatisticsTiles } from '../../components/trips/TripStatisticsTiles';
import { Card } from '../../components/ui/Card';
import { ElevationChart } from '../../components/ui/ElevationChart';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { Section } from '../../components/ui/Section';
import { usePlaceName } from '../../lib/trip-places/queries';
import { DayNotes } from './TripDays';
import { TitleBlock } from './TripHeading';
import { TripWaypointsSection } from './TripSections';
import type { StoredDay } from './use-trip-selection';

interface Props {
  day: StoredDay;
  days: StoredDay[];
  summary: TrackSummary | undefined;
  isShared: boolean;
  onSelect: (day: StoredDay) => void;
}

export function TripDayView({ day, days, summary, isShared, onSelect }: Props): ReactElement {
  const placeName = usePlaceName(day.end);
  const [previousDay, nextDay] = [-1, 1].map((offset) => days[days.indexOf(day) + offset]);
  const hasDriven = day.lineIndexes.length > 0;
  return (
    <>
      <TitleBlock
        overline={formatDayLabel(day)}
        title={placeName ? `${hasDriven ? 'To ' : ''}${placeName}` : `Day ${day.ordinal}`}
      >
        <IconButton
          icon="chevron-back"
          label="Previous day"
          variant="inset"
          disabled={!previousDay}
          onPress={() => previousDay && onSelect(previousDay)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next day"
          variant="inset"
          disabled={!nextDay}
          onPress={() => nextDay && onSelect(nextDay)}
        />
      </TitleBlock>
      {hasDriven && summary && (
        <Column gap="sm">
          <TripStatisticsTiles statistics={summary.statistics} showsMovingTime />
          <ElevationChart samples={summary.elevationProfile} />
        </Column>
      )}
      {day.photos.length > 0 && (
        <Section title="Photos">
          <PhotoStrip photos={day.photos} isPrivate={!isShared} />
        </Section>
      )}
      {day.notes.length > 0 && (
        <Section title="Notes">
          <Card padding="lg">
            <DayNotes notes={day.notes} />
          </Card>
        </Section>
      )}
      {day.waypoints.length > 0 && <TripWaypointsSection waypoints={day.waypoints} />}
    </>
  );
}
