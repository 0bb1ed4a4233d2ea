import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { QueryFallback, Screen } from '../components/common';
import { authRoutes } from '../features/auth/routes';
import { legalRoutes } from '../features/legal/routes';
import { onboardingRoutes } from '../features/onboarding/routes';
import { SplashScreen } from '../features/onboarding/screens/SplashScreen';
import { prefetchSearch } from '../features/search/searchQueries';
import { signUpRoutes } from '../features/sign-up/routes';
import { accountQuery } from '../services/account';
import { queryClient } from '../services/queryClient';
import { useLinkStore } from '../store/useLinkStore';
import { useSessionStore } from '../store/useSessionStore';
import { MainNavigator } from './MainNavigator';
import { StackNavigator } from './StackNavigator';

const SIGNED_OUT_ROUTES = [...onboardingRoutes, ...authRoutes, ...legalRoutes];
const SIGN_UP_ROUTES = [...signUpRoutes, ...legalRoutes];

/** No screen draws until the account is known, so what the first ones read is asked for alongside it. */
const usePrefetchFirstScreens = isAwaitingAccount => {
  const destination = useLinkStore(link => link.destination);

  useEffect(() => {
    if (isAwaitingAccount && destination) {
      queryClient.prefetchQuery(destination.query);
    }
  }, [isAwaitingAccount, destination]);

  useEffect(() => {
    if (isAwaitingAccount) {
      prefetchSearch();
    }
  }, [isAwaitingAccount]);
};

const SessionNavigator = () => {
  const account = useQuery(accountQuery);
  usePrefetchFirstScreens(account.data === undefined);

  if (account.data) {
    return <MainNavigator />;
  }
  if (account.data === null) {
    return <StackNavigator routes={SIGN_UP_ROUTES} />;
  }
  return account.isFetching ? (
    <SplashScreen />
  ) : (
    <Screen scroll>
      <QueryFallback query={account} />
    </Screen>
  );
};

export const RootNavigator = () => {
  const { restored, token } = useSessionStore();
  if (!restored) {
    return <SplashScreen />;
  }
  return token ? (
    <SessionNavigator key={token} />
  ) : (
    <StackNavigator routes={SIGNED_OUT_ROUTES} />
  );
};
