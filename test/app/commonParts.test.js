import { FlashList } from '@shopify/flash-list';
import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import { Button, PagedList, Text } from '../../src/components/common';
import { TONES } from '../../src/components/common/tones';
import { THEMES } from '../../src/constants/theme';
import { useAction } from '../../src/hooks/useAction';
import { usePagedQuery } from '../../src/hooks/usePagedQuery';
import { api } from '../../src/services/api';
import { noteServerTime, serverNow } from '../../src/store/useClockStore';
import { tap } from './support/gestures';
import { renderScreen, setOnline } from './support/render';
import { refuse } from './support/scriptedServer';
import { socket } from './support/socket';

const PayScreen = () => {
  const pay = useAction(() => api.post('/pay'));
  return <Button title="Pay" variant="pay" busy={pay.busy} onPress={pay.run} />;
};

const ListScreen = () => {
  const query = usePagedQuery({
    queryKey: ['rows'],
    retry: false,
    fetchPage: ({ cursor }) => api.get('/rows', { params: { cursor } }),
  });
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      empty={<Text>No rows</Text>}
    />
  );
};

const pageOf = (id, nextCursor = null) => ({ items: [{ id }], nextCursor });

const luminance = hex =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, at) => {
    const level = parseInt(hex.slice(1 + 2 * at, 3 + 2 * at), 16) / 255;
    return (
      sum +
      weight *
        (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4)
    );
  }, 0.05);

const contrast = (...pair) =>
  Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance));

test('a double tap acts once', async () => {
  const { server } = await renderScreen(PayScreen, {
    replies: { 'POST /pay': '' },
  });
  const button = await screen.findByRole('button', { name: 'Pay' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(server.bodiesSentTo('POST /pay')).toHaveLength(1);
});

test('a list that failed says why, says when it is offline, and can be tried again', async () => {
  const { server } = await renderScreen(ListScreen, {
    replies: { 'GET /rows': refuse('no_reply') },
  });
  expect(await screen.findByText(/couldn't reach Genchi/)).toBeOnTheScreen();
  await setOnline(false);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  await setOnline(true);
  await screen.findByText(/couldn't reach Genchi/);

  server.replies['GET /rows'] = { items: [], nextCursor: null };
  await tap('Try again');
  expect(await screen.findByText('No rows')).toBeOnTheScreen();
});

test('a list pages, and keeps its rows when a refresh fails', async () => {
  const { server } = await renderScreen(ListScreen, {
    replies: {
      'GET /rows': ({ params }) =>
        params.cursor ? pageOf('second') : pageOf('first', 'more'),
    },
  });
  await screen.findByText('first');
  await fireEventAsync(screen.UNSAFE_getByType(FlashList.type), 'endReached');
  await screen.findByText('second');

  server.replies['GET /rows'] = refuse('no_reply');
  await socket.receive('changed', { topics: ['rows'] });
  expect(await screen.findByText(/Showing what was saved/)).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('a change announced during the first fetch is not lost', async () => {
  let reply;
  const { server } = await renderScreen(ListScreen, {
    replies: { 'GET /rows': () => new Promise(resolve => (reply = resolve)) },
  });
  await server.asked('GET /rows');

  server.replies['GET /rows'] = pageOf('after');
  await socket.receive('changed', { topics: ['rows'] });
  await act(async () => reply(pageOf('before')));
  expect(await screen.findByText('after')).toBeOnTheScreen();
});

test("the app's clock follows the server's Date header", () => {
  noteServerTime('Sat, 08 Aug 2020 07:00:00 GMT');
  noteServerTime(undefined);
  expect(new Date(serverNow()).toISOString()).toMatch(/^2020-08-08T07:0/);
});

test.each(Object.keys(THEMES))(
  'text keeps a contrast of 4.5 in the %s theme',
  name => {
    const { colors } = THEMES[name];
    const pairs = [
      ...['page', 'groupedPage', 'surface', 'fill', 'blush'].flatMap(tint =>
        ['text', 'secondary', 'accent'].map(ink => ({ ink, tint })),
      ),
      ...['page', 'surface'].map(tint => ({ ink: 'error', tint })),
      ...['accentFill', 'gradientEnd', 'errorFill'].map(tint => ({
        ink: 'onAccent',
        tint,
      })),
      ...Object.values(TONES),
    ];
    expect(
      pairs.filter(
        ({ ink, tint }) => contrast(colors[ink], colors[tint]) < 4.5,
      ),
    ).toEqual([]);
  },
);
