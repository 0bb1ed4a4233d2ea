import { SignUpScreen } from './screens/SignUpScreen';

export const signUpRoutes = [{ name: 'SignUp', component: SignUpScreen }];
