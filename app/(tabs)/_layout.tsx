import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';

import { getPermissions, type Permissions } from '../../src/components/navigation/permissions';
import { PillNavigation } from '../../src/components/navigation/PillNavigation';
import { TabBarHeightContext } from '../../src/components/ui/ScreenFrame';
import { useViewer } from '../../src/hooks/useAccount';
import { useIsWide } from '../../src/theme/useIsWide';

const INITIAL_TAB_BAR_HEIGHT = 84;

/** The permission that each tab needs. A forbidden tab falls back to the first permitted one. */
const GUARDED_TABS: Record<string, keyof Permissions> = {
  school: 'isAdmin',
  reports: 'isModerator',
  roster: 'isTeaching',
  home: 'isStudentInClass',
  inbox: 'isEnrolled',
  leaderboard: 'hasClass',
  shop: 'isEnrolled',
  profile: 'isStudentInClass',
  tips: 'isTeaching',
  homework: 'isTeaching',
  feed: 'isTeaching',
  insights: 'isTeaching',
  more: 'isTeaching',
};

/** The router re-renders a screen at each change of focus, so every tab's screen is memoized. */
export default function TabGroupLayout(): ReactNode {
  const permissions = getPermissions(useViewer());
  const isWide = useIsWide();
  const [tabBarHeight, setTabBarHeight] = useState(INITIAL_TAB_BAR_HEIGHT);

  return (
    <TabBarHeightContext value={isWide ? 0 : tabBarHeight}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: 'transparent' } }}
        tabBar={() => !isWide && <PillNavigation onHeightChange={setTabBarHeight} />}
      >
        {Object.entries(GUARDED_TABS).map(([name, permission]) => (
          <Tabs.Protected key={name} guard={permissions[permission]}>
            <Tabs.Screen name={name} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </TabBarHeightContext>
  );
}
