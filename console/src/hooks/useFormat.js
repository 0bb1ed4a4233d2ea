import { errorMessage } from '@genchi/domain/errors';
import { categoryName } from '@genchi/domain/events';
import { areaName } from '@genchi/domain/prefectures';
import { DAY, formatInJapan, HOUR, MINUTE } from '@genchi/domain/time';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../services/api.js';

const ageInUnits = age => {
  if (age >= 2 * DAY) {
    return ['day', age / DAY];
  }
  return age >= HOUR ? ['hour', age / HOUR] : ['minute', age / MINUTE];
};

/** Values as words in the operator's language. Times are Japan's. */
export const useFormat = () => {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const number = value => value.toLocaleString(language);
  return {
    language,
    number,
    yen: amount => `¥${number(amount)}`,
    time: (instant, style = 'fullDateTime') =>
      formatInJapan(instant, style, language),
    age: since => {
      const [unit, amount] = ageInUnits(serverNow() - new Date(since));
      return t(`age.${unit}`, { count: Math.max(1, Math.floor(amount)) });
    },
    // Someone who has yet to sign up has only an address.
    name: ({ nickname, email }) => nickname ?? email ?? t('deletedUser'),
    area: area => areaName(area, language),
    category: category => categoryName(category, language),
    error: error => errorMessage(error, language),
  };
};
