import { formatInteger } from '@saltbush/core/format/units';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountActions } from '../../components/account/AccountActions';
import { ProfileCard } from '../../components/account/ProfileCard';
import { SignInCard } from '../../components/account/SignInCard';
import { ThemePicker } from '../../components/settings/ThemePicker';
import { SyncStatusRow } from '../../components/sync/SyncStatusRow';
import { Badge } from '../../components/ui/Badge';
import { RowGroup } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useSession } from '../../lib/auth/use-session';
import { usePendingCount } from '../../lib/moderation/queries';
import { useBlockedAuthors } from '../../lib/submissions/blocked-authors';
import { TravelSettings } from './TravelSettings';

export function AccountScreen(): ReactElement {
  const router = useRouter();
  const { user } = useSession();
  const hasBlockedAuthors = useBlockedAuthors().authors.length > 0;
  const pendingCount = usePendingCount();
  return (
    <Screen title="Account" isTab>
      {user ? (
        <Column gap="md">
          <ProfileCard user={user} />
          <RowGroup>
            <SyncStatusRow />
            {user.role === 'moderator' && (
              <ListRow
                icon="shield-checkmark-outline"
                title="Moderation queue"
                trailing={
                  pendingCount ? (
                    <Badge tone="accent" label={`${formatInteger(pendingCount)} waiting`} />
                  ) : undefined
                }
                onPress={() => router.push('/moderation')}
              />
            )}
          </RowGroup>
        </Column>
      ) : (
        <SignInCard onSignIn={() => router.push('/sign-in')} />
      )}
      <Section title="Trip planning">
        <TravelSettings />
      </Section>
      <Section title="Library">
        <RowGroup>
          <ListRow icon="flag-outline" title="Waypoints" onPress={() => router.push('/waypoints')} />
          {user && (
            <ListRow
              icon="star-outline"
              title="My contributions"
              onPress={() => router.push('/contributions')}
            />
          )}
          <ListRow
            icon="map-outline"
            title="Map subscriptions"
            onPress={() => router.push('/subscriptions')}
          />
          {hasBlockedAuthors && (
            <ListRow icon="ban-outline" title="Blocked travellers" onPress={() => router.push('/blocked')} />
          )}
        </RowGroup>
      </Section>
      <Section title="Theme">
        <ThemePicker />
      </Section>
      <RowGroup>
        <ListRow
          icon="information-circle-outline"
          title="About"
          subtitle="Device check, privacy and data credits"
          onPress={() => router.push('/about')}
        />
      </RowGroup>
      <AccountActions />
    </Screen>
  );
}
