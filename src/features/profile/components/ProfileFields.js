import { TEXT_LIMITS } from '@genchi/domain/limits';
import { useTranslation } from 'react-i18next';
import { Input, PickerField } from '../../../components/common';
import { useAreaOptions } from '../../../hooks/useAreaOptions';

export const NicknameInput = ({ control }) => {
  const { t } = useTranslation('profile');
  return (
    <Input
      control={control}
      name="nickname"
      label={t('fields.nickname')}
      hint={t('fields.nicknameHint')}
      limit={TEXT_LIMITS.nickname}
      autoComplete="off"
    />
  );
};

export const HomeAreaPicker = ({ control }) => {
  const { t } = useTranslation('profile');
  return (
    <PickerField
      control={control}
      name="homeArea"
      label={t('fields.homeArea')}
      hint={t('fields.homeAreaHint')}
      placeholder={t('common:choose')}
      options={useAreaOptions()}
    />
  );
};
