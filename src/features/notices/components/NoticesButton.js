import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common';
import { useNotices } from '../hooks/useNotices';

export const NoticesButton = () => {
  const { t } = useTranslation('notices');
  const navigation = useNavigation();
  const unread = useNotices().data?.pages[0].unreadCount;
  const label = t('title');
  return (
    <IconButton
      icon="notifications-outline"
      label={unread > 0 ? t('common:withUnread', { label, unread }) : label}
      badge={unread}
      onPress={() => navigation.navigate('Notices')}
    />
  );
};
