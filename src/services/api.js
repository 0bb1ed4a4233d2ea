import { Refusal } from '@genchi/domain/errors';
import { SECOND } from '@genchi/domain/time';
import { onlineManager } from '@tanstack/react-query';
import axios, { CanceledError } from 'axios';
import { i18n } from '../locales';
import { noteServerTime } from '../store/useClockStore';
import { endSession, useSessionStore } from '../store/useSessionStore';
import { showError } from '../store/useToastStore';
import { device } from './device';

export const REQUEST_TIMEOUT = 15 * SECOND;

/** Calls resolve with the reply's body, and reject with a Refusal. */
export const api = axios.create({ timeout: REQUEST_TIMEOUT });

export const authorization = () => {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
};

const dropIfSessionChanged = config => {
  if (config.headers.Authorization !== authorization()) {
    throw new CanceledError();
  }
};

api.interceptors.request.use(config => {
  if (!onlineManager.isOnline()) {
    throw new Refusal('offline');
  }
  config.baseURL = device.apiUrl;
  config.headers.Authorization ??= authorization();
  config.headers['Accept-Language'] = i18n.language;
  return config;
});

api.interceptors.response.use(
  ({ config, headers, data }) => {
    dropIfSessionChanged(config);
    noteServerTime(headers.date);
    return data;
  },
  async error => {
    if (!axios.isAxiosError(error) || axios.isCancel(error)) {
      throw error;
    }
    dropIfSessionChanged(error.config);
    if (!error.response) {
      throw new Refusal('no_reply');
    }
    // A reply with no code comes from something in front of the server, such as a proxy.
    const { code = 'unavailable', ...details } =
      error.response.data?.error ?? {};
    const refusal = new Refusal(code, details);
    if (code === 'unauthorized' && authorization()) {
      await endSession();
      showError(refusal);
    }
    throw refusal;
  },
);

/** The full address of a path on the API, such as an avatar's. */
export const apiAddress = path => `${device.apiUrl}${path}`;
