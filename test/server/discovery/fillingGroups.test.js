import { randomUUID } from 'node:crypto';
import { eveningIn, listEvent } from '../../support/events.js';
import { formGroup, startGroup } from '../../support/groups.js';
import { signUp } from '../../support/people.js';
import { eventsFound, newsFor } from '../../support/search.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();

const idsOf = items => items.map(({ id }) => id);

const listShow = (artist, details) =>
  listEvent(server, { title: artist, artistNames: [artist], ...details });

const sightOf = async (member, event) => {
  const sections = await member.must.get('/discovery');
  const countIn = events =>
    events.find(({ id }) => id === event.id)?.openGroupCount;
  return {
    counts: [
      await eventsFound(member, { q: event.title }),
      sections.favourites,
      sections.nearby,
    ].map(countIn),
    hasOpenSeats: [
      await eventsFound(member, { openSeats: true }),
      await eventsFound(member, { openSeats: true, q: event.title }),
    ].map(events => idsOf(events).includes(event.id)),
    needOneMore: idsOf(
      sections.needOneMore.filter(group => group.eventId === event.id),
    ),
    groups: idsOf((await member.must.get(`/events/${event.id}`)).groups),
  };
};

test('an event lists the groups closest to confirming first, and counts those with a seat', async () => {
  const event = await listShow('Orbit');
  const ids = [];
  for (const [size, capacity] of [
    [3, 3],
    [3, 6],
    [1, 6],
    [2, 6],
  ]) {
    ids.unshift((await formGroup(server, { event, size, capacity })).group.id);
  }
  const fan = await signUp(server, { favouriteArtists: ['Orbit'] });
  expect(await sightOf(fan, event)).toEqual({
    counts: [3, 3, 3],
    hasOpenSeats: [true, true],
    needOneMore: [ids[0]],
    groups: ids,
  });

  await fan.must.post(`/groups/${ids[2]}/join`);
  expect((await sightOf(fan, event)).needOneMore).toEqual([]);
});

test('groups that need one more lead with favourite artists, then the home area', async () => {
  const pairAt = async (...show) =>
    (await formGroup(server, { event: await listShow(...show), size: 2 })).group
      .id;
  await pairAt('Far', { startsAt: eveningIn(server, 3) });
  const local = await pairAt('Near', {
    area: 'nara',
    startsAt: eveningIn(server, 4),
  });
  const loved = await pairAt('Loved');
  const fan = await signUp(server, {
    favouriteArtists: ['loved'],
    homeArea: 'nara',
  });
  const { favourites, needOneMore, nearby } = await fan.must.get('/discovery');
  expect(idsOf(needOneMore).slice(0, 2)).toEqual([loved, local]);
  expect(favourites).toMatchObject([{ title: 'Loved' }]);
  expect(nearby).toMatchObject([{ title: 'Near' }]);
});

test('a watcher is told of the next group, once', async () => {
  const event = await listShow('Beacon');
  const path = `/events/${event.id}`;
  const [watcher, quitter, starter] = await Promise.all(
    [1, 2, 3].map(() => signUp(server)),
  );
  for (const member of [watcher, watcher, quitter, starter]) {
    await member.must.put(`${path}/watch`);
  }
  await quitter.must.delete(`${path}/watch`);
  expect((await watcher.must.get(path)).isWatching).toBe(true);

  await startGroup(starter, event);
  await formGroup(server, { event, size: 1 });
  const told = member => newsFor(server, member, 'watched_group_started');
  expect(await told(watcher)).toMatchObject([
    { eventId: event.id, groupId: null },
  ]);
  expect([await told(quitter), await told(starter)]).toEqual([[], []]);
  expect((await watcher.must.get(path)).isWatching).toBe(false);
});

test.each(['blocker', 'blocked'])(
  'no count, section or notice shows the %s a hidden group',
  async role => {
    const event = await listShow(role);
    const viewer = await signUp(server, { favouriteArtists: [role] });
    const [other, friend] = [await signUp(server), await signUp(server)];
    const [blocker, blocked] =
      role === 'blocker' ? [viewer, other] : [other, viewer];
    await blocker.must.post('/blocks', { blockedId: blocked.id });
    await viewer.must.put(`/events/${event.id}/watch`);
    const group = await startGroup(other, event);
    await friend.must.post(`/groups/${group.id}/join`);

    expect(await sightOf(viewer, event)).toEqual({
      counts: [0, 0, 0],
      hasOpenSeats: [false, false],
      needOneMore: [],
      groups: [],
    });
    expect((await viewer.get(`/groups/${group.id}`)).code).toBe('not_found');
    expect(await newsFor(server, viewer, 'watched_group_started')).toEqual([]);

    await formGroup(server, { event, size: 1 });
    expect(await newsFor(server, viewer, 'watched_group_started')).toHaveLength(
      1,
    );
  },
);

test('a group past its deadline is not offered, even before the sweep', async () => {
  const event = await listShow('Dusk');
  const { group } = await formGroup(server, { event, size: 2 });
  const fan = await signUp(server, { favouriteArtists: ['Dusk'] });
  await server.clock.set(group.deadlineAt);
  expect(await sightOf(fan, event)).toMatchObject({
    counts: [0, 0, 0],
    hasOpenSeats: [false, false],
    needOneMore: [],
  });
});

test('an unknown or started event cannot be watched', async () => {
  const fan = await signUp(server);
  const { id, startsAt } = await listShow('Gone');
  await server.moveClock(startsAt);
  expect((await fan.put(`/events/${id}/watch`)).code).toBe('event_started');
  expect((await fan.put(`/events/${randomUUID()}/watch`)).code).toBe(
    'not_found',
  );
  expect((await fan.get(`/events/${randomUUID()}`)).code).toBe('not_found');
});
