import { HOUR } from '@genchi/domain/time';
import { TEST_CARDS } from '../stand-ins/testCards.js';
import { formGroup } from '../support/groups.js';
import { signUp } from '../support/people.js';
import { expect, test } from './support/fixtures.js';

const openFromProfile = async (phone, name) => {
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await phone.getByRole('button', { name }).click();
};

const enterCard = async (phone, number) => {
  await phone.getByLabel('Card number').fill(number);
  await phone.button('Save card').click();
};

test('a member replaces their card, after one that the provider refuses', async ({
  server,
  openPhone,
}) => {
  const member = await signUp(server);
  const phone = await openPhone({ member });
  await openFromProfile(phone, /4242/);
  await phone.button('Replace card').click();
  await enterCard(phone, TEST_CARDS.refusedWhenSaved);
  await expect(phone.getByText(/Your card was declined/)).toBeVisible();
  expect((await member.must.get('/me')).card.last4).toBe('4242');

  await enterCard(phone, TEST_CARDS.refundIsSlow);
  await expect(
    phone.getByRole('button', { name: /^Card.*7726/ }),
  ).toBeVisible();
  expect((await member.must.get('/me')).card.last4).toBe('7726');
});

test('payment history follows a fee from its hold to its refund', async ({
  server,
  openPhone,
}) => {
  const { group } = await formGroup(server, { size: 1 });
  const member = await signUp(server, { card: TEST_CARDS.refundIsSlow });
  await member.must.post(`/groups/${group.id}/join`);
  const phone = await openPhone({ member });
  await openFromProfile(phone, 'Payment history');
  await expect(phone.text('On hold')).toBeVisible();

  await (await signUp(server)).must.post(`/groups/${group.id}/join`);
  await expect(phone.text('Paid')).toBeVisible();

  await member.must.post(`/groups/${group.id}/leave`);
  await expect(phone.text('Refund on its way')).toBeVisible();
  await server.advanceClock(2 * HOUR);
  await expect(phone.text('Refunded')).toBeVisible();
  await expect(phone.getByText(/You left more than 48 hours/)).toBeVisible();
});
