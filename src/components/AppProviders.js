import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { THEMES } from '../constants/theme';
import { ThemeContext } from '../hooks/useTheme';
import { queryClient } from '../services/queryClient';
import { DialogHost } from './common/DialogHost';
import { ErrorBoundary } from './common/ErrorBoundary';
import { renderPaperIcon } from './common/Icon';
import { ToastHost } from './common/ToastHost';

const PAPER_SETTINGS = { icon: renderPaperIcon };
const KEEP_PAGE_TITLE = { enabled: false };

// A saved reply may be what broke the screen. With no signal, though, it is all that the member has.
const dropSavedReplies = () => onlineManager.isOnline() && queryClient.clear();

export const AppProviders = ({ children }) => {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <ThemeContext value={theme}>
            <PaperProvider theme={theme.paper} settings={PAPER_SETTINGS}>
              <StatusBar
                barStyle={theme.dark ? 'light-content' : 'dark-content'}
              />
              <ErrorBoundary onRestart={dropSavedReplies}>
                <NavigationContainer
                  theme={theme.navigation}
                  documentTitle={KEEP_PAGE_TITLE}
                >
                  <BottomSheetModalProvider>
                    {children}
                  </BottomSheetModalProvider>
                </NavigationContainer>
              </ErrorBoundary>
              <DialogHost />
              <ToastHost />
            </PaperProvider>
          </ThemeContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
