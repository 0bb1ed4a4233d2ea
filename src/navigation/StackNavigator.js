import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Layer } from '../components/common';

const Stack = createNativeStackNavigator();

const OWN_HEADERS = { headerShown: false };

/** The app's root stack. Each route holds the props of a Stack.Screen, and the first is where it starts. */
export const StackNavigator = ({ routes }) => {
  const navigation = useNavigation();
  const [{ name: start }] = routes;

  // A stack inherits the open screens that it shares with the one it replaces, and they would have no way back.
  useEffect(() => {
    if (navigation.getRootState().routes[0].name !== start) {
      navigation.resetRoot({ routes: [{ name: start }] });
    }
  }, [navigation, start]);

  return (
    <Layer style={styles.fill}>
      <Stack.Navigator screenOptions={OWN_HEADERS}>
        {routes.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </Layer>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
