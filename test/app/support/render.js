import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { useNavigation } from '@react-navigation/native';
import { notifyManager, onlineManager, useQuery } from '@tanstack/react-query';
import { act, cleanupAsync, renderAsync } from '@testing-library/react-native';
import { useEffect } from 'react';
import { findBestLanguageTag } from 'react-native-localize';
import { AppProviders } from '../../../src/components/AppProviders';
import { useLiveConnection } from '../../../src/hooks/useLiveConnection';
import { StackNavigator } from '../../../src/navigation/StackNavigator';
import { accountQuery } from '../../../src/services/account';
import { queryClient } from '../../../src/services/queryClient';
import { startUp } from '../../../src/services/startUp';
import { useClockStore } from '../../../src/store/useClockStore';
import {
  endSession,
  useSessionStore,
} from '../../../src/store/useSessionStore';
import { hideToast } from '../../../src/store/useToastStore';
import { scriptServer } from './scriptedServer';
import { socket } from './socket';

export const ME = {
  id: 'me',
  nickname: 'Hana',
  avatarUrl: null,
  avatarPreset: 2,
  email: 'hana@example.com',
  birthDate: '1998-04-12',
  favouriteArtists: ['Blue Comet'],
  homeArea: 'tokyo',
  language: 'en',
  preferences: { reminderMail: true, discoveryMail: true, artistNotices: true },
  cardRegistered: true,
  card: { brand: 'visa', last4: '4242' },
  status: 'active',
  role: 'member',
};

const Elsewhere = () => null;

const OTHER_ROUTES = [
  'Tabs',
  'EventDetail',
  'StartGroup',
  'GroupDetail',
  'Chat',
  'Card',
  'PaymentHistory',
  'Notices',
  'MemberCard',
  'BlockedUsers',
  'DeleteAccount',
  'EditProfile',
  'Rules',
  'Contact',
].map(name => ({ name, component: Elsewhere }));

let phones = 0;

/** A phone's outside world, as App takes it. Render twice with the same one to restart the app. */
export const createWorld = ({ token = null, ...parts } = {}) => ({
  apiUrl: 'https://api.genchi.test',
  storage: createAsyncStorage(`phone-${++phones}`),
  tokenStore: {
    read: async () => token,
    write: async written => {
      token = written;
    },
    clear: async () => {
      token = null;
    },
  },
  photoPicker: { pick: jest.fn(async () => null) },
  cardSheet: {
    collectCard: jest.fn(async () => true),
    authenticate: jest.fn(async () => true),
  },
  push: {
    requestPermission: jest.fn(async () => true),
    registerDevice: jest.fn(async () => {}),
    showLocal: jest.fn(async () => {}),
  },
  links: { getInitialURL: async () => null, subscribe: () => () => {} },
  ...parts,
});

export const setOnline = online =>
  act(async () => onlineManager.setOnline(online));

export const setDeviceLanguage = languageTag =>
  findBestLanguageTag.mockReturnValue({ languageTag });

const LiveStack = ({ routes }) => {
  useLiveConnection();
  return <StackNavigator routes={routes} />;
};

const SignedIn = ({ routes }) =>
  useQuery(accountQuery).data && <LiveStack routes={routes} />;

/** Draws one screen for a signed-in member. Other screens are blank, and `currentRoute()` tells which is open. */
export const renderScreen = async (
  component,
  { params, me, language = 'en', replies, world: parts } = {},
) => {
  const world = createWorld({ token: 'token', ...parts });
  const server = scriptServer({
    'GET /me': { ...ME, language, ...me },
    ...replies,
  });
  const routes = [
    { name: 'UnderTest', component, initialParams: params },
    ...OTHER_ROUTES,
  ];
  let navigation;

  const Phone = () => {
    navigation = useNavigation();
    useEffect(() => startUp(world), []);
    const { restored, token } = useSessionStore();
    return restored && token && <SignedIn routes={routes} />;
  };

  setDeviceLanguage(language);
  await renderAsync(<Phone />, { wrapper: AppProviders });
  return {
    server,
    world,
    navigation,
    currentRoute: () => navigation.getCurrentRoute(),
  };
};

// Without a timer in between, an awaited act() sees a reply through to the screen.
notifyManager.setScheduler(queueMicrotask);

afterEach(async () => {
  await cleanupAsync();
  if (useSessionStore.getState().token) {
    await endSession();
  }
  queryClient.clear();
  onlineManager.setOnline(true);
  hideToast();
  useClockStore.setState({ offset: 0 });
  Object.assign(socket, { sent: [], answers: {} });
});
