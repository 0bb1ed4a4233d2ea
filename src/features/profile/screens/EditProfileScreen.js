import { profileInput } from '@genchi/domain/accounts';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Header,
  ListRow,
  Screen,
  Section,
} from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useMe } from '../../../hooks/useMe';
import { useWording } from '../../../hooks/useWording';
import {
  editAccount,
  keepAccount,
  removeAvatar,
  uploadAvatar,
} from '../../../services/account';
import { apiAddress } from '../../../services/api';
import { refreshTopics } from '../../../services/queryClient';
import { showToast } from '../../../store/useToastStore';
import { showErrorIn } from '../../../utils/forms';
import { ArtistTagsInput } from '../../search/components/ArtistTagsInput';
import { AvatarPicker } from '../components/AvatarPicker';
import { HomeAreaPicker, NicknameInput } from '../components/ProfileFields';

export const EditProfileScreen = ({ navigation }) => {
  const { t } = useTranslation('profile');
  const { dateText } = useWording();
  const { nickname, favouriteArtists, homeArea, avatarPreset, ...me } = useMe();
  const [savedPhoto] = useState(
    me.avatarUrl && { uri: apiAddress(me.avatarUrl) },
  );
  const [photo, setPhoto] = useState(savedPhoto);
  const form = useForm({
    resolver: yupResolver(profileInput),
    defaultValues: { nickname, favouriteArtists, homeArea, avatarPreset },
  });
  const photoChanged = photo !== savedPhoto;
  const allowLeaving = useDiscardGuard(form.formState.isDirty || photoChanged);

  const save = useAction(
    async profile => {
      await keepAccount(await editAccount(profile));
      if (photoChanged) {
        await keepAccount(
          await (photo ? uploadAvatar(photo.file) : removeAvatar()),
        );
      }
    },
    {
      onSuccess: () => {
        refreshTopics('myGroups', 'events');
        showToast(t('edit.saved'));
        allowLeaving();
        navigation.goBack();
      },
      onError: showErrorIn(form),
    },
  );

  return (
    <Screen
      scroll
      gutter="form"
      header={<Header title={t('edit.title')} />}
      footer={
        <Button
          title={t('common:save')}
          busy={save.busy}
          onPress={form.handleSubmit(save.run)}
        />
      }
    >
      <AvatarPicker control={form.control} photo={photo} onPhoto={setPhoto} />
      <NicknameInput control={form.control} />
      <HomeAreaPicker control={form.control} />
      <ArtistTagsInput control={form.control} name="favouriteArtists" />
      <Section title={t('private')} note={t('edit.fixed')}>
        <ListRow title={t('auth:email.label')} subtitle={me.email} />
        <ListRow
          title={t('fields.birthDate')}
          subtitle={dateText(me.birthDate, 'fullDate')}
        />
      </Section>
    </Screen>
  );
};
