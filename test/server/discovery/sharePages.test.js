import { randomUUID } from 'node:crypto';
import { listEvent } from '../../support/events.js';
import { startGroup } from '../../support/groups.js';
import { signUp } from '../../support/people.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();

const open = (path, language = 'en') =>
  server.visitor.get(path, undefined, { 'accept-language': language });

test("an event's page has preview tags and a link into the app, and its text stays text", async () => {
  const { id } = await listEvent(server, { title: '"><script>Night & Day' });
  const { body } = await open(`/share/events/${id}`);
  expect(body).toContain(
    'property="og:title" content="&quot;&gt;&lt;script&gt;Night &amp; Day"',
  );
  expect(body).toContain(`content="${server.url}/share/events/${id}"`);
  expect(body).toContain(`href="genchi://events/${id}"`);
  expect(body).not.toContain('<script');
  expect((await open(`/share/events/${id}`, 'ja')).body).toContain(
    'Genchiアプリで開く',
  );

  const picture = await fetch(body.match(/og:image" content="(.+?)"/)[1]);
  expect((await picture.text()).slice(1, 4)).toBe('PNG');
});

test("a group's page tells nothing of its members or where they meet", async () => {
  const starter = await signUp(server, { nickname: 'Hanako' });
  const event = await listEvent(server);
  const { id } = await startGroup(starter, event, {
    meetSpot: 'Gate 22',
    note: 'Red scarf',
  });
  const { body } = await open(`/share/groups/${id}`);
  expect(body).toContain(event.title);
  expect(body).toContain(`href="genchi://groups/${id}"`);
  expect(body).not.toMatch(
    new RegExp(`Hanako|Gate 22|Red scarf|${starter.id}`),
  );
});

test('an unknown link gets a page that says so', async () => {
  const { status, body } = await open(`/share/groups/${randomUUID()}`, 'ja');
  expect(status).toBe(404);
  expect(body).toContain('ページが見つかりませんでした');
  expect(body).not.toContain('genchi://');
});
