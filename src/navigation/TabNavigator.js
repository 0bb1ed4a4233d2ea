import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useChatSync } from '../features/chat/hooks/useChatSync';
import { MyGroupsScreen } from '../features/groups/screens/MyGroupsScreen';
import { ProfileScreen } from '../features/profile/screens/ProfileScreen';
import { SearchScreen } from '../features/search/screens/SearchScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export const TabNavigator = () => {
  useChatSync();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="MyGroups" component={MyGroupsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
};
