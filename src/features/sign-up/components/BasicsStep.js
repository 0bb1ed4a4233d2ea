import { MINIMUM_AGE } from '@genchi/domain/limits';
import { parseTypedDay } from '@genchi/domain/typedDates';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTitle, Input } from '../../../components/common';
import { useWording } from '../../../hooks/useWording';
import { NicknameInput } from '../../profile/components/ProfileFields';
import { RulesAgreement } from './RulesAgreement';

export const BasicsStep = ({ control }) => {
  const { t } = useTranslation('signUp');
  const { dateText } = useWording();
  const birthDate = parseTypedDay(useWatch({ control, name: 'birthDate' }));
  return (
    <>
      <FormTitle title={t('basics.title')} />
      <NicknameInput control={control} />
      <Input
        control={control}
        name="birthDate"
        label={t('profile:fields.birthDate')}
        placeholder={t('basics.birthDateExample')}
        hint={
          birthDate
            ? t('basics.birthDateRead', {
                date: dateText(birthDate, 'fullDate'),
              })
            : t('basics.birthDateHint', { age: MINIMUM_AGE })
        }
        inputMode="numeric"
        autoComplete="off"
      />
      <RulesAgreement control={control} />
    </>
  );
};
