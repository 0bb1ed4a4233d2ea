import { useEffect, useState } from 'react';
import { AppProviders } from './src/components/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import { startUp } from './src/services/startUp';

/** Its props are the outside world, described in src/services/device.js. They are read once. */
export const App = props => {
  const [world] = useState(props);
  const { Host: CardSheetHost } = world.cardSheet;

  useEffect(() => startUp(world), [world]);

  return (
    <AppProviders>
      <RootNavigator />
      {CardSheetHost && <CardSheetHost />}
    </AppProviders>
  );
};
