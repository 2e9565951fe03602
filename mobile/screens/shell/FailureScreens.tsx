import { type ErrorBoundaryProps, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Column } from '../../components/ui/Layout';
import { StatePanel } from '../../components/ui/StatePanel';
import { useTheme } from '../../lib/theme/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Column fill style={{ backgroundColor: useTheme().colors.background }}>
      <StatePanel
        icon="construct-outline"
        tone="error"
        title="Saltbush hit a problem"
        message="Your trips and downloaded maps are still on this device."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Column>
  );
}

export function NotFoundScreen(): ReactElement {
  const router = useRouter();
  return (
    <StatePanel
      icon="trail-sign-outline"
      title="Page not found"
      message="This link doesn’t lead anywhere in Saltbush. Check that it was copied whole."
      action={{ label: 'Open the map', onPress: () => router.replace('/') }}
    />
  );
}
