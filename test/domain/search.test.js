import { foldText, nameKey } from '@genchi/domain/fold';
import { todayRange, weekendRange } from '@genchi/domain/search';

test.each([
  ['ｳﾞｨｼﾞｭｱﾙ', 'ゔぃじゅある'],
  ['L’Arc〜en〜Ciel', 'larcenciel'],
  ['MÅNESKIN', 'maneskin'],
  ['モーニング娘。', 'もーにんぐ娘'],
  ['ツアーⅢ', 'つあーiii'],
  ['세븐틴', '세븐틴'],
])('%s folds to %s', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test('a name of signs alone keeps them, and any key is short enough to index', () => {
  expect(nameKey('！！！')).toBe('!!!');
  expect(nameKey('\ufdfa'.repeat(60))).toHaveLength(200);
});

test.each([
  ['2027-08-02T00:00:00+09:00', '2027-08-07', '2027-08-08'],
  ['2027-08-07T08:00:00+09:00', '2027-08-07', '2027-08-08'],
  ['2027-08-08T23:59:00+09:00', '2027-08-08', '2027-08-08'],
])('at %s the weekend runs from %s to %s', (now, from, to) => {
  expect(weekendRange(new Date(now))).toEqual({ from, to });
  expect(todayRange(new Date(now)).from).toBe(now.slice(0, 10));
});
