import { HOUR, japanDay } from '@genchi/domain/time';
import iconv from 'iconv-lite';
import { eveningIn, listEvent } from '../../support/events.js';
import { feeStates, formGroup } from '../../support/groups.js';
import { signUpOperator } from '../../support/people.js';
import {
  asCsv,
  asPasted,
  asWorkbook,
  tourRows,
} from '../../support/spreadsheets.js';
import { expect, test } from '../support/fixtures.js';
import { expectToast, fill, press } from './steps.js';

test('an operator lists, edits, cancels and copies an all-nighter', async ({
  server,
  openConsole,
}) => {
  const operator = await signUpOperator(server);
  const evening = eveningIn(server, 5);
  const page = await openConsole({ operator, path: '/events/new' });
  await fill(page, {
    Title: 'Night Parade',
    Artists: 'Luna',
    Venue: 'Harbour Arena',
    Date: japanDay(evening),
    Starts: '１８：００',
    Ends: '1:00',
  });
  await page.getByLabel('Area').selectOption('Osaka');
  await press(page, 'List event');
  await expect(page.getByRole('alert')).toContainText('write 25:00');

  await press(page, 'Home');
  await press(page, 'Keep editing');
  await fill(page, { Ends: '2500' });
  await press(page, 'List event');
  await expectToast(page, 'Event listed');
  const [event] = (await operator.must.get('/operator/events')).items;
  expect(event).toMatchObject({
    artistNames: ['Luna'],
    startsAt: evening.toJSON(),
    endsAt: new Date(evening.getTime() + 7 * HOUR).toJSON(),
  });

  await press(page, 'Edit');
  await fill(page, { Venue: 'Castle Hall' });
  const { members } = await formGroup(server, { event });
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(
    /Harbour Arena.*Castle Hall.*Groups 1.*Fees paid 3/,
  );
  await press(page, 'Save changes');

  await press(page, 'Edit');
  await fill(page, { 'Search keywords': 'ないぱれ' });
  await press(page, 'Save');
  await expect(page.getByRole('region', { name: 'Listing' })).toContainText(
    /Castle Hall.*ないぱれ/,
  );

  await press(page, 'Cancel this event');
  await expect(page.getByRole('dialog')).toContainText('Members 3');
  await fill(page, { Reason: 'Typhoon' });
  await press(page, 'Cancel event');
  await expectToast(page, 'Event cancelled');
  await expect
    .poll(() => feeStates(members))
    .toEqual(Array(3).fill('refunded'));

  await press(page, 'Copy to other dates');
  await press(page, 'Add a date');
  await fill(page.getByRole('group', { name: 'Copy 2' }), {
    Venue: 'Bay Dome',
  });
  await press(page, 'List 2 dates');
  await expect(page.locator('tbody tr')).toHaveText([
    /Castle Hall.*Cancelled/,
    /Castle Hall.*25:00Listed/,
    /Bay Dome.*25:00Listed/,
  ]);
});

test('the back arrow returns to the list as it was filtered', async ({
  server,
  openConsole,
}) => {
  const [operator] = await Promise.all([
    signUpOperator(server),
    listEvent(server, { title: 'Night Parade', area: 'osaka' }),
    listEvent(server, { title: 'Night Market', area: 'tokyo' }),
    listEvent(server, { title: 'Morning Call', area: 'osaka' }),
  ]);
  const page = await openConsole({ operator, path: '/events' });
  const rows = page.locator('tbody tr');
  await page.getByLabel('Area').selectOption('Osaka');
  await page.getByRole('searchbox').fill('night');
  await expect(rows).toHaveText([/Night Parade/]);

  await press(page, 'Night Parade');
  await press(page, 'Edit');
  await page.getByRole('heading', { name: 'Edit event' }).waitFor();
  await press(page, 'Back');
  await page.getByRole('region', { name: 'Listing' }).waitFor();
  await press(page, 'Back');

  await expect(page.getByRole('searchbox')).toHaveValue('night');
  await expect(page.getByLabel('Area')).toHaveValue('osaka');
  await expect(rows).toHaveText([/Night Parade/]);

  await press(page, 'Events');
  await expect(rows).toHaveCount(3);
});

test('300 dates come in from a workbook, a Shift_JIS CSV and pasted cells', async ({
  server,
  openConsole,
}) => {
  const operator = await signUpOperator(server);
  const page = await openConsole({ operator, path: '/import' });
  const tour = title => tourRows(server, title, 300);
  const choose = (name, buffer) =>
    page
      .getByLabel('Choose a file')
      .setInputFiles({ name, buffer, mimeType: 'application/octet-stream' });
  const listAll = async () => {
    await press(page, 'List 300 events');
    await expect(page).toHaveURL(/\/events$/);
    await press(page.getByRole('main'), 'Import');
  };

  const [template] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download template'),
  ]);
  await page.getByLabel('Choose a file').setInputFiles(await template.path());
  await expect(page.getByRole('alert')).toContainText('no listings');

  await choose('tour.xlsx', await asWorkbook(tour('Workbook Tour')));
  await listAll();

  await choose(
    'tour.csv',
    iconv.encode(asCsv(tour('髙橋ツアーⅢ')), 'shift_jis'),
  );
  await expect(page.getByRole('alert')).toContainText('not UTF-8');
  await press(page, 'Shift_JIS');
  await expect(page.getByText('髙橋ツアーⅢ').first()).toBeVisible();
  await listAll();

  const pasted = asPasted(tour('Pasted Tour'));
  await press(page, 'Paste cells');
  await fill(page, { 'Pasted cells': pasted.replace('東京', '横浜') });
  await press(page, 'Preview');
  await expect(page.getByRole('cell')).toHaveText([
    '2',
    'area',
    '横浜',
    /prefecture/,
  ]);
  await fill(page, { 'Pasted cells': pasted });
  await press(page, 'Preview');
  await listAll();

  await choose('again.tsv', Buffer.from(pasted));
  await expect(page.getByText('0 new, 300 skipped')).toBeVisible();
  expect(await server.db.one('SELECT count(*) FROM events')).toEqual({
    count: 900,
  });
});
