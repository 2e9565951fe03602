import type { PoiDetails } from '@saltbush/core/api/pois';
import { formatDate } from '@saltbush/core/format/dates';
import { isUnapprovedPoi, POI_FIELD_LABELS, POI_FIELDS } from '@saltbush/core/pois/edits';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useEditStatusRefresh, useOwnEdits } from '../../lib/pois/queries';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { OwnEditCard } from './OwnEditCard';

/** The confirmation date of each field, the traveller's own unapproved edits, and the action that adds one. */
export function CorrectionSection({ poi }: { poi: PoiDetails }): ReactElement {
  const router = useRouter();
  const ownEdits = useOwnEdits(poi.id);
  useEditStatusRefresh(ownEdits);
  const cards = ownEdits
    ?.filter((edit) => !('status' in edit) || edit.status !== 'approved')
    .map((edit) => <OwnEditCard key={edit.id} edit={edit} />);
  if (isUnapprovedPoi(poi)) return <>{cards}</>;
  const { confirmedOn = {} } = poi;
  const dates = [...new Set(Object.values(confirmedOn))].sort().reverse();
  return (
    <Section title="From travellers">
      <RowGroup>
        {dates.map((date) => (
          <ListRow
            key={date}
            icon="checkmark-done-outline"
            tone="success"
            title={`Confirmed ${formatDate(date)}`}
            subtitle={POI_FIELDS.filter((field) => confirmedOn[field] === date)
              .map((field) => POI_FIELD_LABELS[field])
              .join(' · ')}
          />
        ))}
        <ListRow
          icon="create-outline"
          title="Suggest a correction"
          subtitle="Name, position, cost, phone, or closed for good"
          onPress={() => router.push(`/pois/${poi.id}/correct`)}
        />
      </RowGroup>
      {cards}
    </Section>
  );
}
