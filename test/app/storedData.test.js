import { act, screen, waitFor } from '@testing-library/react-native';
import { useDraftStore } from '../../src/features/chat/store/useDraftStore';
import { useSearchStore } from '../../src/features/search/store/useSearchStore';
import { signIn } from '../../src/services/auth';
import { queryClient } from '../../src/services/queryClient';
import { tap } from './support/gestures';
import { createWorld, ME } from './support/render';
import { renderApp } from './support/renderApp';

const DRAFT = { text: 'Gate 22?', attempt: { text: 'Gate', clientId: 'c1' } };

// What phones hold today. When a format changes, add the new one and keep this one opening.
const VERSION_1 = {
  'state.preferences': { language: 'en', askedForPush: true },
  'state.chatDrafts': { drafts: { g1: DRAFT } },
  'state.search': {
    lastAnswered: { q: 'blue comet', filters: { area: 'osaka' } },
    recent: ['blue comet'],
  },
  'state.signUp': {
    email: ME.email,
    step: 4,
    values: {
      nickname: 'Hanako',
      birthDate: '19980412',
      agreedToRules: true,
      avatarPreset: 2,
      favouriteArtists: [],
      homeArea: 'tokyo',
    },
  },
};

const MEMBERS_WORDS = /Gate 22|blue comet|private words/;

const never = () => new Promise(() => {});

const usedPhone = async token => {
  const world = createWorld({ token });
  for (const [key, state] of Object.entries(VERSION_1)) {
    await world.storage.setItem(key, JSON.stringify({ state, version: 1 }));
  }
  await world.storage.setItem('state.neverLoaded', 'private words');
  return world;
};

const storedOn = async ({ storage }) =>
  JSON.stringify(await storage.getMany(await storage.getAllKeys()));

const findWelcome = () =>
  screen.findByRole('button', { name: 'Continue with email' });

test('the language, search and drafts of version 1 open', async () => {
  await renderApp({
    world: await usedPhone('token'),
    language: 'ja',
    replies: { 'GET /me': ME, 'GET /me/channels': never },
  });
  expect(await screen.findByDisplayValue('blue comet')).toBeOnTheScreen();
  expect(screen.getByText('Osaka')).toBeOnTheScreen();
  expect(useDraftStore.getState().drafts).toEqual({ g1: DRAFT });
});

test('an unfinished sign-up of version 1 opens', async () => {
  await renderApp({
    world: await usedPhone('token'),
    replies: { 'GET /me': null },
  });
  expect(await screen.findByText('Hanako')).toBeOnTheScreen();
  expect(screen.getByText('12 April 1998')).toBeOnTheScreen();
});

test("signing out erases even what no loaded module knows of, and keeps the phone's language", async () => {
  const { world } = await renderApp({
    world: await usedPhone('token'),
    replies: { 'GET /me': { ...ME, status: 'suspended' } },
  });
  await tap('Sign out');
  await tap('Sign out now');
  await findWelcome();

  await waitFor(async () =>
    expect(await storedOn(world)).not.toMatch(MEMBERS_WORDS),
  );
  expect(useSearchStore.getState().recent).toEqual([]);
  expect(await world.storage.getItem('state.preferences')).toContain('"en"');
});

test('a sign-out that was cut short is finished at the next start', async () => {
  const { world } = await renderApp({ world: await usedPhone(null) });
  await findWelcome();
  expect(await storedOn(world)).not.toMatch(MEMBERS_WORDS);
});

test('a keychain that fails to read erases nothing until someone signs in', async () => {
  const world = await usedPhone('token');
  world.tokenStore.read = () => Promise.reject(new Error('locked'));
  queryClient.setQueryData(['notes'], 'private words');
  await renderApp({
    world,
    replies: { 'POST /auth/verify': { token: 'new', user: ME }, 'GET /me': ME },
  });
  await findWelcome();
  expect(await storedOn(world)).toContain(DRAFT.text);
  expect(queryClient.getQueryData(['notes'])).toBe('private words');

  await act(() => signIn({ email: ME.email, code: '407193' }));
  await waitFor(async () =>
    expect(await storedOn(world)).not.toMatch(MEMBERS_WORDS),
  );
  expect(queryClient.getQueryData(['notes'])).toBeUndefined();
});
