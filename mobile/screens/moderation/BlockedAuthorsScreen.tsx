import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { StatePanel } from '../../components/ui/StatePanel';
import { useBlockedAuthors } from '../../lib/submissions/blocked-authors';

export function BlockedAuthorsScreen(): ReactElement {
  const { authors, unblockAuthor } = useBlockedAuthors();
  return (
    <Screen title="Blocked travellers">
      {authors.length === 0 ? (
        <StatePanel
          icon="ban-outline"
          title="Nobody is blocked"
          message="To hide someone’s reviews and photos, tap the flag on one of them."
        />
      ) : (
        <RowGroup>
          {authors.map(({ id, name }) => (
            <ListRow
              key={id}
              icon="person-outline"
              tone="neutral"
              title={name}
              subtitle="Reviews and photos hidden"
              accessory={
                <Button
                  variant="text"
                  label="Unblock"
                  accessibilityLabel={`Unblock ${name}`}
                  onPress={() => unblockAuthor(id)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
