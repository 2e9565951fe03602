import type { LatLon } from '@saltbush/core/api/common';
import { formatDistance } from '@saltbush/core/format/units';
import { createStop } from '@saltbush/core/routing/plan';
import { snapToTrack } from '@saltbush/core/tracks/track-geometry';
import {
  describeObstruction,
  getTrackTitle,
  listAccessRestrictions,
} from '@saltbush/core/tracks/track-labels';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ConditionReportDialog } from '../../components/conditions/ConditionReportDialog';
import { ConditionSummary } from '../../components/conditions/ConditionSummary';
import { ReportHereDialog, ReportHereRow } from '../../components/conditions/ReportHereDialog';
import { AvoidTrackButton } from '../../components/routing/AvoidTrackButton';
import { DriveTrackButton } from '../../components/routing/DriveTrackButton';
import { TrackFacts } from '../../components/tracks/TrackFacts';
import { TrackProfileSections } from '../../components/tracks/TrackProfileSections';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { Sheet } from '../../components/ui/Sheet';
import { useSession } from '../../lib/auth/use-session';
import { getMainMapStore } from '../../lib/map/main-map-store';
import { useOpenPlanner } from '../../lib/routing/use-open-planner';
import { useRuntime } from '../../lib/runtime/context';
import { useTrack } from '../../lib/tracks/use-track';

export function TrackSheet({
  id,
  point,
  wholeLengthM,
  onClose,
}: {
  id: string;
  point: LatLon;
  /** The length of all the tracks that one search result joins, when this is one of several. */
  wholeLengthM?: number;
  onClose: () => void;
}): ReactElement {
  const router = useRouter();
  const { token } = useSession();
  const { setSelection } = getMainMapStore(useRuntime()).getState();
  const { routeTo } = useOpenPlanner();
  const [isReporting, setIsReporting] = useState(false);
  const [isReportingHazard, setIsReportingHazard] = useState(false);
  const query = useTrack(id);
  const track = query.data;
  const title = track ? getTrackTitle(track) : 'Track';
  const subtitleParts = [
    track?.town && `Near ${track.town}`,
    (track && describeObstruction(track)?.title) ?? listAccessRestrictions(track?.accessTypes ?? [])[0],
  ];
  return (
    <>
      <Sheet
        title={title}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        leading={<IconTile icon={{ material: 'road-variant' }} size={44} />}
        halfFraction={0.56}
        onClose={onClose}
        footer={
          <Row gap="sm">
            <Button
              fill
              label={token ? 'Report condition' : 'Sign in to report'}
              disabled={!track}
              onPress={() => (token ? setIsReporting(true) : router.push('/sign-in'))}
            />
            <Button
              fill
              variant="filled"
              icon="navigate-outline"
              label="Route here"
              onPress={() => routeTo(createStop('point', track ? snapToTrack(track, point) : point, title))}
            />
          </Row>
        }
      >
        <QueryContent query={query}>
          {(loadedTrack) => (
            <Column gap="md">
              {wholeLengthM !== undefined && (
                <Notice
                  message={`This is one part: ${formatDistance(loadedTrack.lengthM)} of ${formatDistance(wholeLengthM)}. Tap the line for another.`}
                />
              )}
              <ConditionSummary
                track={loadedTrack}
                onShow={({ id: conditionId, lat, lon }) =>
                  setSelection({ kind: 'condition', id: conditionId, point: { lat, lon } })
                }
              />
              <TrackFacts track={loadedTrack} />
              <DriveTrackButton track={loadedTrack} isPart={wholeLengthM !== undefined} />
              <RowGroup>
                <ReportHereRow onPress={() => setIsReportingHazard(true)} />
              </RowGroup>
              <AvoidTrackButton track={loadedTrack} />
              {loadedTrack.profile && (
                <TrackProfileSections
                  track={loadedTrack}
                  profile={loadedTrack.profile}
                  onSelectCamp={(poiId) => router.push(`/pois/${poiId}`)}
                />
              )}
            </Column>
          )}
        </QueryContent>
      </Sheet>
      {isReportingHazard && (
        <ReportHereDialog
          point={track ? snapToTrack(track, point) : point}
          onClose={() => setIsReportingHazard(false)}
        />
      )}
      {isReporting && track && (
        <ConditionReportDialog track={track} point={point} onClose={() => setIsReporting(false)} />
      )}
    </>
  );
}
