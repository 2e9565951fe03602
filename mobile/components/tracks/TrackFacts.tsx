import type { Track } from '@saltbush/core/api/tracks';
import { SURFACE_LABELS } from '@saltbush/core/format/labels';
import { formatDuration, toDistanceQuantity } from '@saltbush/core/format/units';
import {
  describeObstruction,
  formatDifficulty,
  listAccessRestrictions,
  listSurfaceNotes,
} from '@saltbush/core/tracks/track-labels';
import type { ReactElement } from 'react';
import { RowGroup } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { StatTile } from '../ui/StatTile';

export function TrackFacts({ track }: { track: Track }): ReactElement {
  const restrictions = listAccessRestrictions(track.accessTypes);
  const obstruction = describeObstruction(track);
  return (
    <>
      <Column gap="sm">
        <Row gap="sm" align="stretch">
          <StatTile variant="heading" label="Surface" value={SURFACE_LABELS[track.surface]} />
          <StatTile variant="heading" label="Difficulty" value={formatDifficulty(track.difficulty)} />
        </Row>
        <Row gap="sm" align="stretch">
          <StatTile variant="heading" label="Length" {...toDistanceQuantity(track.lengthM)} />
          {track.durationS !== undefined && (
            <StatTile
              variant="heading"
              label={
                obstruction || track.accessTypes.includes('private') ? 'Drive time, open part' : 'Drive time'
              }
              value={formatDuration(Math.max(60, track.durationS))}
            />
          )}
        </Row>
      </Column>
      <RowGroup>
        {obstruction && (
          <ListRow
            title={obstruction.title}
            subtitle={obstruction.explanation}
            icon="lock-closed-outline"
            tone="warning"
          />
        )}
        {restrictions.map((title) => (
          <ListRow key={title} title={title} icon="key-outline" tone="warning" />
        ))}
        {track.notes.map((title) => (
          <ListRow key={title} title={title} icon="alert-circle-outline" tone="warning" />
        ))}
        {restrictions.length === 0 && !obstruction && (
          <ListRow title="Public access" icon="car-outline" tone="neutral" />
        )}
        {listSurfaceNotes(track).map((title) => (
          <ListRow key={title} title={title} icon="information-circle-outline" tone="neutral" />
        ))}
      </RowGroup>
    </>
  );
}
