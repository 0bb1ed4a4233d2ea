import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common';
import { FIGURES } from '../../../constants/figures';

export const ChatGone = () => {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="chat"
      title={t('gone.title')}
      message={t('gone.message', FIGURES)}
      action={{
        title: t('gone.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'MyGroups' }),
      }}
    />
  );
};
