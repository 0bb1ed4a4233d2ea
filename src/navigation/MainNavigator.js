import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { chatRoutes } from '../features/chat/routes';
import { eventRoutes } from '../features/events/routes';
import { groupRoutes } from '../features/groups/routes';
import { legalRoutes } from '../features/legal/routes';
import { useIncomingNotices } from '../features/notices/hooks/useNotices';
import { noticeRoutes } from '../features/notices/routes';
import { paymentRoutes } from '../features/payments/routes';
import { useLanguageSync } from '../features/profile/hooks/useLanguageSync';
import { profileRoutes } from '../features/profile/routes';
import { ReportSheet } from '../features/safety/components/ReportSheet';
import { safetyRoutes } from '../features/safety/routes';
import { discardDraft } from '../features/sign-up/store/useSignUpStore';
import { useLiveConnection } from '../hooks/useLiveConnection';
import { useLinkStore } from '../store/useLinkStore';
import { SanctionGate } from './SanctionGate';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

const ROUTES = [
  { name: 'Tabs', component: TabNavigator },
  ...eventRoutes,
  ...groupRoutes,
  ...chatRoutes,
  ...paymentRoutes,
  ...safetyRoutes,
  ...noticeRoutes,
  ...profileRoutes,
  ...legalRoutes,
];

// The link is followed from above the stack, whose own mounting would undo a move made from inside it.
const MainStack = () => {
  const navigation = useNavigation();
  const destination = useLinkStore(link => link.destination);

  useEffect(() => {
    if (destination) {
      useLinkStore.setState({ destination: null });
      navigation.navigate(destination.name, destination.params);
    }
  }, [destination, navigation]);

  return <StackNavigator routes={ROUTES} />;
};

export const MainNavigator = () => {
  useLiveConnection();
  useIncomingNotices();
  useLanguageSync();
  // Here, because a sign-up whose reply was lost also ends by arriving here.
  useEffect(() => {
    discardDraft();
  }, []);
  return (
    <SanctionGate>
      <MainStack />
      <ReportSheet />
    </SanctionGate>
  );
};
