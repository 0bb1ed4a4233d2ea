import { inJapan } from '@genchi/domain/time';
import sharp from 'sharp';
import { TEST_CARDS } from '../../stand-ins/testCards.js';
import { signIn } from '../../support/people.js';
import { expect, test } from '../support/fixtures.js';
import {
  askForCode,
  field,
  fillBasics,
  fillTastes,
  LONGEST_NICKNAME,
  press,
  tab,
} from './steps.js';

const toFullWidth = digits =>
  digits.replace(/\d/g, digit => '０１２３４５６７８９'[digit]);

const expectStep = async (phone, step) => {
  const progress = phone.getByRole('progressbar', {
    name: phone.t('signUp:progress'),
  });
  await expect(progress).toHaveText(`${step}/4`);
  await expect(progress).toHaveAttribute('aria-valuenow', String(step));
};

test('someone born 17 years ago is refused, and the progress bar stays at 1/4', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ member: await signIn(server) });
  await fillBasics(phone, {
    birthDate: inJapan(server.clock.now())
      .subtract(17, 'years')
      .format('YYYY/M/D'),
  });

  await expect(
    phone.text('You must be 18 or older to use Genchi.'),
  ).toBeVisible();
  await expectStep(phone, 1);
});

test('a full-width code signs in, and closing the app at step 3 resumes at 3/4', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  const email = await askForCode(phone);
  await field(phone, 'auth:code.label').fill(
    toFullWidth(server.mailbox.lastCode(email)),
  );
  await fillBasics(phone);
  await fillTastes(phone);
  await press(phone, 'common:next');
  await expectStep(phone, 3);

  await phone.reload();
  await expectStep(phone, 3);
  await press(phone, 'signUp:card.later');
  for (const entered of ['Hana', '12 April 1998', 'Kanagawa', 'Blue Comet']) {
    await expect(phone.text(entered)).toBeVisible();
  }
});

test('a fan signs up in Japanese with the longest nickname, a photo and a card', async ({
  server,
  openPhone,
}) => {
  const fan = await signIn(server);
  const phone = await openPhone({ member: fan, language: 'ja' });
  const buffer = await sharp({
    create: { width: 600, height: 400, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();

  await fillBasics(phone, {
    nickname: LONGEST_NICKNAME,
    birthDate: '１９９８年４月１２日',
  });
  const chooser = phone.waitForEvent('filechooser');
  await press(phone, 'profile:avatar.photo');
  await (
    await chooser
  ).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await fillTastes(phone);
  await press(phone, 'common:next');

  await press(phone, 'payments:card.add');
  await phone.getByLabel('カード番号').fill(TEST_CARDS.works);
  await phone.button('カードを保存').click();
  await press(phone, 'common:next');
  await expectStep(phone, 4);
  await press(phone, 'signUp:review.finish');

  await tab(phone, 'Profile').click();
  await expect(phone.text(LONGEST_NICKNAME)).toBeVisible();
  expect(await fan.must.get('/me')).toMatchObject({
    nickname: LONGEST_NICKNAME,
    birthDate: '1998-04-12',
    homeArea: 'kanagawa',
    favouriteArtists: ['Blue Comet'],
    avatarUrl: expect.stringContaining('/avatars/'),
    cardRegistered: true,
    language: 'ja',
  });
});
