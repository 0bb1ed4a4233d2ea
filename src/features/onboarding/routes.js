import { WelcomeScreen } from './screens/WelcomeScreen';

export const onboardingRoutes = [{ name: 'Welcome', component: WelcomeScreen }];
