import { categoryName } from '@genchi/domain/events';
import { todayRange, weekendRange } from '@genchi/domain/search';
import { MINUTE } from '@genchi/domain/time';
import { useTranslation } from 'react-i18next';
import { Chip, Shelf } from '../../../components/common';
import { useNow } from '../../../hooks/useNow';
import { useWording } from '../../../hooks/useWording';
import { useDaysText } from '../hooks/useDaysText';

const ANY_DAY = { from: undefined, to: undefined };

/** Whatever the filter sheet has set, each removable, and then the one-tap filters. */
export const FilterChips = ({ filters, onChange }) => {
  const { t } = useTranslation('search');
  const { language, areaText } = useWording();
  const now = useNow(MINUTE);
  const daysText = useDaysText(filters);
  const { area, category, openSeats } = filters;

  const change = changes => onChange({ ...filters, ...changes });
  const isChosen = ({ days }) =>
    days.from === filters.from && days.to === filters.to;
  const shortcuts = [
    { label: t('today'), days: todayRange(now) },
    { label: t('weekend'), days: weekendRange(now) },
  ];

  return (
    <Shelf>
      {area && (
        <Chip
          label={areaText(area)}
          onRemove={() => change({ area: undefined })}
        />
      )}
      {category && (
        <Chip
          label={categoryName(category, language)}
          onRemove={() => change({ category: undefined })}
        />
      )}
      {daysText && !shortcuts.some(isChosen) && (
        <Chip label={daysText} onRemove={() => change(ANY_DAY)} />
      )}
      {shortcuts.map(shortcut => (
        <Chip
          key={shortcut.label}
          label={shortcut.label}
          selected={isChosen(shortcut)}
          onPress={() => change(isChosen(shortcut) ? ANY_DAY : shortcut.days)}
        />
      ))}
      <Chip
        label={t('openSeats')}
        selected={Boolean(openSeats)}
        onPress={() => change({ openSeats: openSeats ? undefined : true })}
      />
    </Shelf>
  );
};
