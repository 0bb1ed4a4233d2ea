import { DAY } from '@genchi/domain/time';
import { TEST_CARDS } from '../../stand-ins/testCards.js';
import { eveningIn, listEvent } from '../../support/events.js';
import { cancel, formGroup, join, leave } from '../../support/groups.js';
import { signUp, signUpOperator } from '../../support/people.js';
import { asCsv, HEADER, tourRows } from '../../support/spreadsheets.js';

const LISTS = [
  'audit',
  'home',
  'queue',
  'payments',
  'events',
  'requests',
  'artists',
  'refused-words',
];

const SHOWS = [
  [
    '星屑シアター 全国ツアー「夜明けのパレード」',
    ['星屑シアター'],
    'concert',
    '日本武道館',
    'tokyo',
  ],
  [
    'SUMMER WAVE DAY 1',
    ['Blue Comet', '月灯り', 'NEON PARADE'],
    'festival',
    '舞洲スポーツアイランド',
    'osaka',
  ],
  [
    'ルナ生誕祭 コラボカフェ',
    ['ルナ'],
    'fan_activity',
    'カフェ・ミルキーウェイ',
    'aichi',
  ],
  [
    '長'.repeat(120),
    ['W'.repeat(60)],
    'entertainment',
    '場'.repeat(80),
    'kagoshima',
  ],
];

const fillService = async (server, operator) => {
  const events = [];
  for (const [title, artistNames, category, venueName, area] of SHOWS) {
    const event = await listEvent(server, {
      title,
      artistNames,
      category,
      venueName,
      area,
      keywords: ['ほしくず'],
      startsAt: eveningIn(server, 20),
    });
    await server.advanceClock(3 * DAY);
    events.push(await formGroup(server, { event }));
  }
  const [{ event, group, members }] = events;
  const dropped = await formGroup(server, { event, size: 1 });
  await cancel(dropped.members[0], dropped.group);

  const member = await signUp(server, {
    nickname: 'みさき',
    favouriteArtists: ['星屑シアター', 'ルナ'],
    card: TEST_CARDS.refundFails,
  });
  await join(member, group);
  await members[0].must.post('/reports', {
    targetUserId: member.id,
    groupId: group.id,
    reason: 'other',
    details: 'チケットの売買を持ちかけられました。',
  });
  await leave(member, group);
  await member.must.post('/listing-requests', {
    title: '月灯り 冬のホールツアー',
  });
  for (const word of ['出会い目的', 'LINE交換', '副業']) {
    await operator.must.post('/operator/refused-words', { word });
  }
  await operator.must.post(`/operator/events/${events[2].event.id}/cancel`, {
    note: '主催者が中止を発表',
  });
  await server.advanceClock(DAY);
  return { event, member };
};

/** Walks every page of the console, empty and then full, calling `look(name, page)` at each. */
export const walkConsole = async ({ server, openConsole }, look) => {
  const visitor = await openConsole({});
  await visitor.getByRole('textbox').waitFor();
  await look('sign-in', visitor);

  const operator = await signUpOperator(server);
  const page = await openConsole({ operator });
  const show = async (name, path, act) => {
    await page.goto(`/console/${path === 'home' ? '' : path}`);
    await page.getByRole('heading', { level: 1 }).waitFor();
    await act?.();
    await page.locator('.spinner').first().waitFor({ state: 'detached' });
    await look(name, page);
  };
  const press = (selector, role) => async () => {
    await page.locator(selector).first().click();
    await page.getByRole(role).first().waitFor();
  };
  const upload = rows => async () => {
    await page.locator('[type=file]').setInputFiles({
      name: 'tour.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(asCsv(rows)),
    });
    await page.getByRole('table').waitFor();
  };

  for (const list of LISTS) {
    await show(`${list}-empty`, list);
  }
  await show('members-empty', 'members?q=nobody');
  await show('import-empty', 'import');
  await show('new-event', 'events/new', press('[type=submit]', 'alert'));

  const { event, member } = await fillService(server, operator);
  for (const list of [...LISTS, 'members']) {
    await show(list, list);
  }
  await show('case', `queue/${member.id}`);
  await show('member', `members/${member.id}`);
  await show('event', `events/${event.id}`);
  await show('event-cancel', `events/${event.id}`, press('.danger', 'dialog'));
  await show('event-edit', `events/${event.id}/edit`);
  await show('event-copy', `events/${event.id}/copy`);
  await show('import', 'import', upload(tourRows(server, '髙橋ツアーⅢ', 4)));
  await show(
    'import-errors',
    'import',
    upload([
      HEADER,
      ['', '', 'live', 'Hall', '横浜', '8/9/2031 18:00', '21:00'],
    ]),
  );
};
