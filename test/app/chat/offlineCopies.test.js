import { DAY } from '@genchi/domain/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from '../../../src/components/common';
import {
  useChannelSummaries,
  useUnreadTotal,
} from '../../../src/features/chat/hooks/useChannelSummaries';
import { useChatSync } from '../../../src/features/chat/hooks/useChatSync';
import { useClockStore } from '../../../src/store/useClockStore';
import { ME, renderScreen, setOnline } from '../support/render';
import { socket } from '../support/socket';
import { channelList, meetup, page, REN, said } from './fixtures';

const CHANNELS = 'GET /me/channels';
const HISTORY = 'GET /channels/g1/messages';

const Summary = () => {
  useChatSync();
  return (
    <Text>{`${useUnreadTotal()} / ${useChannelSummaries().g1?.preview}`}</Text>
  );
};

/** A phone on which the chat is never opened. */
const startPhone = async (messages = [said(1, 'Secret'), said(2, 'Hello')]) => {
  const { server, world } = await renderScreen(Summary, {
    replies: {
      [CHANNELS]: channelList(messages.at(-1)),
      [HISTORY]: page(messages),
      'GET /groups/g1/meetup': meetup(),
    },
  });
  const untilSaved = check =>
    waitFor(async () => check(await world.storage.getItem('cache')));
  await untilSaved(saved => {
    expect(saved).toContain(messages.at(-2).text);
    expect(saved).toContain('Red cap');
  });
  return { server, untilSaved };
};

const isForgotten = saved => expect(saved).not.toMatch(/Secret|Hello|Red cap/);

afterEach(() => act(() => useClockStore.setState({ offset: 0 })));

test("activity updates the preview, and counts once unless it is the member's own", async () => {
  await startPhone();
  const news = said(3, 'Two\nlines', { person: REN });
  await socket.receive('channel_activity', news);
  await socket.receive('channel_activity', news);
  expect(screen.getByText('1 / Ren: Two lines')).toBeOnTheScreen();

  await socket.receive(
    'channel_activity',
    said(4, 'Mine', { senderId: ME.id, person: ME }),
  );
  expect(screen.getByText('1 / Hana: Mine')).toBeOnTheScreen();
});

test('only the last hundred messages are saved', async () => {
  const { untilSaved } = await startPhone(
    Array.from({ length: 150 }, (_, at) => said(at + 1, `Line ${at + 1}.`)),
  );

  await untilSaved(saved => {
    expect(saved).toContain('Line 51.');
    expect(saved).not.toContain('Line 50.');
  });
});

test('a removed message goes from the saved copy', async () => {
  const { server, untilSaved } = await startPhone();
  const messages = [said(1, '', { isRemoved: true }), said(2, 'Hello')];
  server.replies[CHANNELS] = channelList(messages[1], { revision: 'b' });
  server.replies[HISTORY] = ({ params }) =>
    page(params.after ? [] : messages, { revision: 'b', lastSeq: 2 });
  await socket.receive('changed', { topics: ['channels'] });

  await untilSaved(saved => expect(saved).not.toContain('Secret'));
});

test('the saved copy goes when the member is no longer in the group', async () => {
  const { server, untilSaved } = await startPhone();
  server.replies[CHANNELS] = { items: [] };
  await socket.receive('changed', { topics: ['channels'] });

  await untilSaved(isForgotten);
});

test('the saved copy goes on its date, with no network', async () => {
  const { untilSaved } = await startPhone();
  await setOnline(false);
  await act(async () => useClockStore.setState({ offset: 21 * DAY }));

  await untilSaved(isForgotten);
});
