import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { EventDetailScreen } from '../../src/features/events/screens/EventDetailScreen';
import { tap } from './support/gestures';
import { listedEvent } from './support/listedEvent';
import { renderScreen } from './support/render';

const openEvent = async overrides => {
  const rendered = await renderScreen(EventDetailScreen, {
    params: { eventId: 'Night' },
    replies: {
      'GET /events/Night': listedEvent('Night', {
        groups: [],
        groupsCursor: null,
        isWatching: false,
        ...overrides,
      }),
      'PUT /events/Night/watch': '',
      'DELETE /events/Night/watch': '',
    },
  });
  await screen.findByRole('heading', { name: 'Night' });
  return rendered;
};

test('an event with no groups can be watched, or given its first', async () => {
  const { currentRoute } = await openEvent();
  await tap('Tell me when a group starts');
  await tap('Turn off');
  expect(
    await screen.findByText('Tell me when a group starts'),
  ).toBeOnTheScreen();
  await tap('Start group');
  expect(currentRoute()).toMatchObject({
    name: 'StartGroup',
    params: { eventId: 'Night' },
  });
});

test("sharing hands the public page to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openEvent();
  await tap('Share');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(
      'https://api.genchi.test/share/events/Night',
    ),
  });
});

test('a cancelled event says so and takes no group', async () => {
  await openEvent({ cancelledAt: new Date().toISOString() });
  expect(screen.getByText(/cancelled/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start group' })).toBeNull();
});
