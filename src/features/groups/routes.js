import { ConfirmFeeScreen } from './screens/ConfirmFeeScreen';
import { GroupDetailScreen } from './screens/GroupDetailScreen';
import { StartGroupScreen } from './screens/StartGroupScreen';

export const groupRoutes = [
  {
    name: 'GroupDetail',
    component: GroupDetailScreen,
    getId: ({ params }) => params.groupId,
  },
  {
    name: 'ConfirmFee',
    component: ConfirmFeeScreen,
    options: { gestureEnabled: false },
  },
  { name: 'StartGroup', component: StartGroupScreen },
];
