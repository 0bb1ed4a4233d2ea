import AxeBuilder from '@axe-core/playwright';
import { formGroup } from '../support/groups.js';
import { signUp, signUpOperator } from '../support/people.js';
import { decide, report, say } from '../support/safety.js';
import { expect, test } from './support/fixtures.js';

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
