import { HOUR } from '@genchi/domain/time';
import { enter, fillChat, formChat, storedTexts } from '../support/chat.js';
import { openChat } from './support/chat.js';
import { expect, test } from './support/fixtures.js';

const MOST_MOUNTED_ROWS = 60;

test('a member who loses signal gets what they missed once and in order, and sends nothing by accident', async ({
  server,
  openPhone,
}) => {
  const { channelId, members } = await formChat(server);
  const friend = await enter(members[1], channelId);
  const phone = await openPhone({ member: members[0] });
  const chat = await openChat(phone);

  await phone.context().setOffline(true);
  await expect(phone.text("You're offline.")).toBeVisible();
  await chat.box.fill('Where are you?');
  await friend.say('At the station');
  await friend.say('Walking over');
  await phone.context().setOffline(false);

  await expect(chat.bubble('At the station')).toHaveCount(1);
  await expect(chat.bubble('Walking over')).toHaveCount(1);
  const top = async text => (await chat.bubble(text).boundingBox()).y;
  await expect
    .poll(
      async () => (await top('Walking over')) - (await top('At the station')),
    )
    .toBeGreaterThan(0);
  await expect(chat.send).toBeEnabled();
  await expect(chat.box).toHaveValue('Where are you?');
  expect(await storedTexts(members[0], channelId)).toEqual([
    'At the station',
    'Walking over',
  ]);
});

test('a send whose acknowledgement is lost appears once when retried', async ({
  server,
  openPhone,
}) => {
  const { channelId, members } = await formChat(server);
  const phone = await openPhone({ member: members[0] });
  let hasLostReply = false;
  await phone.routeWebSocket(/socket\.io/, toPhone => {
    toPhone.connectToServer().onMessage(frame => {
      if (!hasLostReply && frame.includes('By the clock')) {
        hasLostReply = true;
        toPhone.close();
      } else {
        toPhone.send(frame);
      }
    });
  });
  await phone.reload();
  const chat = await openChat(phone);
  // History would otherwise show the app that the message had arrived, leaving nothing to retry.
  await phone.route('**/channels/*/messages*', route => route.abort());

  await chat.box.fill('By the clock');
  await chat.send.click();
  await expect(phone.getByText('Not sent.')).toBeVisible();
  expect(await storedTexts(members[0], channelId)).toEqual(['By the clock']);
  await chat.send.click();

  await expect(chat.box).toHaveValue('');
  await expect(chat.bubble('By the clock')).toHaveCount(1);
  expect(await storedTexts(members[0], channelId)).toEqual(['By the clock']);
});

test('on the day, two members find each other through the meetup card', async ({
  server,
  openPhone,
}) => {
  const { group, members } = await formChat(server, [
    { nickname: 'Aoi' },
    {},
    {},
  ]);
  await server.moveClock(new Date(group.meetAt) - HOUR / 2);
  const [starter, friend] = await Promise.all([
    openPhone({ member: members[0] }),
    openPhone({ member: members[1], timezone: 'America/Los_Angeles' }),
  ]);
  const [mine, theirs] = await Promise.all([
    openChat(starter),
    openChat(friend),
  ]);
  await expect(theirs.card).toContainText(/16:00In \d+ min/);

  await starter.text('Add how to spot you').click();
  await starter
    .getByRole('textbox', { name: 'What to look for' })
    .fill('Yellow cap');
  await starter.button('Save').click();
  await expect(theirs.card).toContainText('Yellow cap');

  await starter.getByRole('radio', { name: "I'm here" }).click();
  await expect(theirs.bubble('Aoi is here')).toBeVisible();
  await expect(theirs.card.getByRole('button', { name: 'Aoi' })).toContainText(
    'Here',
  );

  await mine.card.getByText(group.meetSpot).click();
  await starter.button('Change the spot').click();
  await starter.getByRole('textbox', { name: 'Meeting spot' }).fill('Gate 9');
  await starter.button('Change and tell everyone').click();
  await expect(theirs.bubble('The meeting spot is now “Gate 9”')).toBeVisible();
  await expect(theirs.card).toContainText('Gate 9');
});

test('a 5,000-message chat loads older pages on scroll with few rows mounted, and jumps back to the newest', async ({
  server,
  openPhone,
}) => {
  const { channelId, members } = await formChat(server);
  await fillChat(server, channelId, members, 5000);
  const friend = await enter(members[1], channelId);
  const phone = await openPhone({ member: members[0] });
  const chat = await openChat(phone);
  await expect(chat.bubble('Line 5000')).toBeInViewport();

  await phone.getByTestId('transcript').hover();
  await expect(async () => {
    await phone.mouse.wheel(0, -1000);
    expect(await chat.bubble(/^Line 47\d\d$/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [50] });
  expect(await chat.rows.count()).toBeLessThan(MOST_MOUNTED_ROWS);

  await friend.say('Newest');
  const jump = phone.button('Go to the newest message');
  await expect(jump).toContainText('1');
  await jump.click();
  await expect(chat.bubble('Newest')).toBeInViewport();
  await expect(jump).toBeHidden();
  await friend.say('Followed');
  await expect(chat.bubble('Followed')).toBeInViewport();
});
