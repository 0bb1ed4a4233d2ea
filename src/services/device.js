import { Linking } from 'react-native';

/**
 * The outside world, as an entry point hands it to App.
 *
 * @typedef {object} Device
 * @property {string} apiUrl
 * @property {object} storage AsyncStorage's getItem, setItem, removeItem, getAllKeys and removeMany.
 *   Calls take effect in the order that they were made.
 * @property {TokenStore} tokenStore
 * @property {PhotoPicker} photoPicker
 * @property {CardSheet} cardSheet
 * @property {PushGateway} [push]
 * @property {Links} [links] React Native's Linking unless given.
 *
 * @typedef {object} TokenStore
 * @property {() => Promise<string | null>} read
 * @property {(token: string) => Promise<void>} write
 * @property {() => Promise<void>} clear
 *
 * @typedef {object} PhotoPicker
 * @property {() => Promise<{uri: string, file: object} | {refused: true} | null>} pick
 *   Asks for photo access if it must. `file` is a FormData part; null means dismissed.
 *
 * @typedef {object} CardSheet
 * @property {(setup: {setupToken: string, publishableKey: string}) => Promise<boolean>} collectCard
 * @property {(action: {actionToken: string, publishableKey: string}) => Promise<boolean>} authenticate
 * @property {Function} [Host] A component that App mounts inside its providers.
 *
 * @typedef {object} PushGateway
 * @property {() => Promise<boolean>} requestPermission
 * @property {() => Promise<void>} registerDevice
 * @property {(title: string, body: string) => Promise<void>} showLocal
 *
 * @typedef {object} Links
 * @property {() => Promise<string | null>} getInitialURL
 * @property {(listener: (url: string) => void) => () => void} subscribe
 */

const systemLinks = {
  getInitialURL: () => Linking.getInitialURL(),
  subscribe: listener => {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};

/** @type {Device} */
export const device = {};

export const attachDevice = ({ links = systemLinks, push, ...world }) => {
  Object.assign(device, world, { links, push });
};
