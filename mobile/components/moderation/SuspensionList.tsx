import { formatDate } from '@saltbush/core/format/dates';
import type { ReactElement } from 'react';
import { useDeleteSuspension, useSuspensions } from '../../lib/moderation/queries';
import { NextPageButton } from '../submissions/NextPageButton';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function SuspensionList(): ReactElement | null {
  const query = useSuspensions();
  const { mutate: deleteSuspension, isPending } = useDeleteSuspension();
  if (!query.data?.length) return null;
  return (
    <Section title="Suspended travellers">
      <RowGroup>
        {query.data.map((suspension) => (
          <ListRow
            key={suspension.authorId}
            icon="ban-outline"
            tone="neutral"
            title={suspension.authorName}
            subtitle={`${formatDate(suspension.suspendedAt)} · ${suspension.reason}`}
            accessory={
              <Button
                variant="text"
                label="Reinstate"
                accessibilityLabel={`Reinstate ${suspension.authorName}`}
                disabled={isPending}
                onPress={() => deleteSuspension(suspension)}
              />
            }
          />
        ))}
      </RowGroup>
      <NextPageButton label="Show more travellers" query={query} />
    </Section>
  );
}
