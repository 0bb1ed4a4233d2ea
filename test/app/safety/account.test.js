import { act, screen } from '@testing-library/react-native';
import { DeleteAccountScreen } from '../../../src/features/safety/screens/DeleteAccountScreen';
import { refreshTopics } from '../../../src/services/queryClient';
import { endSession } from '../../../src/store/useSessionStore';
import { tap } from '../support/gestures';
import { createWorld, ME, renderScreen } from '../support/render';
import { renderApp } from '../support/renderApp';

const EVENT = {
  id: 'e1',
  title: 'Blue Comet Arena Tour',
  artistNames: ['Blue Comet'],
  category: 'concert',
  venueName: 'Harbour Arena',
  startsAt: '2027-08-08T09:00:00.000Z',
};

const seats = leaveOutcome => ({
  seats: [{ groupId: 'g1', event: EVENT, leaveOutcome }],
});

test('the last question before deletion names a refund that lapsed while the screen was open', async () => {
  const { server, world } = await renderScreen(DeleteAccountScreen, {
    replies: { 'GET /me/deletion': seats('refund'), 'DELETE /me': null },
  });
  await screen.findByText('Your ¥500 will be refunded in full.');
  server.replies['GET /me/deletion'] = seats('no_refund');
  await tap('Delete my account');
  expect(
    await screen.findByText(/¥500 in fees will not be refunded/),
  ).toBeOnTheScreen();

  await tap('Delete for good');
  expect(await world.tokenStore.read()).toBeNull();
});

test('deletion is confirmed even if the session ends before its reply arrives', async () => {
  await renderScreen(DeleteAccountScreen, {
    replies: { 'GET /me/deletion': { seats: [] }, 'DELETE /me': endSession },
  });
  await screen.findByText('You have no upcoming groups.');
  await tap('Delete my account');
  await tap('Delete for good');
  expect(
    await screen.findByText('Your account has been deleted.'),
  ).toBeOnTheScreen();
});

test('a suspension shows its reason whichever screen was open, and lifting it brings the app back', async () => {
  const { server } = await renderApp({
    world: createWorld({ token: 'token' }),
    replies: {
      'GET /me': ME,
      'GET /me/deletion': { seats: [] },
      'GET /me/sanction': {
        sanction: {
          id: '1',
          action: 'suspend',
          note: 'No recruiting.',
          createdAt: EVENT.startsAt,
        },
      },
    },
  });
  const become = status => {
    server.replies['GET /me'] = { ...ME, status };
    return act(() => refreshTopics('me'));
  };
  await tap('Profile', 'tab');
  await tap('Delete account');

  await become('suspended');
  expect(await screen.findByText('No recruiting.')).toBeOnTheScreen();
  await tap('Delete account');

  await become('active');
  expect(await screen.findByRole('tab', { name: 'Search' })).toBeOnTheScreen();
});
