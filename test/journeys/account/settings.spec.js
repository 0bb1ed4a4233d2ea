import { signUp } from '../../support/people.js';
import { expect, test } from '../support/fixtures.js';
import { press, tab } from './steps.js';

const everythingStored = async phone =>
  JSON.stringify(await phone.context().storageState({ indexedDB: true }));

test('switching language changes the app and the account, and outlasts a restart', async ({
  server,
  openPhone,
}) => {
  const member = await signUp(server);
  const phone = await openPhone({ member });
  await tab(phone, 'Profile').click();
  await phone.text('Language').click();
  await phone.getByRole('radio', { name: '日本語' }).click();

  await expect(
    phone.getByRole('heading', { name: 'マイページ' }),
  ).toBeVisible();
  await expect(phone.getByRole('dialog')).toBeHidden();
  await expect
    .poll(() => member.must.get('/me'))
    .toMatchObject({ language: 'ja' });

  await phone.reload();
  await expect(phone.getByRole('tab', { name: '探す' })).toBeVisible();
});

test('a restart that cannot reach the server stays signed in', async ({
  server,
  openPhone,
}) => {
  const member = await signUp(server, { nickname: 'Hana' });
  const phone = await openPhone({ member });
  await expect.poll(() => everythingStored(phone)).toContain(member.email);

  await phone.route(
    url => !url.pathname.startsWith('/preview/'),
    route => route.abort(),
  );
  await phone.reload();
  await tab(phone, 'Profile').click();
  await phone.context().setOffline(true);

  await expect(phone.text('Hana')).toBeVisible();
  await expect(phone.getByRole('alert')).toContainText("You're offline.");
});

test('signing out revokes the session and clears the phone', async ({
  server,
  openPhone,
}) => {
  const member = await signUp(server);
  const phone = await openPhone({ member });
  await tab(phone, 'Profile').click();
  await expect.poll(() => everythingStored(phone)).toContain(member.email);

  await press(phone, 'profile:signOut.action');
  await press(phone, 'profile:signOut.confirm');

  await expect(phone.button('Continue with email')).toBeVisible();
  expect(await phone.text('Please sign in again.').count()).toBe(0);
  await expect.poll(() => member.get('/me')).toMatchObject({ status: 401 });
  await expect.poll(() => everythingStored(phone)).not.toContain(member.email);
  expect(await everythingStored(phone)).not.toContain(member.token);
});
