import { japanDay } from '@genchi/domain/time';
import { eveningIn, listEvent } from '../support/events.js';
import { formGroup, startGroup } from '../support/groups.js';
import { signUp, signUpOperator } from '../support/people.js';
import {
  askForCode,
  field,
  fillBasics,
  fillTastes,
  press,
} from './account/steps.js';
import { expect, test } from './support/fixtures.js';
import { joinOnScreen } from './support/groups.js';

const NO_MATCH = 'No events match — widen dates or area.';

const search = (phone, q) => phone.getByRole('searchbox').fill(q);

const openNotice = async (phone, title) => {
  await phone.getByRole('button', { name: /^Notices.*1/ }).click();
  await phone.getByRole('heading', { name: 'Notices' }).waitFor();
  await phone.text(title).first().click();
};

test('"zzzz" finds nothing, "blue comet" finds the show, and it is still there after a restart with no signal', async ({
  server,
  openPhone,
}) => {
  await listEvent(server, { title: 'Night Sky Tour', area: 'osaka' });
  const phone = await openPhone({ member: await signUp(server) });

  await search(phone, 'zzzz');
  await expect(phone.text(NO_MATCH)).toBeVisible();
  await search(phone, 'blue comet');
  await expect(phone.text('Night Sky Tour')).toBeVisible();

  await expect
    .poll(async () =>
      JSON.stringify(await phone.context().storageState({ indexedDB: true })),
    )
    .toMatch(/events\W+q\W+blue comet/);
  await phone.route(
    url => !url.pathname.startsWith('/preview'),
    request => request.abort(),
  );
  await phone.reload();
  await expect(phone.getByRole('searchbox')).toHaveValue('blue comet');
  await phone.context().setOffline(true);
  await expect(phone.getByText("You're offline.")).toBeVisible();
  await expect(phone.text('Night Sky Tour')).toBeVisible();
});

test('a fan hears that a favourite is listed under another name, and joins a group', async ({
  server,
  openPhone,
  openConsole,
}) => {
  const desk = await openConsole({
    operator: await signUpOperator(server),
    path: '/artists',
  });
  await desk.getByRole('button', { name: 'Add artist' }).click();
  await desk.getByLabel('Artist', { exact: true }).fill('Blue Comet');
  await desk.getByLabel('Aliases').fill('ブルコメ');
  await desk.getByLabel('Aliases').press('Enter');
  await desk.getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByRole('cell', { name: 'ブルコメ' })).toBeVisible();

  const member = await signUp(server, { favouriteArtists: ['ぶるこめ'] });
  const phone = await openPhone({ member });
  const { group } = await formGroup(server, { size: 2 });

  await openNotice(phone, 'New from Blue Comet');
  await phone.getByRole('radio', { name: 'After the show' }).click();
  await expect(phone.text('No groups for this part yet')).toBeVisible();
  await phone.getByRole('radio', { name: 'All' }).click();
  await phone.text('1 more to confirm').click();
  await joinOnScreen(phone);

  await expect
    .poll(() => member.must.get(`/groups/${group.id}`))
    .toMatchObject({ status: 'confirmed', isMember: true });
});

test('a shared link leads a newcomer through sign-up to that group', async ({
  server,
  openPage,
  openPhone,
}) => {
  const note = 'First time at this venue';
  const group = await startGroup(
    await signUp(server),
    await listEvent(server),
    { note },
  );
  const browser = await openPage({ locale: 'en-US' });
  await browser.goto(`/share/groups/${group.id}`);
  const link = await browser
    .getByRole('link', { name: 'Open in Genchi' })
    .getAttribute('href');

  const phone = await openPhone({ link });
  const email = await askForCode(phone);
  await field(phone, 'auth:code.label').fill(server.mailbox.lastCode(email));
  await fillBasics(phone);
  await fillTastes(phone);
  await press(phone, 'common:next');
  await press(phone, 'signUp:card.later');
  await press(phone, 'signUp:review.finish');

  await expect(phone.text(note)).toBeVisible();
  await expect(phone.button('Join')).toBeVisible();
});

test('a fan asks for a missing event, an operator lists it, and the fan is told', async ({
  server,
  openPhone,
  openConsole,
}) => {
  const phone = await openPhone({ member: await signUp(server) });
  await search(phone, 'Paper Moon');
  await phone.button('Filters').click();
  await phone.getByRole('combobox', { name: 'Area' }).selectOption('miyagi');
  await phone.button('Show events').click();
  await phone.getByRole('dialog').waitFor({ state: 'hidden' });
  await phone.button('Ask us to list it').click();
  await expect(phone.getByLabel('Artist or event')).toHaveValue('Paper Moon');
  await phone.button('Send request').click();
  await expect(phone.text("Request sent. We'll let you know.")).toBeVisible();

  const desk = await openConsole({
    operator: await signUpOperator(server),
    path: '/requests',
  });
  await desk.getByRole('link', { name: 'List it' }).click();
  await expect(desk.getByLabel('Area')).toHaveValue('miyagi');
  await desk.getByLabel('Venue').fill('Aoba Hall');
  await desk.getByLabel('Date').fill(japanDay(eveningIn(server, 9)));
  await desk.getByLabel('Starts').fill('18:00');
  await desk.getByLabel('Ends').fill('21:00');
  await desk.getByRole('button', { name: 'List event' }).click();
  await expect(desk.getByText('No requests are waiting')).toBeVisible();

  await openNotice(phone, 'The event you asked for is listed');
  await expect(
    phone.getByRole('heading', { name: 'Paper Moon' }),
  ).toBeVisible();
  await expect(phone.button('Start group')).toBeVisible();
});
