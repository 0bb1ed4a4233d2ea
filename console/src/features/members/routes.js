import { MemberPage } from './pages/MemberPage.jsx';
import { MembersPage } from './pages/MembersPage.jsx';

export const routes = [
  { path: 'members', Component: MembersPage },
  { path: 'members/:userId', Component: MemberPage },
];
