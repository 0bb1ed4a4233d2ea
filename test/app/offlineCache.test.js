import { Refusal } from '@genchi/domain/errors';
import { waitFor } from '@testing-library/react-native';
import { CACHE_LIMITS, keepCacheIn } from '../../src/services/offlineCache';
import { queryClient } from '../../src/services/queryClient';
import { createWorld } from './support/render';

const range = length => Array.from({ length }, (_, at) => at);

const save = (queryKey, data, age = 0) =>
  queryClient.setQueryData(queryKey, data, { updatedAt: Date.now() - age });

const failToRefresh = (queryKey, code) =>
  queryClient.prefetchQuery({
    queryKey,
    retry: false,
    queryFn: () => Promise.reject(new Refusal(code)),
  });

const saved = (...queryKey) => queryClient.getQueryData(queryKey);

/** Runs `browse`, then leaves the client holding only what a new process would find. */
const restartAfter = async (browse, alterStored = stored => stored) => {
  const { storage } = createWorld();
  const [stopFirst, firstRestored] = keepCacheIn(storage);
  await firstRestored;
  await browse();
  save(['last'], 'end of the visit');
  await waitFor(async () =>
    expect(await storage.getItem('cache')).toContain('end of the visit'),
  );
  stopFirst();
  queryClient.clear();
  await storage.setItem('cache', alterStored(await storage.getItem('cache')));

  const [stop, restored] = keepCacheIn(storage);
  await restored;
  stop();
};

test('many searches keep only the newest, and never push out a chat', async () => {
  await restartAfter(() => {
    save(['chat', 'g1'], 'see you at gate 22', 60_000);
    range(40).forEach(n => save(['events', n], 'results', (40 - n) * 1000));
  });
  expect(queryClient.getQueriesData({ queryKey: ['events'] })).toHaveLength(
    CACHE_LIMITS.queriesPerTopic,
  );
  expect(saved('events', 39)).toBe('results');
  expect(saved('chat', 'g1')).toBe('see you at gate 22');
});

test('long lists are trimmed', async () => {
  await restartAfter(async () => {
    save(['notices'], { pages: range(9), pageParams: range(9) });
    await queryClient.prefetchQuery({
      queryKey: ['chat'],
      queryFn: () => ({ messages: range(9) }),
      meta: { keepLast: { messages: 2 } },
    });
  });
  expect(saved('notices')).toEqual({ pages: [0, 1, 2], pageParams: [0, 1, 2] });
  expect(saved('chat')).toEqual({ messages: [7, 8] });
});

test('when space runs out the oldest goes, but never the account', async () => {
  const large = 'あ'.repeat(CACHE_LIMITS.characters * 0.4);
  await restartAfter(() => {
    save(['me'], large, 30_000);
    save(['event', 'older'], large, 20_000);
    save(['event', 'newer'], large, 10_000);
  });
  expect(
    [saved('me'), saved('event', 'older'), saved('event', 'newer')].map(
      Boolean,
    ),
  ).toEqual([true, false, true]);
});

test('a reply outlives a failed refresh, but not its age limit or word that it is gone', async () => {
  await restartAfter(async () => {
    save(['group', 'unreachable'], 'kept', 1000);
    save(['group', 'gone'], 'dropped', 1000);
    save(['group', 'old'], 'dropped', CACHE_LIMITS.age + 1000);
    await failToRefresh(['group', 'unreachable'], 'no_reply');
    await failToRefresh(['group', 'gone'], 'not_found');
  });
  expect(queryClient.getQueriesData({ queryKey: ['group'] })).toEqual([
    [['group', 'unreachable'], 'kept'],
  ]);
});

test('a cache of another version is thrown away', async () => {
  await restartAfter(
    () => save(['me'], 'old shape'),
    stored => JSON.stringify({ ...JSON.parse(stored), buster: '0' }),
  );
  expect(saved('me')).toBeUndefined();
});
