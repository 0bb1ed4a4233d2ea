import { PARTS } from '@genchi/domain/groups';
import { useTranslation } from 'react-i18next';
import { Chip, Shelf } from '../../../components/common';

export const PartFilter = ({ value, onChange }) => {
  const { t } = useTranslation('events');
  return (
    <Shelf role="radiogroup" aria-label={t('partFilter')}>
      {[null, ...PARTS].map(part => (
        <Chip
          key={String(part)}
          role="radio"
          label={part ? t(`groups:part.${part}`) : t('anyPart')}
          selected={part === value}
          onPress={() => onChange(part)}
        />
      ))}
    </Shelf>
  );
};
