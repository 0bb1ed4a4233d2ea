import { enter, formChat } from '../support/chat.js';
import { listEvent } from '../support/events.js';
import { openChat } from './support/chat.js';
import { expect, test } from './support/fixtures.js';

const FOUND = 'Paper Moon Hall Tour';
const MESSAGES = ['I have a red cap', 'See you there'];

/** A phone that has searched and seen My groups while it had signal. Its chat was never opened. */
const browseAtHome = async ({ server, openPhone }) => {
  const { event, group, channelId, members } = await formChat(server);
  await listEvent(server, {
    title: FOUND,
    artistNames: ['Paper Moon'],
    area: 'fukuoka',
  });
  const friend = await enter(members[1], channelId);
  await Promise.all(MESSAGES.map(text => friend.say(text)));

  const phone = await openPhone({ member: members[0] });
  await phone.getByRole('searchbox').fill('paper moon');
  await phone.getByRole('searchbox').press('Enter');
  await expect(phone.text(event.title)).toHaveCount(0);
  await expect(phone.text(FOUND)).toBeVisible();
  await phone.getByRole('tab', { name: 'My groups' }).click();
  for (const saved of ['myGroups', 'spotMe', MESSAGES[0]]) {
    await expect
      .poll(async () =>
        JSON.stringify(await phone.context().storageState({ indexedDB: true })),
      )
      .toContain(saved);
  }
  return { phone, group };
};

// A real phone has the app installed, so the preview's own files are served whatever the network does.
const restart = async phone => {
  await phone.route('**/preview/**', async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await phone.reload();
};

const expectSavedContent = async ({ phone, group }) => {
  await expect(phone.text(FOUND)).toBeVisible();
  const chat = await openChat(phone);
  await expect(chat.card).toContainText(group.meetSpot);
  for (const text of MESSAGES) {
    await expect(chat.bubble(text)).toBeVisible();
  }
  await chat.box.fill('Anyone here?');
  await expect(chat.send).toBeDisabled();
};

test('offline, chat shows cached messages and a banner, and send is disabled', async ({
  server,
  openPhone,
}) => {
  const home = await browseAtHome({ server, openPhone });
  await home.phone.context().setOffline(true);

  await expectSavedContent(home);
  await expect(home.phone.text("You're offline.")).toBeVisible();
});

test('a cold start stays signed in, with the last search, My groups, the card and the chat', async ({
  server,
  openPhone,
}) => {
  const home = await browseAtHome({ server, openPhone });
  const { phone } = home;

  await test.step('with no network', async () => {
    await phone.context().setOffline(true);
    await restart(phone);
    await expectSavedContent(home);
    await expect(phone.text("You're offline.")).toBeVisible();
  });

  await test.step('on a connection that hangs', async () => {
    const neverAnswer = () => {};
    await phone.route('**', neverAnswer);
    await phone.routeWebSocket(/socket\.io/, neverAnswer);
    await phone.context().setOffline(false);
    await restart(phone);
    await expectSavedContent(home);
    await expect(phone.text(/^(Rec|C)onnecting…$/)).toBeVisible();
  });
});
