import { useTranslation } from 'react-i18next';
import { FormTitle } from '../../../components/common';
import { AvatarPicker } from '../../profile/components/AvatarPicker';
import { HomeAreaPicker } from '../../profile/components/ProfileFields';
import { ArtistTagsInput } from '../../search/components/ArtistTagsInput';

export const TastesStep = ({ control, photo, onPhoto }) => {
  const { t } = useTranslation('signUp');
  return (
    <>
      <FormTitle title={t('tastes.title')} />
      <AvatarPicker control={control} photo={photo} onPhoto={onPhoto} />
      <HomeAreaPicker control={control} />
      <ArtistTagsInput control={control} name="favouriteArtists" />
    </>
  );
};
