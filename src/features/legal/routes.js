import { ContactScreen } from './screens/ContactScreen';
import { DocumentScreen } from './screens/DocumentScreen';
import { RulesScreen } from './screens/RulesScreen';

export const legalRoutes = [
  { name: 'Rules', component: RulesScreen },
  { name: 'Contact', component: ContactScreen },
  { name: 'Terms', component: DocumentScreen },
  { name: 'Privacy', component: DocumentScreen },
  { name: 'CommerceNotice', component: DocumentScreen },
];
