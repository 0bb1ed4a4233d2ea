import { MINUTE } from '@genchi/domain/time';
import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { EventDetailScreen } from '../../src/features/events/screens/EventDetailScreen';
import { tap } from './support/gestures';
import { listedEvent } from './support/listedEvent';
import { renderScreen } from './support/render';

const openEvent = async (overrides, replies) => {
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
      ...replies,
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

test('an event left open keeps up with the server', async () => {
  const { server } = await openEvent();
  const route = 'GET /events/Night';
  server.replies[route] = { ...server.replies[route], title: 'Encore' };
  await act(() => jest.advanceTimersByTimeAsync(MINUTE / 4));
  expect(
    await screen.findByRole('heading', { name: 'Encore' }),
  ).toBeOnTheScreen();
});

test('the part filter reaches groups beyond the first page', async () => {
  const groupOf = (nickname, part) => {
    const starter = { id: nickname, nickname, avatarPreset: 0 };
    return {
      id: nickname,
      part,
      starter,
      members: [starter],
      memberCount: 1,
      capacity: 6,
      status: 'open',
      meetAt: new Date().toISOString(),
    };
  };
  const groups = [groupOf('Aoi', 'before'), groupOf('Ren', 'after')];
  await openEvent(
    { groups: groups.slice(0, 1), groupsCursor: 'more' },
    {
      'GET /events/Night/groups': ({ params: { part } }) => ({
        items: groups.filter(group => group.part === (part ?? 'before')),
        nextCursor: null,
      }),
    },
  );
  await tap('After the show', 'radio');
  expect(await screen.findByText('Started by Ren')).toBeOnTheScreen();
  expect(screen.queryByText('Started by Aoi')).toBeNull();
});
