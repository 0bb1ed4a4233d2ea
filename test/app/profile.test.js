import { act, screen, waitFor } from '@testing-library/react-native';
import { askForPushOnce } from '../../src/services/push';
import { fill, tap } from './support/gestures';
import { createWorld, ME, setOnline } from './support/render';
import { renderApp } from './support/renderApp';
import { refuse } from './support/scriptedServer';
import { socket } from './support/socket';

const COMPANY = {
  name: 'Hoshi & Co.',
  representative: 'Aoi Hoshi',
  address: '1-2-3 Shibuya',
  phone: '03-0000-0000',
  email: 'help@genchi.test',
};

const openProfile = async (replies, me) => {
  let account = { ...ME, ...me };
  const app = await renderApp({
    world: createWorld({ token: 'token' }),
    replies: {
      'GET /me': () => account,
      'PATCH /me': ({ body }) => (account = { ...account, ...body }),
      'GET /company': COMPANY,
      ...replies,
    },
  });
  await tap('Profile', 'tab');
  return app;
};

test('a saved profile shows on going back, and choosing a default avatar removes the photo', async () => {
  const nickname = `${'あ'.repeat(19)}👩‍🎤`;
  const { server } = await openProfile(
    { 'DELETE /me/avatar': { ...ME, nickname } },
    { avatarUrl: '/avatars/a1' },
  );
  await tap('Edit profile');
  await fill('Nickname', nickname);
  expect(screen.getByText('20/20')).toBeOnTheScreen();
  await tap('Avatar 5', 'radio');
  await tap('Save');

  expect(await screen.findByText(nickname)).toBeOnTheScreen();
  expect(server.bodiesSentTo('PATCH /me')).toMatchObject([
    { nickname, avatarPreset: 4 },
  ]);
  expect(server.bodiesSentTo('DELETE /me/avatar')).toHaveLength(1);
});

test('typed changes are discarded only after a question', async () => {
  await openProfile();
  await tap('Edit profile');
  await fill('Nickname', 'Hanako');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Hanako');

  await tap('Back');
  await tap('Discard');
  expect(await screen.findByText('Hana')).toBeOnTheScreen();
});

test('a save made offline fails at once, keeps the text and is not sent later', async () => {
  const { server } = await openProfile();
  await tap('Edit profile');
  await fill('Nickname', 'Hanako');
  await setOnline(false);
  await tap('Save');
  await waitFor(() =>
    expect(screen.getAllByText("You're offline.")).toHaveLength(2),
  );
  await setOnline(true);

  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Hanako');
  expect(server.bodiesSentTo('PATCH /me')).toEqual([]);
});

test('a switch that could not be saved goes back and says why', async () => {
  const { server } = await openProfile({ 'PATCH /me': refuse('no_reply') });
  await tap('Notices and email');
  await tap('Meetup reminders', 'switch');

  expect(await screen.findByText(/couldn't reach Genchi/)).toBeOnTheScreen();
  expect(server.bodiesSentTo('PATCH /me')).toEqual([
    { preferences: { reminderMail: false } },
  ]);
  expect(
    screen.getByRole('switch', { name: 'Meetup reminders' }),
  ).toBeChecked();
});

test('a chosen language reaches the server and outlasts a restart', async () => {
  const { server, world } = await openProfile();
  await tap(/Language/);
  await tap('日本語', 'radio');
  await server.asked('PATCH /me');
  expect(server.bodiesSentTo('PATCH /me')).toEqual([{ language: 'ja' }]);

  await screen.unmountAsync();
  await renderApp({ world, language: 'en', replies: server.replies });
  expect(await screen.findByRole('tab', { name: '探す' })).toBeSelected();
});

test.each([
  'Terms of use',
  'Privacy policy',
  'Commercial transactions notice',
  'Contact us',
])(
  '"%s" names the operating company and leaves no blank unfilled',
  async title => {
    await openProfile();
    await tap(title);
    expect(await screen.findByText(/Hoshi & Co\./)).toBeOnTheScreen();
    expect(screen.queryByText(/{{|\$t\(/)).toBeNull();
  },
);

test('the rules ban dating, recruitment and ticket trading, and give the refund limit', async () => {
  await openProfile();
  await tap('Rules');
  for (const rule of [
    /^No dating/,
    /MLM recruitment/,
    /does not offer buying, selling/,
    /more than 48 hours/,
  ]) {
    expect(await screen.findByText(rule)).toBeOnTheScreen();
  }
});

test('a notice is shown on the phone, counted on the bell and read by opening the inbox', async () => {
  const notice = {
    id: '7',
    title: 'Your group is confirmed',
    body: 'See you there.',
    createdAt: '2027-08-08T07:00:00Z',
    readAt: null,
  };
  let inbox = { items: [], nextCursor: null, unreadCount: 0 };
  const { server, world } = await openProfile({
    'GET /me/notices': () => inbox,
    'POST /me/notices/read': () => {
      inbox = {
        ...inbox,
        items: [{ ...notice, readAt: notice.createdAt }],
        unreadCount: 0,
      };
    },
  });

  inbox = { ...inbox, items: [notice], unreadCount: 1 };
  await socket.receive('notice', notice);
  expect(world.push.showLocal).toHaveBeenCalledWith(notice.title, notice.body);

  await tap('Notices, 1 unread');
  expect(await screen.findByText('Sun 8 Aug, 16:00')).toBeOnTheScreen();
  await server.asked('POST /me/notices/read');
  expect(screen.getByText('New')).toBeOnTheScreen();
  await tap('Back');

  expect(
    await screen.findByRole('button', { name: 'Notices' }),
  ).toBeOnTheScreen();
  expect(server.bodiesSentTo('POST /me/notices/read')).toEqual([
    { upToId: '7' },
  ]);
});

test('notification permission is asked for once, and never at start-up', async () => {
  const { push } = (await openProfile()).world;
  expect(push.requestPermission).not.toHaveBeenCalled();

  await act(askForPushOnce);
  await act(askForPushOnce);
  expect(push.requestPermission).toHaveBeenCalledTimes(1);
  expect(push.registerDevice).toHaveBeenCalledTimes(1);
});
