import { Refusal } from '@genchi/domain/errors';
import { SECOND } from '@genchi/domain/time';
import axios from 'axios';
import { useLanguageStore } from '../store/useLanguageStore.js';
import { forgetSession, useSessionStore } from '../store/useSessionStore.js';

/** Calls resolve to the reply's body, and reject with a Refusal. */
export const api = axios.create({ timeout: 15 * SECOND });

let clockOffset = 0;

/** The server's time, whatever this computer's clock says. */
export const serverNow = () => new Date(Date.now() + clockOffset);

api.interceptors.request.use(config => {
  const { token } = useSessionStore.getState();
  config.headers.set('Accept-Language', useLanguageStore.getState().language);
  if (token) {
    config.headers.setAuthorization(`Bearer ${token}`);
  }
  return config;
});

api.interceptors.response.use(
  ({ data, headers }) => {
    clockOffset = Date.parse(headers.date) - Date.now() || 0;
    return data;
  },
  ({ response }) => {
    const { code, ...details } = response?.data?.error ?? { code: 'no_reply' };
    if (code === 'unauthorized') {
      forgetSession();
    }
    throw new Refusal(code, details);
  },
);
