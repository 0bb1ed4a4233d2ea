import { DAY } from '@genchi/domain/time';
import { formGroup, paymentsOf } from '../support/groups.js';
import { expect, test } from './support/fixtures.js';
import { ledgerStates, linkTo, openMyGroups } from './support/groups.js';

test('leaving a full group in good time reopens a seat and refunds the fee', async ({
  server,
  openPhone,
  t,
}) => {
  const { group, members } = await formGroup(server, { size: 4, capacity: 4 });
  const phone = await openPhone({ member: members[3], link: linkTo(group) });
  await expect(phone.text('Full')).toBeVisible();

  await phone.button(t('groups:leave.action')).click();
  await expect(
    phone.getByText('Your ¥500 will be refunded in full.'),
  ).toBeVisible();
  await phone.button(t('groups:leave.confirm')).click();

  await expect(phone.text('Confirmed')).toBeVisible();
  await expect(phone.text('3/4')).toBeVisible();
  expect(await ledgerStates(server)).toEqual([
    'captured',
    'captured',
    'captured',
    'refunded',
  ]);

  await phone.button(t('back')).click();
  await phone.getByRole('tab', { name: t('tabs.Profile') }).click();
  await phone.button(t('profile:paymentHistory')).click();
  await expect(phone.text('Refunded')).toBeVisible();
});

test('a group of two is cancelled a day before it meets, and both holds are released', async ({
  server,
  openPhone,
  t,
}) => {
  const { event, group, members } = await formGroup(server, { size: 2 });
  const phone = await openPhone({ member: members[1] });
  await openMyGroups(phone);
  await expect(phone.text('1 more to confirm')).toBeVisible();

  await server.moveClock(new Date(group.meetAt) - DAY);

  await expect(phone.text(t('groups:mine.empty.upcoming.title'))).toBeVisible();
  await phone.getByRole('tab', { name: t('groups:mine.past') }).click();
  await phone
    .getByRole('button', { name: event.title })
    .filter({ hasText: 'Cancelled' })
    .click();
  await expect(phone.text(t('groups:cancelled.too_few_members'))).toBeVisible();
  expect(await ledgerStates(server)).toEqual(['released', 'released']);
  for (const member of members) {
    expect(await paymentsOf(member)).toMatchObject([{ state: 'released' }]);
  }
});
