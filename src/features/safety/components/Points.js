import { useTranslation } from 'react-i18next';
import { Point, Section } from '../../../components/common';

/** A short list of consequences. `icons` maps each one's string key to its icon. */
export const Points = ({ icons }) => {
  const { t } = useTranslation('safety');
  return (
    <Section>
      {Object.entries(icons).map(([key, icon]) => (
        <Point key={key} icon={icon} text={t(key)} />
      ))}
    </Section>
  );
};
