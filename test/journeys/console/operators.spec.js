import { japanDay } from '@genchi/domain/time';
import { eveningIn, listEvent } from '../../support/events.js';
import { feeStates, formGroup, join } from '../../support/groups.js';
import { signUp, signUpOperator } from '../../support/people.js';
import { noticeKindsOf } from '../../support/safety.js';
import { expect, test } from '../support/fixtures.js';
import { expectToast, fill, press } from './steps.js';

test('only an operator signs in, and lands on the bookmarked page', async ({
  server,
  openConsole,
}) => {
  const [member, operator] = await Promise.all([
    signUp(server),
    signUpOperator(server),
    listEvent(server),
  ]);
  const page = await openConsole({ path: '/events?q=comet' });
  const signInAs = async ({ email }) => {
    await fill(page, { 'Email address': email });
    await press(page, 'Send code');
    await page.getByText('Check your email').waitFor();
    await fill(page, { Code: server.mailbox.lastCode(email) });
    await press(page, 'Sign in');
  };

  await signInAs(member);
  await expect(page.getByRole('alert')).toContainText('permission');
  await press(page, 'Get a new code');
  await signInAs(operator);
  await expect(page.getByRole('searchbox')).toHaveValue('comet');
  await expect(page.getByText('Blue Comet Arena Tour')).toBeVisible();

  await press(page, '日本語');
  await page.reload();
  await press(page, 'ログアウト');
  await expect(page.getByRole('heading')).toHaveText('ログイン');
});

test('a fee is refunded by hand, and markup stays text all the way', async ({
  server,
  openConsole,
}) => {
  const markup = '<img src=x><i>a</i>';
  const event = await listEvent(server, { title: markup });
  const [{ group }, member, operator] = await Promise.all([
    formGroup(server, { event, size: 2 }),
    signUp(server, { nickname: markup }),
    signUpOperator(server),
  ]);
  await join(member, group);

  const page = await openConsole({ operator, path: '/members' });
  await page.getByRole('searchbox').fill(member.email);
  await expect(page.locator('tbody tr')).toHaveCount(1);
  await press(page, markup);
  await press(page, 'Refund');
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByRole('definition')).toHaveText([markup, markup]);
  await fill(dialog, { Reason: markup });
  await press(dialog, 'Refund');
  await expect(page.getByText('Refunded', { exact: true })).toBeVisible();
  expect(await feeStates([member])).toEqual(['refunded']);

  await press(page.getByRole('navigation'), 'Audit log');
  await expect(page.getByRole('row', { name: 'Refunded a fee' })).toContainText(
    markup,
  );
  await expect(page.locator('main img, main i')).toHaveCount(0);
});

test('one request is listed and another declined, and the member hears of both', async ({
  server,
  openConsole,
}) => {
  const [member, operator] = await Promise.all([
    signUp(server),
    signUpOperator(server),
  ]);
  const day = japanDay(eveningIn(server, 5));
  await member.must.post('/listing-requests', {
    title: 'Night Parade',
    area: 'osaka',
    day,
  });
  await member.must.post('/listing-requests', { title: 'A rumour' });
  const page = await openConsole({ operator, path: '/requests' });

  await press(page.getByRole('row', { name: 'A rumour' }), 'Decline');
  await press(page.getByRole('dialog'), 'Decline');
  await expect(page.locator('tbody tr')).toHaveText([/Night Parade/]);
  await press(page, 'List it');
  await fill(page, { Venue: 'Harbour Arena', Starts: '18:00', Ends: '21:00' });
  await press(page, 'List event');

  await expect(page.getByText('No requests are waiting')).toBeVisible();
  await expect
    .poll(() => noticeKindsOf(member))
    .toEqual(['request_listed', 'request_declined']);
});

test('aliases survive a stray Escape, and are saved', async ({
  server,
  openConsole,
}) => {
  const [operator, event] = await Promise.all([
    signUpOperator(server),
    listEvent(server),
  ]);
  const page = await openConsole({ operator, path: '/artists' });
  await press(page, 'Edit aliases');
  await page.keyboard.insertText('ブルコメ');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Escape');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await operator.must.get('/events?q=ぶるこめ')).items).toMatchObject([
    { id: event.id },
  ]);
});

test('the Enter that confirms Japanese input submits nothing', async ({
  server,
  openConsole,
}) => {
  const operator = await signUpOperator(server);
  const page = await openConsole({ operator, path: '/refused-words' });
  const ime = await page.context().newCDPSession(page);
  const words = async () =>
    (await operator.must.get('/operator/refused-words')).items.map(
      ({ word }) => word,
    );

  await page.getByRole('textbox').focus();
  await ime.send('Input.imeSetComposition', {
    text: 'かんゆう',
    selectionStart: 4,
    selectionEnd: 4,
  });
  await page.keyboard.press('Enter');
  await ime.send('Input.insertText', { text: '勧誘' });
  await page.keyboard.press('Enter');
  await page.getByLabel('Remove 勧誘').waitFor();
  expect(await words()).toEqual(['勧誘']);

  await press(page, 'Remove 勧誘');
  await expectToast(page, 'Word removed');
  expect(await words()).toEqual([]);
});
