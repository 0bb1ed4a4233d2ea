import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();

const OWN_HEADERS = { headerShown: false };

/** Each route holds the props of a Stack.Screen. The first is where the stack starts. */
export const StackNavigator = ({ routes }) => (
  <Stack.Navigator screenOptions={OWN_HEADERS}>
    {routes.map(route => (
      <Stack.Screen key={route.name} {...route} />
    ))}
  </Stack.Navigator>
);
