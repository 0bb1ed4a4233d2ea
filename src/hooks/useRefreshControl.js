import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useOnline } from './useOnline';
import { useTheme } from './useTheme';

/** Pull to refresh. It spins only for the member's own pull, never for a background fetch. */
export const useRefreshControl = onRefresh => {
  const { colors } = useTheme();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);

  const refresh = async () => {
    setPulled(true);
    await onRefresh();
    setPulled(false);
  };

  return (
    onRefresh && (
      <RefreshControl
        refreshing={pulled && online}
        onRefresh={refresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
};
