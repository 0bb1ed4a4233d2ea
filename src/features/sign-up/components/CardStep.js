import { FEE_YEN } from '@genchi/domain/limits';
import { useTranslation } from 'react-i18next';
import { Button, FormTitle } from '../../../components/common';
import { CardPanel } from '../../payments/components/CardPanel';
import { useCard } from '../../payments/hooks/useCard';

export const CardStep = () => {
  const { t } = useTranslation('signUp');
  return (
    <>
      <FormTitle
        title={t('card.title')}
        lead={t('card.lead', { fee: FEE_YEN })}
      />
      <CardPanel />
    </>
  );
};

export const CardStepButton = ({ onPress }) => {
  const { t } = useTranslation('signUp');
  return useCard().data ? (
    <Button title={t('common:next')} onPress={onPress} />
  ) : (
    <Button title={t('card.later')} variant="secondary" onPress={onPress} />
  );
};
