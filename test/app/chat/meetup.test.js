import { DAY } from '@genchi/domain/time';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { countdownTo } from '../../../src/features/meetup/countdown';
import { MeetupScreen } from '../../../src/features/meetup/screens/MeetupScreen';
import { renderScreen } from '../support/render';
import { refuse } from '../support/scriptedServer';
import { meetup } from './fixtures';

const openMeetup = async (changes, replies) => {
  await renderScreen(MeetupScreen, {
    params: { groupId: 'g1' },
    replies: { 'GET /groups/g1/meetup': meetup(changes), ...replies },
  });
  await screen.findByText('Red cap');
};

const press = name =>
  fireEventAsync.press(screen.getByRole('button', { name }));

test.each([
  ['2027-08-06T23:00+09:00', { key: 'days', days: 2 }],
  ['2027-08-07T08:00+09:00', { key: 'tomorrow' }],
  ['2027-08-08T13:45+09:00', { key: 'hours', hours: 2, minutes: 15 }],
  ['2027-08-08T15:59:30+09:00', { key: 'minutes', minutes: 1 }],
  ['2027-08-08T16:00+09:00', { key: 'now' }],
  ['2027-08-08T17:00+09:00', null],
])('at %s, the countdown to 16:00 on the 8th is %j', (now, countdown) => {
  expect(countdownTo('2027-08-08T07:00:00.000Z', Date.parse(now))).toEqual(
    countdown,
  );
});

test('days ahead, a member can neither report an arrival nor move the spot', async () => {
  await openMeetup({ meetAt: new Date(Date.now() + 3 * DAY).toISOString() });

  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByLabelText('Change the spot')).toBeNull();
});

test('a line that fails to save stays in its sheet', async () => {
  await openMeetup(
    {},
    { 'PUT /groups/g1/meetup/spot-me': refuse('unavailable') },
  );
  await press('Edit how to spot you');
  await fireEventAsync.changeText(
    screen.getByLabelText('What to look for'),
    'Blue tote',
  );
  await press('Save');

  expect(await screen.findByText(/^Genchi is busy/)).toBeOnTheScreen();
  expect(screen.getByLabelText('What to look for')).toHaveDisplayValue(
    'Blue tote',
  );
});

test('Add to calendar hands the signed link to the phone', async () => {
  await openMeetup(
    {},
    { 'POST /groups/g1/calendar-link': { path: '/calendar/g1?signature=s' } },
  );
  await press('Add to calendar');

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://api.genchi.test/calendar/g1?signature=s',
    ),
  );
});
