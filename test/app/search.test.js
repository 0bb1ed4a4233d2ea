import { Refusal } from '@genchi/domain/errors';
import { formatInJapan, inJapan, japanDay } from '@genchi/domain/time';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { ArtistTagsInput } from '../../src/features/search/components/ArtistTagsInput';
import { SearchScreen } from '../../src/features/search/screens/SearchScreen';
import { listedEvent } from './support/listedEvent';
import { renderScreen, setOnline } from './support/render';

const pageOf = (...titles) => ({ items: titles.map(title => listedEvent(title)), nextCursor: null });

const openSearch = async (answer, replies) => {
  const searches = [];
  const rendered = await renderScreen(SearchScreen, {
    replies: {
      'GET /events': ({ params }) => {
        searches.push(params);
        return answer(params);
      },
      'GET /discovery': { favourites: [listedEvent('Favourite Tour')], needOneMore: [], nearby: [] },
      'GET /artists': { items: [] },
      'GET /me/notices': { ...pageOf(), unreadCount: 0 },
      ...replies,
    },
  });
  await screen.findByText('Favourite Tour');
  return { ...rendered, searches };
};

const type = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);
const press = async (role, name) => fireEventAsync.press(await screen.findByRole(role, { name }));

test('a slow reply to an earlier search never replaces a later one', async () => {
  let answerLate;
  await openSearch(({ q }) =>
    q === 'blue'
      ? new Promise(resolve => {
          answerLate = resolve;
        })
      : pageOf(`Found ${q}`),
  );
  await type('Search events', 'blue');
  await waitFor(() => expect(answerLate).toBeDefined());
  await type('Search events', 'blue comet');
  await screen.findByText('Found blue comet');

  await act(async () => answerLate(pageOf('Stale')));
  expect(screen.getByText('Found blue comet')).toBeOnTheScreen();
  expect(screen.queryByText('Stale')).toBeNull();
  expect(screen.queryByText('Favourite Tour')).toBeNull();
});

test('a half-typed kana stays in the box and out of the search', async () => {
  await openSearch(({ q }) => pageOf(`Found ${q}`));
  await type('Search events', 'よるしｋ');
  expect(await screen.findByText('Found よるし')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search events')).toHaveDisplayValue('よるしｋ');
});

test('a search that led to an event is offered again', async () => {
  const { currentRoute, navigation } = await openSearch(({ q }) => pageOf(q ? 'Night' : 'Other'));
  await type('Search events', 'ゆず');
  await fireEventAsync(screen.getByLabelText('Search events'), 'focus');
  await fireEventAsync.press(await screen.findByText('Night'));
  expect(currentRoute()).toMatchObject({ name: 'EventDetail', params: { eventId: 'Night' } });

  await act(async () => navigation.goBack());
  await press('button', 'Clear search');
  await press('button', 'ゆず');
  expect(screen.getByLabelText('Search events')).toHaveDisplayValue('ゆず');
});

test('two days in either order make a range, which joins the other filters', async () => {
  const { searches } = await openSearch(() => pageOf());
  const [first, last] = [7, 9].map(date => inJapan(Date.now()).add(1, 'month').date(date));
  await press('checkbox', 'Has open seats');
  await press('button', 'Filters');
  await press('button', 'Next month');
  await press('checkbox', formatInJapan(last, 'date', 'en'));
  await press('checkbox', formatInJapan(first, 'date', 'en'));
  await press('button', 'Show events');
  await waitFor(() =>
    expect(searches.at(-1)).toMatchObject({ from: japanDay(first), to: japanDay(last), openSeats: true }),
  );
});

test('offline, the last results stay whatever is asked for', async () => {
  await openSearch(() => pageOf('Night'));
  await setOnline(false);
  await press('checkbox', 'Today');
  expect(screen.getByText('Night')).toBeOnTheScreen();
  expect(screen.getByText('Showing your last results.')).toBeOnTheScreen();
});

test('a request that fails keeps what was typed', async () => {
  await openSearch(() => pageOf(), {
    'POST /listing-requests': () => {
      throw new Refusal('rate_limited');
    },
  });
  await press('button', 'Ask us to list it');
  await type('Artist or event', 'Paper Moon');
  await press('button', 'Send request');
  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Artist or event')).toHaveDisplayValue('Paper Moon');
});

test('favourites take a suggestion, and a name left in the box', async () => {
  let form;
  const Favourites = () => {
    form = useForm({ defaultValues: { artists: ['嵐'] } });
    return <ArtistTagsInput control={form.control} name="artists" />;
  };
  await renderScreen(Favourites, { replies: { 'GET /artists': { items: [{ name: 'SEVENTEEN' }] } } });
  await type('Favourite artists', 'セブチ');
  await press('button', 'SEVENTEEN');
  await type('Favourite artists', 'ゆず');
  await press('button', 'Remove 嵐');
  expect(form.getValues('artists')).toEqual(['SEVENTEEN', 'ゆず']);
});
