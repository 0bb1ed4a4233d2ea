import { MeetupScreen } from '../meetup/screens/MeetupScreen';
import { GroupChatScreen } from './screens/GroupChatScreen';

export const chatRoutes = [
  { name: 'Chat', component: GroupChatScreen },
  { name: 'Meetup', component: MeetupScreen },
];
