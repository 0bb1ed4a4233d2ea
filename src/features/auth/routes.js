import { CodeScreen } from './screens/CodeScreen';
import { EmailScreen } from './screens/EmailScreen';

export const authRoutes = [
  { name: 'Email', component: EmailScreen },
  { name: 'Code', component: CodeScreen },
];
