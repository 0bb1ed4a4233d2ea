import { REGIONS } from '@genchi/domain/prefectures';
import { useMemo } from 'react';
import { useWording } from './useWording';

/** The prefectures under their regions, as options for Select or PickerField. */
export const useAreaOptions = () => {
  const { language, areaText } = useWording();
  return useMemo(
    () =>
      REGIONS.flatMap(({ name, areas }) => [
        { heading: true, label: `― ${name[language]} ―` },
        ...areas.map(area => ({ value: area, label: areaText(area) })),
      ]),
    [language, areaText],
  );
};
