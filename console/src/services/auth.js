import { forgetSession, useSessionStore } from '../store/useSessionStore.js';
import { api } from './api.js';

export const requestCode = email => api.post('/auth/code', { email });

/** Keeps the session only if it is an operator's. */
export const signIn = async ({ email, code }) => {
  const { token } = await api.post('/auth/verify', { email, code });
  const withToken = { headers: { Authorization: `Bearer ${token}` } };
  try {
    const operator = await api.get('/operator/me', withToken);
    useSessionStore.setState({ token, operator });
  } catch (refusal) {
    await api.post('/auth/sign-out', {}, withToken);
    throw refusal;
  }
};

export const signOut = async () => {
  await api.post('/auth/sign-out', {});
  forgetSession();
};
