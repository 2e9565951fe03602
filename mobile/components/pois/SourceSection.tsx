import type { Poi } from '@saltbush/core/api/pois';
import { formatDate } from '@saltbush/core/format/dates';
import { isAddedPoi, isUnapprovedPoi } from '@saltbush/core/pois/edits';
import { TOILET_MAP_CREDIT } from '@saltbush/core/pois/facility-labels';
import type { ReactElement } from 'react';
import { useSession } from '../../lib/auth/use-session';
import { useMapMetadata } from '../../lib/map-data/use-map-metadata';
import { useSetVerified } from '../../lib/pois/queries';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

/** The data sources of the POI. A moderator also sets or clears "Verified" here. */
export function SourceSection({ poi }: { poi: Poi }): ReactElement {
  const isModerator = useSession().user?.role === 'moderator';
  const { metadata } = useMapMetadata();
  const { mutate: setVerified, isPending, variables } = useSetVerified(poi.id);
  const sentences = [
    isAddedPoi(poi.id) && 'Added by a traveller.',
    metadata && `${metadata.attribution}, imported ${formatDate(metadata.importedAt)}.`,
    poi.hasToiletMapData &&
      `Includes data from the ${TOILET_MAP_CREDIT.title}, ${TOILET_MAP_CREDIT.licence}.`,
    poi.verified && 'Checked by a Saltbush moderator.',
    'Details change, so check ahead before you rely on fuel or water.',
  ];
  return (
    <Section title="Source">
      <Text variant="small" color="textSecondary">
        {sentences.filter(Boolean).join(' ')}
      </Text>
      {isModerator && !isUnapprovedPoi(poi) && (
        <Card>
          <SwitchRow
            title="Verified"
            subtitle="You have confirmed this place and its details."
            value={isPending ? variables : poi.verified}
            onValueChange={setVerified}
          />
        </Card>
      )}
    </Section>
  );
}
