import { fireEventAsync, screen } from '@testing-library/react-native';
import { ReportSheet } from '../../../src/features/safety/components/ReportSheet';
import { MemberCardScreen } from '../../../src/features/safety/screens/MemberCardScreen';
import { tap } from '../support/gestures';
import { renderScreen, setOnline } from '../support/render';
import { refuse } from '../support/scriptedServer';

const REN = {
  id: 'ren',
  nickname: 'Ren',
  avatarUrl: null,
  avatarPreset: 1,
  favouriteArtists: [],
  artistsInCommon: [],
  meetupsCompleted: 2,
};

const CardWithSheet = props => (
  <>
    <MemberCardScreen {...props} />
    <ReportSheet />
  </>
);

const details = () => screen.getByLabelText('What happened? (optional)');

const openSheet = async () => {
  const { server } = await renderScreen(CardWithSheet, {
    params: { userId: 'ren', groupId: 'g1' },
    replies: { 'GET /users/ren': REN, 'POST /reports': refuse('no_reply') },
  });
  await tap('Report this member');
  const sent = () => server.bodiesSentTo('POST /reports');
  return { server, sent };
};

test('a report needs a reason', async () => {
  const { sent } = await openSheet();
  await tap('Send report');
  expect(screen.getByText('Choose one from the list.')).toBeOnTheScreen();
  expect(sent()).toEqual([]);
});

test('a failed report keeps what was entered, and goes through on a second try', async () => {
  const { server, sent } = await openSheet();
  await tap('No-show', 'radio');
  await fireEventAsync.changeText(details(), 'Waited an hour');
  await tap('Also block this member', 'checkbox');
  await tap('Send report');
  expect(await screen.findByText(/couldn't reach Genchi/)).toBeOnTheScreen();

  server.replies['POST /reports'] = { sharedSeats: [] };
  await tap('Send report');
  expect(await screen.findByText('Reported and blocked')).toBeOnTheScreen();
  expect(sent()).toEqual(
    Array(2).fill({
      targetUserId: 'ren',
      groupId: 'g1',
      reason: 'no_show',
      details: 'Waited an hour',
      alsoBlock: true,
    }),
  );
});

test('closing asks before it discards details, and the next report starts blank', async () => {
  await openSheet();
  await fireEventAsync.changeText(details(), 'Half written');
  await tap('Close');
  await tap('Keep editing');
  expect(details()).toHaveDisplayValue('Half written');

  await tap('Close');
  await tap('Discard');
  await tap('Report this member');
  expect(details()).toHaveDisplayValue('');
});

test('offline, the sheet says so and cannot send', async () => {
  await openSheet();
  await setOnline(false);
  expect(
    screen.getByRole('button', { name: "You're offline." }),
  ).toBeDisabled();
});
