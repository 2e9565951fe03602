import type { Track, TrackEnd, TrackProfile } from '@saltbush/core/api/tracks';
import { POI_CATEGORY_LABELS } from '@saltbush/core/format/labels';
import { formatDistance } from '@saltbush/core/format/units';
import { describeTrackEnd } from '@saltbush/core/tracks/track-labels';
import { listElevationSamples, measureProfileLengthM } from '@saltbush/core/tracks/track-profile';
import { type ReactElement, useMemo, useState } from 'react';
import { Card, RowGroup } from '../ui/Card';
import { ElevationChart } from '../ui/ElevationChart';
import type { IconName } from '../ui/Icon';
import { CategoryIcon } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { SurfaceBar } from './SurfaceBar';

const COLLAPSED_CAMP_COUNT = 5;

const END_ICONS: Record<TrackEnd['kind'], IconName> = {
  road: { material: 'call-split' },
  locked_gate: 'lock-closed-outline',
  private_road: 'key-outline',
  dead_end: 'return-down-back-outline',
};

function DistanceMark({ distanceM }: { distanceM: number }): ReactElement {
  return (
    <Text variant="smallStrong" color="textSecondary">
      {distanceM === 0 ? '0 km' : formatDistance(distanceM)}
    </Text>
  );
}

interface Props {
  track: Track;
  profile: TrackProfile;
  onSelectCamp: (poiId: string) => void;
}

/** A track from one end to the other. The bar, the chart and the camps all count from the first end. */
export function TrackProfileSections({ track, profile, onSelectCamp }: Props): ReactElement {
  const [campLimit, setCampLimit] = useState(COLLAPSED_CAMP_COUNT);
  const samples = useMemo(() => listElevationSamples(profile), [profile]);
  const { ends, surfaceRuns, camps } = profile;
  return (
    <>
      <Section title="End to end">
        <RowGroup>
          {ends.map((end, index) => (
            <ListRow
              key={index}
              title={describeTrackEnd(end, track)}
              subtitle={end.locality}
              icon={END_ICONS[end.kind]}
              tone={end.kind === 'road' ? 'neutral' : 'warning'}
              trailing={<DistanceMark distanceM={index * measureProfileLengthM(profile)} />}
            />
          ))}
        </RowGroup>
        <Card padding="md">
          <SurfaceBar segments={surfaceRuns} />
        </Card>
        <ElevationChart samples={samples} />
      </Section>
      {camps.length > 0 && (
        <Section
          title="Camps along it"
          action={
            camps.length > campLimit
              ? { label: `Show all ${camps.length}`, onPress: () => setCampLimit(Infinity) }
              : undefined
          }
        >
          <RowGroup>
            {camps.slice(0, campLimit).map(({ id, name, category, distanceM }) => (
              <ListRow
                key={id}
                title={name ?? POI_CATEGORY_LABELS[category].singular}
                leading={<CategoryIcon category={category} />}
                trailing={<DistanceMark distanceM={distanceM} />}
                onPress={() => onSelectCamp(id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
