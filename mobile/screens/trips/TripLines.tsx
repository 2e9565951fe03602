import { formatDate } from '@saltbush/core/format/dates';
import { formatDistance, toDistanceQuantity } from '@saltbush/core/format/units';
import { toElevationQuantity } from '@saltbush/core/trips/format';
import { sumStatistics } from '@saltbush/core/trips/statistics';
import type { TrackSummary } from '@saltbush/core/trips/track-summary';
import { type ReactElement, useState } from 'react';
import { RouteCoverageCard } from '../../components/offline/RouteCoverage';
import { PagedRows } from '../../components/routing/PagedRows';
import { TripNameDialog } from '../../components/trips/TripNameDialog';
import { TripStatisticsTiles } from '../../components/trips/TripStatisticsTiles';
import { TripThumbnail } from '../../components/trips/TripThumbnail';
import { Card } from '../../components/ui/Card';
import { ElevationChart } from '../../components/ui/ElevationChart';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { StatTile } from '../../components/ui/StatTile';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { useRuntime } from '../../lib/runtime/context';
import type { StoredLine } from '../../lib/trips/line-repository';
import { useSegmentSummary, useUpdateLine } from '../../lib/trips/use-trips';
import { TitleBlock } from './TripHeading';

const MIN_LINE_COUNT_FOR_SEARCH = 12;

function LineRow({ line, onPress }: { line: StoredLine; onPress: () => void }): ReactElement {
  const { data: summary } = useSegmentSummary(line.segments, { usage: 'thumbnail' });
  const { distanceM, startTimeMs } = sumStatistics(line.segments.map((segment) => segment.statistics));
  return (
    <ListRow
      title={line.name}
      subtitle={[formatDistance(distanceM), startTimeMs && formatDate(startTimeMs)]
        .filter(Boolean)
        .join(' · ')}
      leading={<TripThumbnail lines={summary?.lines ?? []} kind={line.isRecorded ? 'recording' : 'line'} />}
      onPress={onPress}
    />
  );
}

interface SectionProps {
  title: string;
  /** The plural noun for `lines`. */
  itemsLabel: string;
  lines: StoredLine[];
  onSelect: (line: StoredLine) => void;
}

export function TripLinesSection({ title, itemsLabel, lines, onSelect }: SectionProps): ReactElement | null {
  const [searchText, setSearchText] = useState('');
  if (lines.length === 0) return null;
  const matchingLines = lines.filter((line) =>
    line.name.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  const searchLabel = `Search ${lines.length} ${itemsLabel}`;
  return (
    <Section title={title}>
      {(lines.length >= MIN_LINE_COUNT_FOR_SEARCH || searchText !== '') && (
        <TextField
          label={searchLabel}
          placeholder={searchLabel}
          isLabelHidden
          icon="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matchingLines.length > 0 ? (
        <PagedRows
          items={matchingLines}
          itemsLabel={itemsLabel}
          renderRow={(line) => <LineRow key={line.id} line={line} onPress={() => onSelect(line)} />}
        />
      ) : (
        <Text color="textSecondary">None has that name.</Text>
      )}
    </Section>
  );
}

interface ViewProps {
  tripId: string;
  line: StoredLine;
  summary: TrackSummary | undefined;
}

export function TripLineView({ tripId, line, summary }: ViewProps): ReactElement {
  const { feedback } = useRuntime();
  const { mutate: updateLine, isPending } = useUpdateLine(tripId);
  const [isRenaming, setIsRenaming] = useState(false);
  const closeDialog = (): void => setIsRenaming(false);
  const statistics = sumStatistics(line.segments.map((segment) => segment.statistics));
  const noun = line.isRecorded ? 'track' : 'line';

  async function removeLine(): Promise<void> {
    const isConfirmed = await feedback.requestConfirmation({
      title: `Remove this ${noun}?`,
      message: `“${line.name}” will be removed from this trip on all your devices.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) updateLine({ line, isRemoved: true });
  }

  return (
    <>
      <TitleBlock overline={line.isRecorded ? 'Recorded track' : 'Line to follow'} title={line.name}>
        <IconButton
          icon="pencil"
          label={`Rename ${noun}`}
          variant="inset"
          onPress={() => setIsRenaming(true)}
        />
        <IconButton icon="trash-outline" label={`Remove ${noun}`} variant="inset" onPress={removeLine} />
      </TitleBlock>
      <Column gap="sm">
        {line.isRecorded ? (
          <TripStatisticsTiles statistics={statistics} />
        ) : (
          <Row gap="sm">
            <StatTile label="Length" {...toDistanceQuantity(statistics.distanceM)} />
            {statistics.ascentM !== null && (
              <StatTile label="Climb" {...toElevationQuantity(statistics.ascentM)} />
            )}
          </Row>
        )}
        <ElevationChart samples={summary?.elevationProfile ?? []} />
      </Column>
      {summary && <RouteCoverageCard name={line.name} lines={summary.lines} />}
      {line.note ? (
        <Section title="Notes">
          <Card padding="lg">
            <Text selectable>{line.note}</Text>
          </Card>
        </Section>
      ) : null}
      {isRenaming && (
        <TripNameDialog
          title={`Rename ${noun}`}
          label="Name"
          submitLabel="Save"
          defaultName={line.name}
          isSubmitting={isPending}
          onSubmit={(name) => updateLine({ line, name }, { onSuccess: closeDialog })}
          onUnchanged={closeDialog}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
