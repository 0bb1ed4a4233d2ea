import { errorMessage } from '@genchi/domain/errors';
import { TEST_CARDS } from '../stand-ins/testCards.js';
import { formGroup, paymentsOf } from '../support/groups.js';
import { signUp } from '../support/people.js';
import { expect, test } from './support/fixtures.js';
import {
  enterCard,
  joinOnScreen,
  ledgerStates,
  linkTo,
} from './support/groups.js';

const visitGroup = async ({ server, openPhone }, { size, card }) => {
  const [{ group, members }, visitor] = await Promise.all([
    formGroup(server, { size }),
    signUp(server, { card }),
  ]);
  const phone = await openPhone({ member: visitor, link: linkTo(group) });
  const readGroup = () => visitor.must.get(`/groups/${group.id}`);
  return { group, members, visitor, phone, readGroup };
};

test('joining without a card leads to card registration, and then back', async ({
  server,
  openPhone,
  t,
}) => {
  const { phone, readGroup } = await visitGroup(
    { server, openPhone },
    { size: 1, card: null },
  );

  await phone.button(t('groups:join')).click();
  await expect(phone.button(t('payments:card.add'))).toBeVisible();
  expect(await readGroup()).toMatchObject({ isMember: false, memberCount: 1 });

  await phone.button(t('payments:card.add')).click();
  await enterCard(phone, TEST_CARDS.works);
  await joinOnScreen(phone);
  await expect(phone.text('2/6')).toBeVisible();
  await expect(
    phone.text(t('payments:history.standings.authorized.label')),
  ).toBeVisible();
});

test('the third member confirms the group, which an onlooker sees at once', async ({
  server,
  openPhone,
  t,
}) => {
  const { group, members, visitor, phone } = await visitGroup(
    { server, openPhone },
    { size: 2 },
  );
  const onlooker = await openPhone({
    member: await signUp(server),
    link: linkTo(group),
  });
  await expect(onlooker.text('1 more to confirm')).toBeVisible();

  await joinOnScreen(phone);
  await phone.button(t('groups:celebration.chat')).click();

  await expect(
    phone.getByText(/group is confirmed/i).filter({ visible: true }),
  ).toBeVisible();
  await expect(onlooker.text('Confirmed')).toBeVisible();
  await expect(onlooker.text(t('groups:detail.spotHidden'))).toBeVisible();
  expect(await ledgerStates(server)).toEqual(Array(3).fill('captured'));
  for (const member of [...members, visitor]) {
    expect(await paymentsOf(member)).toMatchObject([
      { state: 'captured', amountYen: 500 },
    ]);
  }
});

test('a declined card leaves the count unchanged, and another card gets the seat', async ({
  server,
  openPhone,
  t,
}) => {
  const { phone, readGroup } = await visitGroup(
    { server, openPhone },
    { size: 1, card: TEST_CARDS.declinesAtJoin },
  );

  await joinOnScreen(phone);
  await expect(phone.text('Card declined — update your card.')).toBeVisible();
  expect(await readGroup()).toMatchObject({ isMember: false, memberCount: 1 });

  await phone.button(t('groups:fee.changeCard')).click();
  await phone.button(t('payments:card.replace')).click();
  await enterCard(phone, TEST_CARDS.works);
  await phone.button(t('groups:fee.agreeAndJoin')).click();
  await expect(phone.text('2/6')).toBeVisible();
});

test('3-D Secure gives no seat when it fails, and one when it passes', async ({
  server,
  openPhone,
  t,
}) => {
  const { phone, readGroup } = await visitGroup(
    { server, openPhone },
    { size: 1, card: TEST_CARDS.asksFor3DSecure },
  );

  await joinOnScreen(phone);
  await phone.button('Fail authentication').click();
  await expect(phone.text(t('groups:fee.notAuthenticated'))).toBeVisible();
  expect(await readGroup()).toMatchObject({ isMember: false });

  await phone.button(t('groups:fee.agreeAndJoin')).click();
  await phone.button('Approve').click();
  await expect(phone.text('2/6')).toBeVisible();
  expect(
    (await ledgerStates(server)).filter(state => state === 'authorized'),
  ).toHaveLength(2);
});

test('a join whose reply is lost gives one seat and one fee when sent again', async ({
  server,
  openPhone,
  t,
}) => {
  const { visitor, phone } = await visitGroup(
    { server, openPhone },
    { size: 1 },
  );
  const keys = [];
  await phone.route('**/join', async route => {
    keys.push(route.request().headers()['idempotency-key']);
    const response = await route.fetch();
    await (keys.length === 1 ? route.abort() : route.fulfill({ response }));
  });

  await joinOnScreen(phone);
  await expect(
    phone.text(errorMessage({ code: 'no_reply' }, 'en')),
  ).toBeVisible();
  await phone.button(t('groups:fee.agreeAndJoin')).click();

  await expect(phone.text('2/6')).toBeVisible();
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(await paymentsOf(visitor)).toHaveLength(1);
  expect(await ledgerStates(server)).toEqual(['authorized', 'authorized']);
});

test('a member whose charge failed pays again and keeps the seat', async ({
  server,
  openPhone,
  t,
}) => {
  const {
    group,
    members: [starter],
  } = await formGroup(server, { size: 1 });
  const [hold] = await server.provider.ledger();
  await server.provider.failCapture(hold.id);
  for (const joiner of await Promise.all([signUp(server), signUp(server)])) {
    await joiner.must.post(`/groups/${group.id}/join`);
  }
  await server.drainJobs();

  const phone = await openPhone({ member: starter, link: linkTo(group) });
  await phone.button(t('groups:unpaid.action')).click();
  await phone.button(t('groups:fee.agreeAndPay')).click();

  await expect(
    phone.text(t('payments:history.standings.captured.label')),
  ).toBeVisible();
  await expect(phone.button(t('groups:unpaid.action'))).toBeHidden();
});
