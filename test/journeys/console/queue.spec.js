import AxeBuilder from '@axe-core/playwright';
import { PAGE_SIZE } from '../../../server/platform/paging.js';
import { formGroup } from '../../support/groups.js';
import { signUp, signUpOperator } from '../../support/people.js';
import {
  addPhoto,
  decide,
  readAll,
  report,
  say,
  signUpSeveral,
} from '../../support/safety.js';
import { expect, test } from '../support/fixtures.js';
import { press } from './steps.js';

const reportedMember = async (server, profile) => {
  const member = await signUp(server, profile);
  await report(await signUp(server), member);
  return member;
};

test('the queue is cleared from the keyboard, and confirming Japanese input submits nothing', async ({
  server,
  openConsole,
}) => {
  const first = await reportedMember(server, {
    nickname: 'First',
    language: 'ja',
  });
  const second = await reportedMember(server, { nickname: 'Second' });
  const desk = await openConsole({
    operator: await signUpOperator(server),
    path: '/queue',
  });
  await desk.getByRole('link', { name: 'Start from the top' }).press('Enter');

  await expect(desk.getByRole('radiogroup')).toBeFocused();
  await desk.keyboard.press('2');
  const message = desk.getByLabel('Message to the member');
  await expect(message).toBeFocused();
  await expect(message).toHaveValue(/嫌がらせ/);
  await message.dispatchEvent('keydown', {
    key: 'Enter',
    ctrlKey: true,
    isComposing: true,
  });
  await desk.keyboard.insertText('次は利用停止です。');
  await desk.keyboard.press('Control+Enter');

  await expect(desk.getByRole('heading', { name: 'Second' })).toBeVisible();
  await expect(desk.getByRole('radiogroup')).toBeFocused();
  await desk.keyboard.press('1');
  await desk.keyboard.press('Control+Enter');

  await expect(desk.getByText('No reports are waiting')).toBeVisible();
  expect((await first.must.get('/me/sanction')).sanction.note).toMatch(
    /嫌がらせ.*次は利用停止です。$/,
  );
  expect((await second.must.get('/me')).status).toBe('active');
});

test('Skip goes round the queue, and asks before it drops a note', async ({
  server,
  openConsole,
}) => {
  await reportedMember(server, { nickname: 'First' });
  await reportedMember(server, { nickname: 'Second' });
  const operator = await signUpOperator(server);
  const desk = await openConsole({ operator, path: '/queue' });
  await press(desk, 'Start from the top');
  const person = desk.getByRole('heading', { level: 1 });

  await desk.getByLabel('Note').fill('Ask a colleague');
  await press(desk, 'Skip for now');
  await press(desk, 'Discard');
  await expect(person).toHaveText('Second');

  await expect(desk.getByRole('radiogroup')).toBeFocused();
  await desk.keyboard.press('s');
  await expect(person).toHaveText('First');
  expect((await operator.must.get('/operator/reports')).items).toHaveLength(2);
});

test("Skip goes on past the queue's first page, and from a bookmarked case", async ({
  server,
  openConsole,
}) => {
  const members = await signUpSeveral(server, PAGE_SIZE + 2);
  await Promise.all(
    members.map((member, at) => report(members.at(at - 1), member)),
  );
  const operator = await signUpOperator(server);
  const queue = await readAll(operator, '/operator/cases');
  const caseAt = place => `/queue/${queue[place].person.id}`;
  const desk = await openConsole({ operator, path: caseAt(PAGE_SIZE - 1) });
  const skipTo = async place => {
    await expect(desk.getByRole('radiogroup')).toBeFocused();
    await press(desk, 'Skip for now');
    await expect(desk).toHaveURL(`/console${caseAt(place)}`);
  };

  await skipTo(PAGE_SIZE);
  await desk.reload();
  await skipTo(PAGE_SIZE + 1);
  await skipTo(0);
});

test('a message, a note and a photo are removed, and the case stays open', async ({
  server,
  openConsole,
}) => {
  const {
    group,
    members: [ben, aoi],
  } = await formGroup(server, { size: 2, note: 'Singles only' });
  await addPhoto(ben);
  for (const text of ['One', 'Two', 'Three', 'Four']) {
    await say(aoi, group, text);
  }
  const { id: messageId } = await say(ben, group, 'Are you single?');
  await report(aoi, ben, { groupId: group.id, messageId });
  await report(aoi, ben, { groupId: group.id, subject: 'note' });
  const desk = await openConsole({
    operator: await signUpOperator(server),
    path: `/queue/${ben.id}`,
  });
  const remove = async label => {
    await press(desk, label);
    await press(desk.getByRole('dialog'), 'Remove');
    await expect(
      desk.getByRole('button', { name: label, exact: true }),
    ).toHaveCount(0);
    await expect(desk.getByRole('radiogroup')).toBeFocused();
  };

  await expect(desk.getByText('Are you single?')).toBeInViewport();
  await desk.getByRole('button', { name: 'Show all' }).click();
  await expect(desk.getByText('One', { exact: true })).toBeVisible();
  await remove('Remove');
  await expect(desk.getByText('No longer in the chat')).toBeVisible();
  await remove('Remove note');
  await remove('Remove photo');

  const chat = await aoi.must.get(`/channels/${group.id}/messages`);
  expect(JSON.stringify(chat)).not.toContain('Are you single?');
  expect((await aoi.must.get(`/groups/${group.id}`)).note).toBe('');
  expect((await ben.must.get('/me')).avatarUrl).toBeNull();
  await expect(desk.getByRole('figure')).toContainText([
    'Are you single?',
    'Singles only',
  ]);
  await expect(desk.getByText('2 open reports')).toBeVisible();
  await expect(desk.getByRole('link', { name: 'Reports 1' })).toBeVisible();
});

test('an operator who comes second is told so, and sees what was done', async ({
  server,
  openConsole,
}) => {
  const member = await reportedMember(server);
  const desk = await openConsole({
    operator: await signUpOperator(server),
    path: `/queue/${member.id}`,
  });
  await desk.getByRole('radio', { name: 'Ban' }).check();
  await decide(await signUpOperator(server), 'warn', member, 'First warning.');
  await desk.getByRole('button', { name: 'Ban and next' }).click();

  await expect(desk.getByRole('alert')).toContainText('already been handled');
  await expect(desk.getByRole('region', { name: 'History' })).toContainText(
    'First warning.',
  );
  expect((await member.must.get('/me')).status).toBe('warned');
});

test("markup in members' text shows as text on an accessible case screen", async ({
  server,
  openConsole,
}) => {
  const markup = place => `<img src=${place}>`;
  const {
    group,
    members: [ben, aoi],
  } = await formGroup(server, { size: 2, note: markup('note') });
  await ben.must.patch('/me', {
    nickname: markup('name'),
    favouriteArtists: [markup('artist')],
  });
  await say(ben, group, markup('chat'));
  await report(aoi, ben, { groupId: group.id, details: markup('details') });
  const desk = await openConsole({
    operator: await signUpOperator(server),
    path: `/queue/${ben.id}`,
  });

  for (const place of ['name', 'artist', 'note', 'chat', 'details']) {
    await expect(desk.getByRole('main')).toContainText(markup(place));
  }
  await expect(desk.locator('main img')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page: desk })
    .include('main')
    .analyze();
  expect(violations).toEqual([]);
});
