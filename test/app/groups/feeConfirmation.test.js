import { DAY, formatInJapan, HOUR } from '@genchi/domain/time';
import { screen } from '@testing-library/react-native';
import {
  meetTimes,
  suggestMeetTime,
} from '../../../src/features/groups/planning';
import { ConfirmFeeScreen } from '../../../src/features/groups/screens/ConfirmFeeScreen';
import { StartGroupScreen } from '../../../src/features/groups/screens/StartGroupScreen';
import { fill, tap } from '../support/gestures';
import { renderScreen } from '../support/render';
import { refuse } from '../support/scriptedServer';
import { CONFIRMED, sampleEvent, sampleGroup, seated } from './samples';

const shown = instant => formatInJapan(instant, 'dateTime', 'en');

describe('joining', () => {
  const open = group =>
    renderScreen(ConfirmFeeScreen, {
      params: { groupId: 'g1' },
      replies: { 'GET /groups/g1': group },
    });

  test('every term is stated before the fee is agreed to', async () => {
    const group = sampleGroup();
    await open(group);
    await screen.findByText('Agree and join');
    [
      'Blue Comet Arena Tour',
      'Meetup fee',
      '¥500 (tax included)',
      /Held on your card.*lapsed by then, your saved card is charged/,
      shown(group.deadlineAt),
      `Leave before ${shown(group.refundUntil)}`,
    ].forEach(term => expect(screen.getByText(term)).toBeOnTheScreen());
  });

  test('a fee that is non-refundable at once says so', async () => {
    await open(
      sampleGroup({ ...CONFIRMED, event: sampleEvent(Date.now() + DAY) }),
    );
    expect(
      await screen.findByText(/can't be refunded if you leave/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Charged at once/)).toBeOnTheScreen();
  });

  test('the retry key changes only after the server has refused', async () => {
    const { server, world } = await open(sampleGroup());
    const route = 'POST /groups/g1/join';
    for (const reply of [
      refuse('no_reply'),
      refuse('payment_unconfirmed'),
      refuse('group_full'),
      sampleGroup(seated('authorized')),
    ]) {
      expect(world.push.requestPermission).not.toHaveBeenCalled();
      server.replies[route] = reply;
      await tap('Agree and join');
    }

    const keys = server.requests
      .filter(request => request.route === route)
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(keys.map(key => key === keys[0])).toEqual([true, true, true, false]);
    expect(world.push.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('starting', () => {
  const open = (event, me) =>
    renderScreen(StartGroupScreen, {
      params: { eventId: 'e1' },
      me,
      replies: { 'GET /events/e1': event },
    });

  const review = async () => {
    await fill('Meeting spot', 'Gate 22');
    await tap('Review the fee');
  };

  test('a same-day group shows its later deadline, and going back keeps the form', async () => {
    const startsAt = Date.now() + 8 * HOUR;
    await open(sampleEvent(startsAt));
    await review();
    expect(
      await screen.findByText(shown(startsAt - 2 * HOUR)),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/once the group is confirmed this fee can't/),
    ).toBeOnTheScreen();

    await tap('Back');
    expect(screen.getByDisplayValue('Gate 22')).toBeOnTheScreen();
  });

  test('a member with no card is sent to add one', async () => {
    const { currentRoute } = await open(sampleEvent(), {
      card: null,
      cardRegistered: false,
    });
    await review();
    expect(currentRoute().name).toBe('Card');
  });

  test('a similar open group is pointed out, for the same part only', async () => {
    const event = sampleEvent();
    await open({ ...event, groups: [sampleGroup({ event })] });
    expect(await screen.findByText('Started by Mio')).toBeOnTheScreen();

    await tap('After the show', 'radio');
    expect(screen.queryByText('Started by Mio')).toBeNull();
  });

  test('only allowed meeting times are offered', () => {
    const event = sampleEvent(Date.parse('2027-08-08T18:00+09:00'));
    const now = Date.parse('2027-08-08T15:20+09:00');
    const clock = instant => formatInJapan(instant, 'time', 'en');

    expect(meetTimes('before', event, now).map(clock)).toEqual([
      '17:30',
      '17:45',
      '18:00',
    ]);
    expect(clock(suggestMeetTime('before', event, now))).toBe('17:30');
    expect(clock(suggestMeetTime('after', event, now))).toBe('21:15');
    expect(suggestMeetTime('whole', event, now + HOUR)).toBeNull();
  });
});
