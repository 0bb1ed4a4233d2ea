import { DAY } from '@genchi/domain/time';
import { act, screen } from '@testing-library/react-native';
import { GroupDetailScreen } from '../../../src/features/groups/screens/GroupDetailScreen';
import { useReportStore } from '../../../src/features/safety/store/useReportStore';
import { tap } from '../support/gestures';
import { ME, renderScreen, setOnline } from '../support/render';
import { socket } from '../support/socket';
import { CONFIRMED, MIO, sampleEvent, sampleGroup, seated } from './samples';

const button = name => screen.findByRole('button', { name });

const open = (group, replies) =>
  renderScreen(GroupDetailScreen, {
    params: { groupId: 'g1' },
    replies: { 'GET /groups/g1': sampleGroup(group), ...replies },
  });

test.each([
  ['release', seated('authorized'), /hold on your card will be released/],
  [
    'refund',
    { ...seated('captured'), ...CONFIRMED },
    /will be refunded in full/,
  ],
  [
    'no_refund',
    {
      ...seated('captured'),
      ...CONFIRMED,
      event: sampleEvent(Date.now() + DAY),
    },
    /won't be refunded/,
  ],
])(
  'Leave explains a %s before it acts',
  async (expectedOutcome, group, words) => {
    const leave = jest.fn(() => sampleGroup());
    const { server } = await open(group, { 'POST /groups/g1/leave': leave });

    await tap('Leave group');
    expect(await screen.findByText(words)).toBeOnTheScreen();
    expect(leave).not.toHaveBeenCalled();

    server.replies['GET /groups/g1'] = sampleGroup();
    await tap('Leave');
    await button('Join');
    expect(leave.mock.calls).toMatchObject([[{ body: { expectedOutcome } }]]);
  },
);

test('the starter can cancel an open group', async () => {
  const own = { ...seated('authorized'), starterId: ME.id, starter: ME };
  const { server } = await open(own, {
    'POST /groups/g1/cancel': () => {
      server.replies['GET /groups/g1'] = sampleGroup({
        ...own,
        status: 'cancelled',
        cancelReason: 'starter_cancelled',
      });
      return server.replies['GET /groups/g1'];
    },
  });
  await tap('Cancel group');
  await tap('Yes, cancel it');
  expect(await screen.findByText(/The starter cancelled/)).toBeOnTheScreen();
});

test('confirmation is celebrated, and ends the chance to cancel', async () => {
  const { server } = await open({ ...seated('authorized'), starterId: ME.id });
  await button('Cancel group');

  server.replies['GET /groups/g1'] = sampleGroup({
    ...seated('captured'),
    ...CONFIRMED,
    starterId: ME.id,
  });
  await act(async () => socket.receive('changed', { topics: ['group'] }));
  expect(await screen.findByText("It's on!")).toBeOnTheScreen();

  await tap('Close');
  await button('Leave group');
  expect(screen.queryByText('Cancel group')).toBeNull();
});

test('a full group says why it cannot be joined', async () => {
  await open({
    ...CONFIRMED,
    status: 'full',
    capacity: 3,
    joinRefusal: 'group_full',
  });
  expect(await button('Join')).toBeDisabled();
  expect(screen.getByText('3/3')).toBeOnTheScreen();
  expect(screen.getByText('This group is full.')).toBeOnTheScreen();
});

test.each([
  ['Join', {}],
  ['Leave group', seated('authorized')],
])('%s is disabled offline', async (action, group) => {
  await open(group);
  expect(await button(action)).toBeEnabled();
  await setOnline(false);
  expect(await button(action)).toBeDisabled();
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
});

test("a past group's note and members can still be reported", async () => {
  const { currentRoute } = await open({
    ...seated('captured'),
    status: 'completed',
    note: 'Ask me about my seminar',
  });
  await tap('Report this note');
  expect(useReportStore.getState().report).toEqual({
    target: MIO,
    groupId: 'g1',
    subject: 'note',
  });

  await tap('Mio');
  expect(currentRoute()).toMatchObject({
    name: 'MemberCard',
    params: { userId: MIO.id, groupId: 'g1' },
  });
});
