import { formChat } from '../support/chat.js';
import { paymentsOf, startGroup } from '../support/groups.js';
import { signUp, signUpOperator } from '../support/people.js';
import { decide, say } from '../support/safety.js';
import { expect, test } from './support/fixtures.js';

const TRIO = [{ nickname: 'Aoi' }, { nickname: 'Ben' }, { nickname: 'Chie' }];
const LONG_PRESS = { delay: 700 };

const openTab = (phone, name) => phone.getByRole('tab', { name }).click();

const blockFromGroup = async (phone, name) => {
  await phone.getByRole('button', { name }).click();
  await phone.button('Block this member').click();
  await phone.button('Block').click();
};

test("blocking: B's group is hidden from A, who cannot join it until unblocking", async ({
  server,
  openPhone,
}) => {
  const { event, group } = await formChat(server, [{ nickname: 'Ben' }]);
  await startGroup(await signUp(server, { nickname: 'Chie' }), event);
  const aoi = await signUp(server);
  const phone = await openPhone({
    member: aoi,
    link: `genchi://groups/${group.id}`,
  });
  const groupOf = name => phone.getByText(name).filter({ visible: true });

  await blockFromGroup(phone, 'Ben');
  await phone.button('Done').click();
  await phone.openLink(`genchi://events/${event.id}`);
  await expect(groupOf('Chie')).toBeVisible();
  await expect(groupOf('Ben')).toBeHidden();
  expect((await aoi.post(`/groups/${group.id}/join`)).code).toBe('blocked');

  const otherPhone = await openPhone({ member: aoi });
  await openTab(otherPhone, 'Profile');
  await otherPhone.button(phone.t('profile:blockedUsers')).click();
  await otherPhone.button('Unblock Ben').click();
  await otherPhone.button('Unblock').click();
  await expect(otherPhone.text("You haven't blocked anyone")).toBeVisible();
  await expect(groupOf('Ben')).toBeVisible();
});

test('blocking a member of your own group offers Leave, with its refund', async ({
  server,
  openPhone,
}) => {
  const { group, members } = await formChat(server, TRIO);
  const phone = await openPhone({
    member: members[0],
    link: `genchi://groups/${group.id}`,
  });
  await blockFromGroup(phone, 'Ben');

  const sheet = phone.getByRole('dialog', { name: 'Blocked' });
  await expect(sheet).toContainText('Your ¥500 will be refunded in full.');
  await sheet.getByRole('button', { name: 'Leave group' }).click();
  await expect(
    phone.getByRole('tab', { name: 'My groups', selected: true }),
  ).toBeVisible();
  await expect
    .poll(() => paymentsOf(members[0]))
    .toMatchObject([{ state: 'refunded' }]);
});

test('report and suspension: a reported recruiter is suspended, removed and refunded', async ({
  server,
  openPhone,
  openConsole,
  t,
}) => {
  const {
    group,
    members: [aoi, ben],
  } = await formChat(server, TRIO);
  const pitch = 'Come to our prayer meeting afterwards';
  await say(ben, group, pitch);
  const link = `genchi://groups/${group.id}`;
  const [reporter, sender] = await Promise.all(
    [aoi, ben].map(member => openPhone({ member, link })),
  );

  await reporter.button(t('groups:openChat')).click();
  await reporter.text(pitch).click(LONG_PRESS);
  await reporter.getByRole('radio', { name: 'Religious' }).click();
  await reporter
    .getByRole('textbox', { name: 'What happened?' })
    .fill('He keeps asking.');
  await reporter.button('Send report').click();
  await reporter.button('Done').click();

  const desk = await openConsole({
    operator: await signUpOperator(server),
    path: '/queue',
  });
  await expect(desk.getByRole('row', { name: 'Ben' })).toContainText(
    'Religious or MLM recruitment',
  );
  await desk.getByRole('link', { name: 'Ben' }).click();
  await expect(desk.getByText('He keeps asking.')).toBeVisible();
  await expect(
    desk.getByRole('listitem').filter({ hasText: 'Reported message' }),
  ).toContainText(pitch);
  await desk.getByRole('radio', { name: 'Suspend' }).check();
  await desk.getByLabel('Message to the member').fill('No recruiting.');
  await desk.getByRole('button', { name: 'Suspend and next' }).click();
  await expect(desk.getByText('No reports are waiting')).toBeVisible();

  await expect(
    reporter.getByText('Ben left').filter({ visible: true }),
  ).toBeVisible();
  await expect(
    sender.getByRole('heading', { name: 'Your account is suspended' }),
  ).toBeVisible();
  await expect(sender.text('No recruiting.')).toBeVisible();
  await server.drainJobs();
  await sender.button(t('payments:history.title')).click();
  await expect(sender.text('Refunded')).toBeVisible();
});

test('a warning covers the app at once, and acknowledging it loses nothing typed', async ({
  server,
  openPhone,
}) => {
  const member = await signUp(server);
  const phone = await openPhone({ member });
  await phone.getByRole('searchbox').fill('blue com');

  await decide(await signUpOperator(server), 'warn', member, 'Be kind.');
  await expect(phone.text('Be kind.')).toBeVisible();
  await phone.button('I understand').click();

  await expect(phone.text('Be kind.')).toBeHidden();
  await expect(phone.getByRole('searchbox')).toHaveValue('blue com');
  expect((await member.must.get('/me')).status).toBe('active');
});

test('deletion says what is refunded, and leaves messages under "Deleted user"', async ({
  server,
  openPhone,
  t,
}) => {
  const {
    group,
    members: [aoi, ben],
  } = await formChat(server, TRIO);
  await say(ben, group, 'See you there');
  const staying = await openPhone({
    member: aoi,
    link: `genchi://groups/${group.id}`,
  });
  await staying.button(t('groups:openChat')).click();

  const leaving = await openPhone({ member: ben });
  await openTab(leaving, 'Profile');
  await leaving.button(t('profile:deleteAccount')).click();
  await expect(
    leaving.text('Your ¥500 will be refunded in full.'),
  ).toBeVisible();
  await leaving.button('Delete my account').click();
  await leaving.button('Delete for good').click();

  await expect(leaving.text('Your account has been deleted.')).toBeVisible();
  await expect(leaving.getByRole('tab', { name: 'Profile' })).toBeHidden();
  await expect(staying.text('Deleted user')).toBeVisible();
  await expect(staying.text('See you there')).toBeVisible();
});
