import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useChatSync } from '../features/chat/hooks/useChatSync';
import { MyGroupsScreen } from '../features/groups/screens/MyGroupsScreen';
import { ProfileScreen } from '../features/profile/screens/ProfileScreen';
import { SearchScreen } from '../features/search/screens/SearchScreen';
import { useLinkStore } from '../store/useLinkStore';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export const TabNavigator = ({ navigation }) => {
  useChatSync();
  const destination = useLinkStore(link => link.destination);

  useEffect(() => {
    if (destination) {
      useLinkStore.setState({ destination: null });
      navigation.navigate(destination.name, destination.params);
    }
  }, [destination, navigation]);

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="MyGroups" component={MyGroupsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
};
