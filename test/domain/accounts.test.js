import { ageAt, signUpInput } from '@genchi/domain/accounts';
import { parseInput } from '@genchi/domain/fields';

const now = new Date('2027-01-07T03:00:00Z');
const signUp = fields =>
  parseInput(
    signUpInput,
    {
      nickname: 'Mio',
      birthDate: '1995-04-02',
      agreedToRules: true,
      homeArea: 'tokyo',
      ...fields,
    },
    { now },
  );

test.each([
  ['2009-01-08', '2027-01-07T23:59:59+09:00', 17],
  ['2009-01-08', '2027-01-08T00:00:00+09:00', 18],
  ['2008-02-29', '2026-02-28T23:59:59+09:00', 17],
  ['2008-02-29', '2026-03-01T00:00:00+09:00', 18],
])('born %s, at %s one is %i', (birthDate, instant, age) => {
  expect(ageAt(birthDate, instant)).toBe(age);
});

test.each([
  '1995/4/2',
  '１９９５／０４／０２',
  '19950402',
  '1995年4月2日',
  ' 1995.4.2 ',
])('the birth date %s is read', birthDate => {
  expect(signUp({ birthDate }).birthDate).toBe('1995-04-02');
});

test.each([
  [{ birthDate: '1995-02-30' }, 'invalid_date'],
  [{ birthDate: '04/02/1995' }, 'invalid_date'],
  [{ birthDate: '2030-01-01' }, 'invalid_date'],
  [{ birthDate: '2010-01-07' }, 'underage'],
  [{ agreedToRules: false }, 'rules_not_agreed'],
  [{ homeArea: 'atlantis' }, 'invalid_choice'],
  [{ favouriteArtists: [...'abcdefghijk'] }, 'too_many'],
])('%j is refused as %s', (fields, code) => {
  expect(() => signUp(fields)).toThrow(
    expect.objectContaining({ code, field: Object.keys(fields)[0] }),
  );
});

test('blank and repeated favourites are dropped', () => {
  const favouriteArtists = [
    ' Blue Comet ',
    '',
    'ＢＬＵＥ　ＣＯＭＥＴ',
    '!!!',
    '???',
  ];
  expect(signUp({ favouriteArtists }).favouriteArtists).toEqual([
    'Blue Comet',
    '!!!',
    '???',
  ]);
});
