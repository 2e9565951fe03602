import { formatCount } from '@saltbush/core/format/units';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '../../components/ui/Notice';

export function HiddenRegionsNotice({ regionCount }: { regionCount: number }): ReactElement {
  const router = useRouter();
  return (
    <Notice
      icon="lock-closed-outline"
      title={`${formatCount(regionCount, 'map')} hidden`}
      message="A subscription has ended. Renew within 30 days to keep your downloads."
      action={{ label: 'Renew', onPress: () => router.push('/subscriptions') }}
    />
  );
}
