import { DEFAULT_DISPLAY_NAME, type User } from '@saltbush/core/api/account';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../lib/profile/use-profile';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII } from '../../lib/theme/tokens';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ProfileDialog } from './ProfileDialog';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const styles = useStyles();
  const { profile } = useProfile();
  const [isEditing, setIsEditing] = useState(false);
  const { vehicle, homeTown } = profile;
  const displayName = profile.displayName ?? DEFAULT_DISPLAY_NAME;
  const [initial] = displayName.toUpperCase();
  const isModerator = user.role === 'moderator';
  return (
    <Card padding="lg" gap="md">
      <Row gap="lg">
        <View style={styles.avatar} aria-hidden>
          <Text variant="display" color="onAccent">
            {initial}
          </Text>
        </View>
        <Column fill>
          <Text variant="title" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {user.email}
          </Text>
        </Column>
      </Row>
      {vehicle || homeTown || isModerator ? (
        <Row gap="sm" wrap>
          {isModerator && <Badge icon="shield-checkmark-outline" tone="accent" label="Moderator" />}
          {vehicle ? <Badge icon="car-outline" label={vehicle} /> : null}
          {homeTown ? <Badge icon="home-outline" label={homeTown} /> : null}
        </Row>
      ) : null}
      <Button label="Edit profile" icon="create-outline" onPress={() => setIsEditing(true)} />
      {isEditing && <ProfileDialog profile={profile} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));
