import { errorMessage } from '@genchi/domain/errors';
import { areaName } from '@genchi/domain/prefectures';
import { formatInJapan } from '@genchi/domain/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Words for errors, Japan-time dates, prefectures and money in the reader's language. */
export const useWording = () => {
  const { language } = useTranslation().i18n;
  return useMemo(
    () => ({
      language,
      errorText: error => errorMessage(error, language),
      dateText: (instant, style) => formatInJapan(instant, style, language),
      areaText: area => areaName(area, language),
      yenText: amount => (language === 'ja' ? `${amount}円` : `¥${amount}`),
    }),
    [language],
  );
};
