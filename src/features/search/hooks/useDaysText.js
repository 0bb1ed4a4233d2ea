import { startOfJapanDay } from '@genchi/domain/time';
import { useTranslation } from 'react-i18next';
import { useWording } from '../../../hooks/useWording';

/** A filter's days in words, or null if it has none. */
export const useDaysText = ({ from, to }) => {
  const { t } = useTranslation('search');
  const { dateText } = useWording();
  const dayText = (day, style) => dateText(startOfJapanDay(day), style);
  if (!from) {
    return null;
  }
  return from === to
    ? dayText(from, 'date')
    : t('dayRange', {
        from: dayText(from, 'shortDate'),
        to: dayText(to, 'shortDate'),
      });
};
