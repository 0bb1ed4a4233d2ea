import { parseTypedDay } from '@genchi/domain/typedDates';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTitle, ListRow, Section } from '../../../components/common';
import { useWording } from '../../../hooks/useWording';
import { useCard } from '../../payments/hooks/useCard';
import { ProfileCard } from '../../profile/components/ProfileCard';
import { goToStep } from '../store/useSignUpStore';

export const ReviewStep = ({ control, photo }) => {
  const { t } = useTranslation('signUp');
  const { areaText, dateText } = useWording();
  const profile = useWatch({ control });
  const card = useCard().data;
  return (
    <>
      <FormTitle title={t('review.title')} lead={t('review.lead')} />
      <ProfileCard profile={profile} photoUri={photo?.uri} />
      <Section title={t('profile:private')} note={t('review.birthDateIsFinal')}>
        <ListRow
          title={t('profile:fields.birthDate')}
          value={dateText(parseTypedDay(profile.birthDate), 'fullDate')}
          onPress={() => goToStep(1)}
        />
        <ListRow
          title={t('profile:fields.homeArea')}
          value={areaText(profile.homeArea)}
          onPress={() => goToStep(2)}
        />
        <ListRow
          title={t('profile:card.title')}
          value={card ? t('profile:card.ending', card) : t('profile:card.none')}
          onPress={() => goToStep(3)}
        />
      </Section>
    </>
  );
};
