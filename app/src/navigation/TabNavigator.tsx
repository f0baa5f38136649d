import { isMarketRole } from '@naranhi/domain/accounts/roles';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useLocalNotifications } from '../hooks/useLocalNotifications';
import { useRole } from '../hooks/useSession';
import { BrowseScreen } from '../screens/browse/BrowseScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { ConsoleScreen } from '../screens/console/ConsoleScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProfessionalHomeScreen } from '../screens/home/ProfessionalHomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** Lies under every signed-in screen, so it also runs what lasts for a whole session. */
export function TabNavigator(): ReactElement {
  const role = useRole();
  useLiveUpdates();
  useLocalNotifications();

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {role && isMarketRole(role) ? (
        <>
          <Tab.Screen
            name="Home"
            component={role === 'consumer' ? HomeScreen : ProfessionalHomeScreen}
          />
          <Tab.Screen name="Browse" component={BrowseScreen} />
        </>
      ) : (
        <Tab.Screen name="Console" component={ConsoleScreen} />
      )}
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
