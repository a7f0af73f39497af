import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useProfile } from '@/src/auth/useSession';
import { TabActionsContext } from '@/src/components/ui/screen-context';
import { useIsWide } from '@/src/hooks/useIsWide';
import { GarageScreen } from '../customer/GarageScreen';
import { MyJobsScreen } from '../customer/MyJobsScreen';
import { ServiceScreen } from '../customer/ServiceScreen';
import { ShortlistScreen } from '../customer/ShortlistScreen';
import { TireSearchScreen } from '../customer/TireSearchScreen';
import { LeadsScreen } from '../fitter/LeadsScreen';
import { MessagesScreen } from '../fitter/MessagesScreen';
import { TodayScreen } from '../fitter/TodayScreen';
import { DispatchScreen } from '../office/DispatchScreen';
import { ShopScreen } from '../office/ShopScreen';
import { TabActions } from './TabActions';
import { TabBar, type TabName } from './TabBar';

type TabParamList = Record<TabName, undefined>;
type TabsProps = StaticScreenProps<NavigatorScreenParams<TabParamList> | undefined>;

const Tab = createBottomTabNavigator<TabParamList>();

function TabNavigator({ children }: PropsWithChildren): ReactNode {
  const isWide = useIsWide();
  return (
    <TabActionsContext value={<TabActions />}>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      >
        {children}
      </Tab.Navigator>
    </TabActionsContext>
  );
}

export function CustomerTabs(_props: TabsProps): ReactNode {
  return (
    <TabNavigator>
      <Tab.Screen name="Tires" component={TireSearchScreen} />
      <Tab.Screen name="Service" component={ServiceScreen} />
      <Tab.Screen name="MyJobs" component={MyJobsScreen} />
      <Tab.Screen name="Garage" component={GarageScreen} />
      <Tab.Screen name="Shortlist" component={ShortlistScreen} />
    </TabNavigator>
  );
}

export function FitterTabs(_props: TabsProps): ReactNode {
  const isAdmin = useProfile().role === 'admin';
  return (
    <TabNavigator>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Leads" component={LeadsScreen} />
      <Tab.Screen name="Messages" component={MessagesScreen} />
      {isAdmin && <Tab.Screen name="Dispatch" component={DispatchScreen} />}
      {isAdmin && <Tab.Screen name="Shop" component={ShopScreen} />}
    </TabNavigator>
  );
}
