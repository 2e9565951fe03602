import type { LatLon } from '@saltbush/core/api/common';
import { formatLocationText, formatOffset } from '@saltbush/core/format/coordinates';
import { formatAge, formatZonedDateTime } from '@saltbush/core/format/dates';
import { formatDistance, formatInteger, toDistanceQuantity } from '@saltbush/core/format/units';
import { measureDistanceM } from '@saltbush/core/geo/distance';
import type { LocationFix } from '@saltbush/core/recording/fix';
import { formatNameWithState } from '@saltbush/core/search/result-labels';
import { getTrackTitle } from '@saltbush/core/tracks/track-labels';
import { type ReactElement, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { StaleFixNotice } from '../../components/location/StaleFixNotice';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { StatTile } from '../../components/ui/StatTile';
import { Text } from '../../components/ui/Text';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { useTextActions } from '../../lib/runtime/use-text-actions';
import { NO_SIGNAL_MESSAGE } from '../../lib/location/location-tracker';
import { useClock } from '../../lib/runtime/use-clock';
import { useNearestTown } from '../../lib/search/use-nearest-town';
import { MAX_FONT_SCALES, SPACING } from '../../lib/theme/tokens';
import { useNearestTrack } from '../../lib/tracks/use-nearest-track';
import { useThreeWords } from '../../lib/words/use-three-words';
import { CoordinatesCard, WordsCard } from './LocationCards';

/** Values that change every second cannot be read aloud. */
const REFRESH_INTERVAL_MS = 5_000;
const TOWN_CENTER_RADIUS_M = 200;
const DRIFT_M = 10;

/** Ignores GPS drift, which would give a parked vehicle a new three-word address with every fix. */
function useThrottledPosition({ lat, lon }: LatLon): LatLon {
  const [point, setPoint] = useState({ lat, lon });
  if (measureDistanceM(point, { lat, lon }) > DRIFT_M) setPoint({ lat, lon });
  return point;
}

export function LocationReport({
  fix: latestFix,
  hasNoSignal,
}: {
  fix: LocationFix;
  hasNoSignal: boolean;
}): ReactElement {
  const [fix] = useDebounce(latestFix, REFRESH_INTERVAL_MS, { leading: true, maxWait: REFRESH_INTERVAL_MS });
  const point = useThrottledPosition(fix);
  const nowMs = useClock(REFRESH_INTERVAL_MS);
  const { isOnline } = useConnectivity();
  const { copyText, shareText } = useTextActions();
  const words = useThreeWords(point);
  const track = useNearestTrack(point);
  const town = useNearestTown(point);

  const townOffset =
    town && (measureDistanceM(town, point) < TOWN_CENTER_RADIUS_M ? 'In' : `${formatOffset(town, point)} of`);
  const townText = town && `${townOffset} ${formatNameWithState(town)}`;
  const accuracy = toDistanceQuantity(fix.accuracyM);
  const locationText = [
    formatLocationText(
      `My location, ${formatZonedDateTime(fix.t)}, ±${formatDistance(fix.accuracyM)}`,
      point,
      words.threeWords,
    ),
    track?.name && `On ${track.name}`,
    townText,
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <Screen
      title="My Location"
      actions={
        <Text
          variant="small"
          color={hasNoSignal ? 'warning' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          style={{ paddingRight: SPACING.sm }}
        >{`GPS fix ${formatAge(fix.t, nowMs)}`}</Text>
      }
      footer={
        <Row gap="sm">
          <Button label="Copy" icon="copy-outline" fill onPress={() => copyText(locationText, 'Location')} />
          <Button
            label="Share"
            icon="share-outline"
            variant="filled"
            fill
            onPress={() => shareText(locationText, 'Location')}
          />
        </Row>
      }
    >
      <Column gap="md">
        {!hasNoSignal && <StaleFixNotice />}
        {hasNoSignal && <Notice tone="warning" title="Last known position" message={NO_SIGNAL_MESSAGE} />}
        {!isOnline && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            message="Saltbush cannot call for help. In an emergency, use a beacon or satellite phone."
          />
        )}
        <CoordinatesCard point={point} />
        <WordsCard {...words} isOnline={isOnline} />
        {(track || townText) && (
          <RowGroup>
            {track && (
              <ListRow
                icon={{ material: 'road-variant' }}
                title={getTrackTitle(track)}
                subtitle="The road or track you are on"
              />
            )}
            {townText && (
              <ListRow
                icon={{ material: 'home-group' }}
                title={townText}
                subtitle="Nearest town, in a straight line"
              />
            )}
          </RowGroup>
        )}
        <Row gap="md">
          <StatTile label="Accuracy" value={`±${accuracy.value}`} unit={accuracy.unit} />
          <StatTile
            label="Above sea level"
            {...(fix.altM === null ? { value: '–' } : { value: formatInteger(fix.altM), unit: 'm' })}
          />
        </Row>
      </Column>
    </Screen>
  );
}
