import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Section } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useMe } from '../../../hooks/useMe';
import { signOut } from '../../../services/auth';
import { askToConfirm } from '../../../store/useDialogStore';

/** The two ways out: signing out and deleting the account. */
export const AccountSection = () => {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { email } = useMe();

  const leave = useAction(async () => {
    const isSure = await askToConfirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
    });
    if (isSure) {
      await signOut();
    }
  });

  return (
    <Section title={t('sections.account')} note={t('signedInAs', { email })}>
      <ListRow
        icon="log-out-outline"
        title={t('signOut.action')}
        right={null}
        onPress={() => leave.run()}
      />
      <ListRow
        danger
        icon="trash-outline"
        title={t('deleteAccount')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Section>
  );
};
