import { formatInJapan, inJapan, japanDay } from '@genchi/domain/time';
import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { ArtistTagsInput } from '../../src/features/search/components/ArtistTagsInput';
import { SearchScreen } from '../../src/features/search/screens/SearchScreen';
import { fill, tap } from './support/gestures';
import { listedEvent } from './support/listedEvent';
import { renderScreen, setOnline } from './support/render';
import { refuse } from './support/scriptedServer';

const pageOf = (...titles) => ({
  items: titles.map(title => listedEvent(title)),
  nextCursor: null,
});

const openSearch = async (answer, replies) => {
  const searches = [];
  const rendered = await renderScreen(SearchScreen, {
    replies: {
      'GET /events': ({ params }) => {
        searches.push(params);
        return answer(params);
      },
      'GET /discovery': {
        favourites: [listedEvent('Favourite Tour')],
        needOneMore: [],
        nearby: [],
      },
      'GET /artists': { items: [] },
      'GET /me/notices': { ...pageOf(), unreadCount: 0 },
      ...replies,
    },
  });
  await screen.findByText('Favourite Tour');
  return { ...rendered, searches };
};

test('a slow reply to an earlier search never replaces a later one', async () => {
  let answerLate;
  await openSearch(({ q }) =>
    q === 'blue'
      ? new Promise(resolve => {
          answerLate = resolve;
        })
      : pageOf(`Found ${q}`),
  );
  await fill('Search events', 'blue');
  await waitFor(() => expect(answerLate).toBeDefined());
  await fill('Search events', 'blue comet');
  await screen.findByText('Found blue comet');

  await act(async () => answerLate(pageOf('Stale')));
  expect(screen.getByText('Found blue comet')).toBeOnTheScreen();
  expect(screen.queryByText('Stale')).toBeNull();
  expect(screen.queryByText('Favourite Tour')).toBeNull();
});

test('a half-typed kana stays in the box and out of the search', async () => {
  await openSearch(({ q }) => pageOf(`Found ${q}`));
  await fill('Search events', 'よるしｋ');
  expect(await screen.findByText('Found よるし')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search events')).toHaveDisplayValue('よるしｋ');
});

test('a search that led to an event is offered again', async () => {
  const { currentRoute, navigation } = await openSearch(({ q }) =>
    pageOf(q ? 'Night' : 'Other'),
  );
  await fill('Search events', 'ゆず');
  await fireEventAsync(screen.getByLabelText('Search events'), 'focus');
  await fireEventAsync.press(await screen.findByText('Night'));
  expect(currentRoute()).toMatchObject({
    name: 'EventDetail',
    params: { eventId: 'Night' },
  });

  await act(async () => navigation.goBack());
  await tap('Clear search');
  await tap('ゆず');
  expect(screen.getByLabelText('Search events')).toHaveDisplayValue('ゆず');
});

test('two days in either order make a range, which joins the other filters', async () => {
  const { searches } = await openSearch(() => pageOf());
  const [first, last] = [7, 9].map(date =>
    inJapan(Date.now()).add(1, 'month').date(date),
  );
  await tap('Has open seats', 'checkbox');
  await tap('Filters');
  await tap('Next month');
  await tap(formatInJapan(last, 'date', 'en'), 'checkbox');
  await tap(formatInJapan(first, 'date', 'en'), 'checkbox');
  await tap('Show events');
  await waitFor(() =>
    expect(searches.at(-1)).toMatchObject({
      from: japanDay(first),
      to: japanDay(last),
      openSeats: true,
    }),
  );
});

test('offline, the last results stay whatever is asked for', async () => {
  await openSearch(() => pageOf('Night'));
  await setOnline(false);
  await tap('Today', 'checkbox');
  expect(screen.getByText('Night')).toBeOnTheScreen();
  expect(screen.getByText('Showing your last results.')).toBeOnTheScreen();
});

test('a request that fails keeps what was typed', async () => {
  await openSearch(() => pageOf(), {
    'POST /listing-requests': refuse('rate_limited'),
  });
  await tap('Ask us to list it');
  await fill('Artist or event', 'Paper Moon');
  await tap('Send request');
  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Artist or event')).toHaveDisplayValue(
    'Paper Moon',
  );
});

test('favourites take a suggestion, and a name left in the box', async () => {
  let form;
  const Favourites = () => {
    form = useForm({ defaultValues: { artists: ['嵐'] } });
    return <ArtistTagsInput control={form.control} name="artists" />;
  };
  await renderScreen(Favourites, {
    replies: { 'GET /artists': { items: [{ name: 'SEVENTEEN' }] } },
  });
  await fill('Favourite artists', 'セブチ');
  await tap('SEVENTEEN');
  await fill('Favourite artists', 'ゆず');
  await tap('Remove 嵐');
  expect(form.getValues('artists')).toEqual(['SEVENTEEN', 'ゆず']);
});
