import { BlockedUsersScreen } from './screens/BlockedUsersScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { MemberCardScreen } from './screens/MemberCardScreen';

export const safetyRoutes = [
  { name: 'MemberCard', component: MemberCardScreen },
  { name: 'BlockedUsers', component: BlockedUsersScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
