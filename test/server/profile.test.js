import { AVATAR } from '@genchi/domain/limits';
import { inJapan } from '@genchi/domain/time';
import sharp from 'sharp';
import { signIn, signUp } from '../support/people.js';
import { serverForFile } from '../support/testServer.js';

const server = serverForFile();

const PROFILE = {
  nickname: 'Mio',
  birthDate: '1995-04-12',
  agreedToRules: true,
  favouriteArtists: ['Blue Comet'],
  homeArea: 'osaka',
};

describe('sign-up', () => {
  test('the server checks the age, and nothing opens until sign-up ends', async () => {
    const person = await signIn(server);
    const birthDate = inJapan(server.clock.now())
      .subtract(17, 'years')
      .format('YYYY-MM-DD');
    expect(
      (await person.post('/me', { ...PROFILE, birthDate })).body.error,
    ).toMatchObject({ code: 'underage', field: 'birthDate' });
    expect((await person.get('/me')).code).toBe('signup_required');
    await expect(person.connect()).rejects.toThrow('signup_required');
  });

  test('it can be sent again, but the birth date is fixed', async () => {
    const person = await signIn(server);
    const user = await person.must.post('/me', PROFILE);
    expect(user).toMatchObject({
      nickname: 'Mio',
      birthDate: '1995-04-12',
      cardRegistered: false,
      status: 'active',
      role: 'member',
    });
    expect(await person.must.post('/me', PROFILE)).toEqual(user);
    expect(
      (await person.post('/me', { ...PROFILE, birthDate: '1990-01-01' })).code,
    ).toBe('already_signed_up');
  });

  test('an edit changes only the fields that it names and may name', async () => {
    const member = await signUp(server, { card: null, ...PROFILE });
    const edited = await member.must.patch('/me', {
      nickname: ' Rin ',
      preferences: { reminderMail: false },
      birthDate: '1980-01-01',
      role: 'operator',
      cardRegistered: true,
    });
    expect(edited).toEqual({
      ...member.user,
      nickname: 'Rin',
      preferences: { ...member.user.preferences, reminderMail: false },
    });
  });
});

describe('avatars', () => {
  const canvas = (width, height, background) =>
    sharp({ create: { width, height, channels: 3, background } });
  const upload = (member, bytes) => {
    const form = new FormData();
    form.append('file', new Blob([bytes]), 'photo.jpg');
    return member.put('/me/avatar', form);
  };

  test('a sideways photo with a location comes back upright without it', async () => {
    const member = await signUp(server, { card: null });
    const blackLeftHalf = {
      input: await canvas(200, 400, 'black').png().toBuffer(),
      left: 0,
      top: 0,
    };
    const photo = await canvas(400, 400, 'white')
      .composite([blackLeftHalf])
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 42/1 20/1' },
      })
      .jpeg()
      .toBuffer();
    expect(await sharp(photo).metadata()).toMatchObject({
      orientation: 6,
      exif: expect.anything(),
    });

    const { avatarUrl } = (await upload(member, photo)).body;
    const avatar = sharp(
      Buffer.from(await (await fetch(server.url + avatarUrl)).arrayBuffer()),
    );
    const { exif, xmp, orientation, width } = await avatar.metadata();
    expect({ exif, xmp, orientation, width }).toEqual({
      width: AVATAR.storedSize,
    });
    const corners = await avatar
      .resize(2, 2)
      .threshold()
      .toColourspace('b-w')
      .raw()
      .toBuffer();
    expect([...corners]).toEqual([0, 0, 255, 255]);
  });

  test('a replaced or removed photo can no longer be fetched', async () => {
    const member = await signUp(server, { card: null });
    const photo = await canvas(10, 10, 'red').png().toBuffer();
    const urls = [
      (await upload(member, photo)).body.avatarUrl,
      (await upload(member, photo)).body.avatarUrl,
    ];
    const statuses = () =>
      Promise.all(urls.map(async url => (await member.get(url)).status));
    expect(await statuses()).toEqual([404, 200]);
    await member.must.delete('/me/avatar');
    expect(await statuses()).toEqual([404, 404]);
    expect((await member.must.get('/me')).avatarUrl).toBeNull();
  });

  test.each([
    ['an empty file', () => '', 'invalid_image'],
    ['text', () => 'not a photo', 'invalid_image'],
    [
      'a drawing',
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      'invalid_image',
    ],
    [
      'half a photo',
      async () =>
        (await canvas(900, 900, 'red').jpeg().toBuffer()).subarray(0, 900),
      'invalid_image',
    ],
    [
      'too many bytes',
      () => Buffer.alloc(AVATAR.maxBytes + 1),
      'image_too_large',
    ],
    [
      'too many pixels',
      () => canvas(7100, 7100, 'red').jpeg().toBuffer(),
      'image_too_large',
    ],
  ])('%s is refused', async (_name, make, code) => {
    expect(
      (await upload(await signUp(server, { card: null }), await make())).code,
    ).toBe(code);
  });
});
