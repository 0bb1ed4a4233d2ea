import { chatRoutes } from '../features/chat/routes';
import { eventRoutes } from '../features/events/routes';
import { groupRoutes } from '../features/groups/routes';
import { legalRoutes } from '../features/legal/routes';
import { noticeRoutes } from '../features/notices/routes';
import { paymentRoutes } from '../features/payments/routes';
import { profileRoutes } from '../features/profile/routes';
import { ReportSheet } from '../features/safety/components/ReportSheet';
import { SanctionGate } from '../features/safety/components/SanctionGate';
import { safetyRoutes } from '../features/safety/routes';
import { searchRoutes } from '../features/search/routes';
import { useLiveConnection } from '../hooks/useLiveConnection';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

const ROUTES = [
  { name: 'Tabs', component: TabNavigator },
  ...searchRoutes,
  ...eventRoutes,
  ...groupRoutes,
  ...chatRoutes,
  ...paymentRoutes,
  ...safetyRoutes,
  ...noticeRoutes,
  ...profileRoutes,
  ...legalRoutes,
];

export const MainNavigator = () => {
  useLiveConnection();
  return (
    <SanctionGate>
      <StackNavigator routes={ROUTES} />
      <ReportSheet />
    </SanctionGate>
  );
};
