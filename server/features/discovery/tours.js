import { nameKey } from '@genchi/domain/fold';
import { LANGUAGES } from '@genchi/domain/languages';
import { areaName } from '@genchi/domain/prefectures';
import { toPlainWidth } from '@genchi/domain/text';

// What tells one date of a tour from the next: "横浜公演", "in Nagoya", "DAY 2", "2日目", "夜の部", "8/8".
const DATE_LABELS =
  /(?:[\s\p{P}]\p{L}{1,8})?公演|\s(?:in|at)\s\S+$|@.*$|\bday\s?\d+|\d+日目|[昼夜]の部|\d+\/\d+|初日|千秋楽|\bfinal\b|ファイナル/giu;

/** The same for every date of one artist's tour: the title without its place and day. */
export const tourKey = ({ title, venueName, area }) => {
  const places = LANGUAGES.map(language => areaName(area, language)).flatMap(
    name => [name, name.replace(/[都府県]$/, '')],
  );
  return [venueName, ...places].reduce(
    (rest, place) => rest.replace(nameKey(place), ''),
    nameKey(toPlainWidth(title).replace(DATE_LABELS, '')),
  );
};
