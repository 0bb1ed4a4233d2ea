import { FEE_YEN, GROUP_SIZE } from '@genchi/domain/limits';
import { useTranslation } from 'react-i18next';
import { ListRow, Section } from '../../../components/common';
import { useWording } from '../../../hooks/useWording';

const STEP_ICONS = {
  hold: 'time-outline',
  charge: 'people-outline',
  refund: 'arrow-undo-outline',
};

export const FeeGuide = () => {
  const { t } = useTranslation('payments');
  const values = { fee: useWording().yenText(FEE_YEN), min: GROUP_SIZE.min };
  return (
    <Section title={t('guide.title')} note={t('guide.note')}>
      {Object.entries(STEP_ICONS).map(([step, icon]) => (
        <ListRow
          key={step}
          icon={icon}
          title={t(`guide.steps.${step}.title`, values)}
          subtitle={t(`guide.steps.${step}.detail`, values)}
        />
      ))}
    </Section>
  );
};
