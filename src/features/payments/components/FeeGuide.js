import { useTranslation } from 'react-i18next';
import { Point, Section } from '../../../components/common';
import { FIGURES } from '../../../constants/figures';

const STEP_ICONS = {
  hold: 'time-outline',
  charge: 'people-outline',
  refund: 'arrow-undo-outline',
};

export const FeeGuide = () => {
  const { t } = useTranslation('payments');
  return (
    <Section title={t('guide.title')} note={t('guide.note')}>
      {Object.entries(STEP_ICONS).map(([step, icon]) => (
        <Point
          key={step}
          icon={icon}
          title={t(`guide.steps.${step}.title`, FIGURES)}
          text={t(`guide.steps.${step}.detail`, FIGURES)}
        />
      ))}
    </Section>
  );
};
