import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { DeletedAccountPrompt } from '../../components/account/SessionNotice';
import { TabBar, type TabDefinition } from '../../components/ui/TabBar';
import { useSession } from '../../lib/auth/use-session';
import { useTheme } from '../../lib/theme/theme';

const RAIL_BREAKPOINT = 1024;

const TABS: TabDefinition[] = [
  { name: 'index', label: 'Map', icon: 'map-outline' },
  { name: 'plan', label: 'Plan', icon: 'trail-sign-outline' },
  { name: 'trips', label: 'Trips', icon: 'albums-outline' },
  { name: 'offline', label: 'Offline', icon: 'cloud-download-outline' },
  { name: 'account', label: 'Account', icon: 'person-outline' },
];

/** In the browser an inactive tab stays behind the active one, where the keyboard could still reach its controls. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: isHidden ? 'none' : 'flex' }}>{children}</View>;
}

export function TabsLayout(): ReactElement {
  const { hasExpired } = useSession();
  const isRail = useWindowDimensions().width >= RAIL_BREAKPOINT;
  const tabs = TABS.map((tab) =>
    tab.name === 'account' && hasExpired ? { ...tab, alertText: 'session ended' } : tab,
  );
  return (
    <>
      <Tabs
        screenOptions={{
          headerShown: false,
          title: 'Saltbush',
          tabBarPosition: isRail ? 'left' : 'bottom',
          sceneStyle: { backgroundColor: useTheme().colors.background },
        }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={({ state, navigation }) => (
          <TabBar
            tabs={tabs}
            isRail={isRail}
            activeName={state.routes[state.index]?.name}
            onSelect={(name) => navigation.navigate(name)}
          />
        )}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <DeletedAccountPrompt />
    </>
  );
}
