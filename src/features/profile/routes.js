import { EditProfileScreen } from './screens/EditProfileScreen';
import { PreferencesScreen } from './screens/PreferencesScreen';

export const profileRoutes = [
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'Preferences', component: PreferencesScreen },
];
