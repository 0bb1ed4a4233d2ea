import { eventInput } from '@genchi/domain/events';
import { parseInput } from '@genchi/domain/fields';
import { foldText } from '@genchi/domain/fold';
import { DAY, HOUR, japanDay } from '@genchi/domain/time';
import fc from 'fast-check';
import { insertEvents } from '../../../server/features/listings/insertEvents.js';
import {
  searchEvents,
  searchListings,
} from '../../../server/features/search/searchEvents.js';
import { inTransaction } from '../../../server/platform/database.js';
import { eveningIn, listEvent } from '../../support/events.js';
import { signUpOperator } from '../../support/people.js';
import { eventsFound, searchFor, titlesFound } from '../../support/search.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();
const seed = 808;

// Few enough letters that words often match, in all the forms that folding joins.
const word = (maxLength, letters = 'aAａébbあアｱかがｶ嵐夜𠮷세1１ー') =>
  fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength });
const field = fc
  .tuple(word(6), word(2, ' ・_\\!'), word(4))
  .map(parts => parts.join(''));
const area = fc.constantFrom('tokyo', 'osaka', 'mie');
const category = fc.constantFrom('concert', 'festival');

let operator;
let events;

const idsOf = items => items.map(({ id }) => id);

beforeAll(async () => {
  operator = await signUpOperator(server);
  const listings = fc
    .sample(
      fc.record({
        title: field,
        venueName: field,
        artistNames: fc.array(field, { maxLength: 2 }),
        keywords: fc.array(word(3), { maxLength: 2 }),
        area,
        category,
        slot: fc.nat(250),
        hours: fc.integer({ min: 1, max: 24 }),
      }),
      { seed, numRuns: 400, unbiased: true },
    )
    .map(({ slot, hours, ...listing }) => {
      const start = eveningIn(server, 2).getTime() + slot * 5 * HOUR;
      return parseInput(eventInput, {
        ...listing,
        startsAt: new Date(start),
        endsAt: new Date(start + hours * HOUR),
      });
    });
  events = await inTransaction(server.services, tx =>
    insertEvents(tx, operator.id, listings),
  );
  events.sort((a, b) => a.startsAt - b.startsAt || (a.id < b.id ? -1 : 1));
});

const plainScan = query =>
  events.filter(event => {
    const fields = [
      event.title,
      event.venueName,
      ...event.artistNames,
      ...event.keywords,
    ].map(foldText);
    return (
      query.q
        .split(' ')
        .every(typed => fields.some(text => text.includes(foldText(typed)))) &&
      (!query.area || event.area === query.area) &&
      (!query.category || event.category === query.category) &&
      (!query.from || japanDay(event.endsAt - 1) >= query.from) &&
      (!query.to || japanDay(event.startsAt) <= query.to)
    );
  });

test('every page of an indexed search adds up to a plain scan of the folded text', async () => {
  const day = (min, max) =>
    fc.integer({ min, max }).map(days => japanDay(eveningIn(server, days)));
  const query = fc.record(
    {
      q: fc.array(word(3), { maxLength: 2 }).map(words => words.join(' ')),
      area,
      category,
      from: day(0, 25),
      to: day(25, 60),
    },
    { requiredKeys: ['q'] },
  );
  const knownTitle = fc.constantFrom(
    ...events.map(({ title }) => ({ q: title })),
  );
  await fc.assert(
    fc.asyncProperty(fc.oneof(query, query, knownTitle), async wanted => {
      expect(idsOf(await eventsFound(operator, wanted))).toEqual(
        idsOf(plainScan(wanted)),
      );
    }),
    { seed, numRuns: 120 },
  );
});

test.each(['嵐', 'ゆず'])('%s is looked up in the token index', async q => {
  let plan;
  const explain = async (sql, values) => {
    plan = JSON.stringify(
      await server.db.all(`EXPLAIN ANALYZE ${sql}`, values),
    );
    return [];
  };
  await searchEvents(
    { ...server.services, db: { all: explain } },
    operator.id,
    { q },
  );
  expect(plan).toContain('Bitmap Index Scan on event_search_tokens');
  expect(plan).not.toContain('Seq Scan on event_search');
});

test('a listing added between two pages shifts neither', async () => {
  const first = (await searchFor(operator, { q: 'a' })).body;
  await listEvent(server, { startsAt: eveningIn(server, 1) });
  const rest = await eventsFound(operator, {
    q: 'a',
    cursor: first.nextCursor,
  });
  expect(idsOf([...first.items, ...rest])).toEqual(
    idsOf(plainScan({ q: 'a' })),
  );
});

test('only operators find a cancelled event', async () => {
  const { id } = await listEvent(server, { title: 'Typhoon' });
  await operator.must.post(`/operator/events/${id}/cancel`, { note: 'Storm' });
  expect(await titlesFound(operator, { q: 'typhoon' })).toEqual([]);
  const { items } = await searchListings(server.services, { q: 'typhoon' });
  expect(idsOf(items)).toEqual([id]);
});

test('only operators find what is over, latest first', async () => {
  await server.advanceClock(70 * DAY);
  expect(await titlesFound(operator, { q: '嵐' })).toEqual([]);

  const past = cursor =>
    searchListings(server.services, { q: '嵐', when: 'past', cursor });
  const first = await past();
  const second = await past(first.nextCursor);
  expect(idsOf([...first.items, ...second.items])).toEqual(
    idsOf(plainScan({ q: '嵐' }).reverse().slice(0, 40)),
  );
});
