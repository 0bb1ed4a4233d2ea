import { act, screen, waitFor } from '@testing-library/react-native';
import { isCancel } from 'axios';
import { api } from '../../src/services/api';
import { queryClient } from '../../src/services/queryClient';
import { tap } from './support/gestures';
import { createWorld, ME, setOnline } from './support/render';
import { renderApp } from './support/renderApp';
import { refuse } from './support/scriptedServer';
import { socket } from './support/socket';

const never = () => new Promise(() => {});

const findWelcome = () =>
  screen.findByRole('button', { name: 'Continue with email' });

const startWithSavedCache = async replies => {
  const app = await renderApp({
    world: createWorld({ token: 'token' }),
    replies: { 'GET /me': ME, ...replies },
  });
  await tap('Profile', 'tab');
  await waitFor(async () =>
    expect(await app.world.storage.getItem('cache')).toContain(ME.email),
  );
  return app;
};

const closeApp = async () => {
  await screen.unmountAsync();
  queryClient.clear();
};

const signOut = async () => {
  await tap('Sign out');
  await tap('Sign out now');
};

test.each([
  ['no network', false],
  ['a connection that hangs', true],
])('a cold start with %s stays signed in', async (_, online) => {
  const { world } = await startWithSavedCache();
  await closeApp();
  await setOnline(online);

  await renderApp({ world, replies: { 'GET /me': never } });
  await tap('Profile', 'tab');
  expect(await screen.findByText('Hana')).toBeOnTheScreen();
});

test('damaged storage does not keep the app from opening', async () => {
  const silenced = ['error', 'warn'].map(level =>
    jest.spyOn(console, level).mockImplementation(() => {}),
  );
  const world = createWorld({ token: 'token' });
  await world.storage.setMany({ cache: '{"cut', 'state.preferences': '{"cut' });

  await renderApp({ world, replies: { 'GET /me': ME } });
  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
  silenced.forEach(spy => spy.mockRestore());
});

test('signing out forgets the token and the cache, even if the server cannot be told', async () => {
  const { world } = await startWithSavedCache({
    'POST /auth/sign-out': refuse('no_reply'),
  });
  await signOut();

  expect(await findWelcome()).toBeOnTheScreen();
  expect(await world.tokenStore.read()).toBeNull();
  await waitFor(async () =>
    expect(await world.storage.getItem('cache')).toEqual(
      expect.not.stringContaining(ME.email),
    ),
  );
});

test('a reply that arrives after sign-out is dropped', async () => {
  let reply;
  await startWithSavedCache({
    'POST /auth/sign-out': '',
    'GET /slow': () => new Promise(resolve => (reply = resolve)),
  });
  const outcome = api.get('/slow').catch(isCancel);
  await signOut();
  await findWelcome();

  await act(async () => reply({ private: 'words' }));
  expect(await outcome).toBe(true);
});

test('when the server closes the socket of a revoked session, the app signs out and says so', async () => {
  const { server, world } = await startWithSavedCache();
  await tap('Rules');
  server.replies['GET /me'] = refuse('unauthorized');
  await socket.turnAway();

  expect(await screen.findByText('Please sign in again.')).toBeOnTheScreen();
  expect(await findWelcome()).toBeOnTheScreen();
  expect(await world.tokenStore.read()).toBeNull();
});

test.each([
  [
    'announced over the socket',
    () => socket.receive('changed', { topics: ['me'] }),
  ],
  [
    'that follows from a block',
    () => socket.receive('changed', { topics: ['blocks'] }),
  ],
  [
    'missed while the socket was down',
    async () => {
      await socket.drop();
      await socket.reconnect();
    },
  ],
])('a change %s is fetched', async (_, happen) => {
  const { server } = await startWithSavedCache();
  server.replies['GET /me'] = { ...ME, nickname: 'Hanako' };
  await happen();
  expect(await screen.findByText('Hanako')).toBeOnTheScreen();
});
