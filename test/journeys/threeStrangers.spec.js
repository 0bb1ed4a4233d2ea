import { TEST_CARDS } from '../stand-ins/testCards.js';
import { listEvent } from '../support/events.js';
import {
  askForCode,
  field,
  fillBasics,
  fillTastes,
  press,
} from './account/steps.js';
import { expect, test } from './support/fixtures.js';
import {
  enterCard,
  joinOnScreen,
  ledgerStates,
  openMyGroups,
} from './support/groups.js';

const signUpOnScreen = async (server, phone, nickname) => {
  const email = await askForCode(phone);
  await field(phone, 'auth:code.label').fill(server.mailbox.lastCode(email));
  await fillBasics(phone, { nickname });
  await fillTastes(phone);
  await press(phone, 'next');
  await press(phone, 'payments:card.add');
  await enterCard(phone, TEST_CARDS.works);
  await press(phone, 'next');
  await press(phone, 'signUp:review.finish');
};

const say = async (phone, words) => {
  await phone
    .getByRole('textbox', { name: phone.t('chat:message') })
    .fill(words);
  await phone.button(phone.t('chat:send')).click();
};

test('three strangers sign up, form a group, pay, and chat across a restart', async ({
  server,
  openPhone,
  restartServer,
  t,
}) => {
  const event = await listEvent(server);
  const arrive = async nickname => {
    const phone = await openPhone();
    await signUpOnScreen(server, phone, nickname);
    await phone
      .getByRole('button', { name: event.title })
      .filter({ hasNotText: 'more to confirm' })
      .last()
      .click();
    return phone;
  };
  const joinMio = async phone => {
    await phone.getByRole('button', { name: 'Started by Mio' }).click();
    await joinOnScreen(phone);
  };

  const mio = await arrive('Mio');
  await mio.button(t('events:startGroup')).click();
  await mio.getByLabel(t('groups:start.meetSpot')).fill('Gate 22');
  await mio.button(t('groups:start.review')).click();
  await mio.button(t('groups:fee.agreeAndStart')).click();
  await expect(mio.text('2 more to confirm')).toBeVisible();

  const ren = await arrive('Ren');
  await joinMio(ren);
  await expect(ren.text('Gate 22')).toBeVisible();
  await expect(mio.text('1 more to confirm')).toBeVisible();
  expect(await ledgerStates(server)).toEqual(['authorized', 'authorized']);

  const suzu = await arrive('Suzu');
  await joinMio(suzu);
  for (const phone of [mio, ren, suzu]) {
    await phone.button(t('groups:celebration.chat')).click();
  }
  await expect
    .poll(() => ledgerStates(server))
    .toEqual(Array(3).fill('captured'));

  await say(mio, 'I have a blue towel');
  await expect(suzu.text('I have a blue towel')).toBeVisible();
  await say(suzu, 'よろしくお願いします！');
  await expect(mio.text('よろしくお願いします！')).toBeVisible();
  await expect(ren.text('I have a blue towel')).toBeVisible();
  await expect(ren.text('よろしくお願いします！')).toBeVisible();

  await restartServer();
  await ren.reload();
  await openMyGroups(ren);
  await expect(ren.text('Confirmed')).toBeVisible();
  await ren.getByRole('button', { name: 'よろしくお願いします！' }).click();
  await say(ren, 'See you there');
  await expect(ren.text('I have a blue towel')).toBeVisible();
  await expect(mio.text('See you there')).toBeVisible();
});
