import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { SpeechBubble } from '../../../src/features/chat/components/SpeechBubble';
import { useChatSync } from '../../../src/features/chat/hooks/useChatSync';
import { GroupChatScreen } from '../../../src/features/chat/screens/GroupChatScreen';
import { openReport } from '../../../src/features/safety/store/useReportStore';
import { ME, renderScreen, setOnline } from '../support/render';
import { refuse } from '../support/scriptedServer';
import { socket } from '../support/socket';
import { channelList, meetup, page, REN, said } from './fixtures';

jest.mock('../../../src/features/safety/store/useReportStore', () => ({
  openReport: jest.fn(),
}));
jest.mock('../../../src/features/chat/components/SpeechBubble', () => ({
  SpeechBubble: jest.fn(
    jest.requireActual('../../../src/features/chat/components/SpeechBubble')
      .SpeechBubble,
  ),
}));

const HISTORY = 'GET /channels/g1/messages';

const SyncedChat = props => {
  useChatSync();
  return <GroupChatScreen {...props} />;
};

const openChat = async (
  messages = [said(1, 'Hello')],
  { language, ...state } = {},
) => {
  const phone = await renderScreen(SyncedChat, {
    params: { groupId: 'g1' },
    language,
    replies: {
      [HISTORY]: page(messages, state),
      'GET /me/channels': channelList(messages.at(-1)),
      'GET /groups/g1/meetup': meetup(state),
    },
  });
  // The list draws its newest row first, and the others a moment later.
  await waitFor(() =>
    expect(screen.getAllByTestId('message-row')).toHaveLength(messages.length),
  );
  return phone;
};

const box = () => screen.getByLabelText('Message');
const sendButton = () => screen.getByRole('button', { name: 'Send' });
const type = text => fireEventAsync.changeText(box(), text);
const sent = name =>
  socket.sent.filter(event => event.name === name).map(event => event.payload);
const accept = ({ text, clientId }) => ({
  ok: true,
  message: said(2, text, { clientId, senderId: ME.id }),
});

test('typing re-renders no message row', async () => {
  await openChat();
  expect(SpeechBubble).toHaveBeenCalled();
  SpeechBubble.mockClear();
  await type('O');
  await type('On my way');

  expect(box()).toHaveDisplayValue('On my way');
  expect(SpeechBubble).not.toHaveBeenCalled();
});

test('a run of messages has one name and one time, and a new day in Japan ends it', async () => {
  await openChat([
    said(1, 'One', { sentAt: '2026-08-08T14:58:00.000Z' }),
    said(2, 'Two', { sentAt: '2026-08-08T14:59:00.000Z' }),
    said(3, 'Three', { sentAt: '2026-08-08T15:00:00.000Z' }),
  ]);

  expect(screen.getAllByLabelText("Ren's profile")).toHaveLength(2);
  expect(screen.queryByText('23:58')).toBeNull();
  for (const text of ['Sat 8 Aug', '23:59', 'Sun 9 Aug', '0:00']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("system messages follow the phone's language, and an unknown kind keeps the server's words", async () => {
  const system = kind => ({
    kind: 'system',
    senderId: null,
    system: { kind, userId: REN.id },
  });
  await openChat(
    [
      said(1, 'Ren joined', system('member_joined')),
      said(2, '新しいお知らせ', system('newer_kind')),
    ],
    { language: 'ja' },
  );

  expect(screen.getByText('Renさんが参加しました')).toBeOnTheScreen();
  expect(screen.getByText('新しいお知らせ')).toBeOnTheScreen();
});

test('a failed send keeps its text, and the retry keeps its client id', async () => {
  await openChat();
  socket.answers.message = () => Promise.reject(new Error('timed out'));
  await type('Here soon');
  await fireEventAsync.press(sendButton());
  expect(await screen.findByText(/^Not sent\./)).toBeOnTheScreen();
  expect(box()).toHaveDisplayValue('Here soon');

  socket.answers.message = accept;
  await fireEventAsync.press(sendButton());

  expect(await screen.findByText('Here soon')).toBeOnTheScreen();
  expect(box()).toHaveDisplayValue('');
  expect(sent('message')[1]).toEqual(sent('message')[0]);
});

test('what is typed during a slow send stays in the box', async () => {
  await openChat();
  let acknowledge;
  socket.answers.message = payload =>
    new Promise(resolve => {
      acknowledge = () => resolve(accept(payload));
    });
  await type('First.');
  await fireEventAsync.press(sendButton());
  await type('First.Second');
  await act(async () => acknowledge());

  expect(box()).toHaveDisplayValue('Second');
});

test('without a connection nothing can be sent, and nothing is sent when it returns', async () => {
  await openChat();
  await type('Later');
  await socket.drop();
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  expect(sendButton()).toBeDisabled();
  await setOnline(false);
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  await setOnline(true);

  expect(sendButton()).toBeEnabled();
  expect(sent('message')).toEqual([]);
});

test('text past the limit is kept and counted, but not sent', async () => {
  await openChat();
  await type('👩‍🎤'.repeat(1001));

  expect(screen.getByText('Too long to send (1001/1000)')).toBeOnTheScreen();
  expect(sendButton()).toBeDisabled();
});

test('a gap in the seqs fetches what may be missing, and the newest is marked read', async () => {
  const { server } = await openChat();
  server.replies[HISTORY] = ({ params }) =>
    page(
      [said(2, 'Missed'), said(4, 'Live')].filter(
        ({ seq }) => seq > params.after,
      ),
      { lastSeq: 4 },
    );
  await socket.receive('message', said(4, 'Live'));

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
  expect(screen.getAllByTestId('message-row')).toHaveLength(3);
  expect(sent('read_channel').at(-1)).toEqual({ channelId: 'g1', seq: 4 });
});

test.each(['longPress', 'accessibilityAction'])(
  '%s reports a message',
  async event => {
    await openChat();
    openReport.mockClear();
    await fireEventAsync(screen.getByLabelText('Ren: Hello'), event);

    expect(openReport).toHaveBeenCalledWith({
      target: REN,
      groupId: 'g1',
      messageId: 'm1',
    });
  },
);

test("an avatar opens the member's card", async () => {
  const { currentRoute } = await openChat();
  await fireEventAsync.press(screen.getByLabelText("Ren's profile"));

  expect(currentRoute()).toMatchObject({
    name: 'MemberCard',
    params: { userId: REN.id, groupId: 'g1' },
  });
});

test('a read-only chat offers no way to write', async () => {
  await openChat(undefined, { isReadOnly: true, status: 'cancelled' });

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByText(/^This chat is now read-only/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(screen.queryByLabelText("I'm here")).toBeNull();
});

test('losing access empties the open chat', async () => {
  const { server } = await openChat();
  server.replies[HISTORY] = refuse('not_found');
  await socket.receive('changed', { topics: ['chat'] });

  expect(
    await screen.findByText('This chat is no longer available'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Hello')).toBeNull();
});
