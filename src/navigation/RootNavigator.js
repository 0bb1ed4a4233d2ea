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
import { useSessionStore } from '../store/useSessionStore';
import { MainNavigator } from './MainNavigator';
import { StackNavigator } from './StackNavigator';

const SIGNED_OUT_ROUTES = [...onboardingRoutes, ...authRoutes, ...legalRoutes];
const SIGN_UP_ROUTES = [...signUpRoutes, ...legalRoutes];

const SessionNavigator = () => {
  const account = useQuery(accountQuery);
  const hasNothingSaved = account.data === undefined;
  useEffect(() => {
    if (hasNothingSaved) {
      prefetchSearch();
    }
  }, [hasNothingSaved]);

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
