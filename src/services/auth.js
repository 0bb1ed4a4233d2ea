import {
  beginSession,
  endSession,
  forgetMember,
} from '../store/useSessionStore';
import { keepAccount } from './account';
import { api, authorization } from './api';

export const requestCode = email => api.post('/auth/code', { email });

/** `prepareSignUp` runs first if the address has no profile yet. */
export const signIn = async ({ email, code }, prepareSignUp) => {
  const { token, user } = await api.post('/auth/verify', { email, code });
  // A session whose token could not be read was never signed out, and may be someone else's.
  await forgetMember();
  if (!user) {
    await prepareSignUp();
  }
  await keepAccount(user);
  await beginSession(token);
};

/** The phone forgets the session at once, whether or not the server can be told. */
export const signOut = () => {
  api
    .post('/auth/sign-out', {}, { headers: { Authorization: authorization() } })
    .catch(() => {});
  return endSession();
};
