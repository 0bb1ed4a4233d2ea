import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Header,
  PagedList,
  Screen,
} from '../../../components/common';
import { useOnline } from '../../../hooks/useOnline';
import { markNoticesRead } from '../../../services/notices';
import { refreshTopics } from '../../../services/queryClient';
import { NoticeRow } from '../components/NoticeRow';
import { useNotices } from '../hooks/useNotices';

/** Marks notices read as they are seen, and gives their ids so that they look new until the screen closes. */
const useReadOnSight = notices => {
  const online = useOnline();
  const canMark = useIsFocused() && online;
  const [justRead, setJustRead] = useState([]);
  const { mutate } = useMutation({
    mutationFn: ids => markNoticesRead(ids[0]),
    onMutate: ids => setJustRead(earlier => [...earlier, ...ids]),
    onSuccess: () => refreshTopics('notices'),
    onError: undefined,
  });

  useEffect(() => {
    const unread = notices?.filter(notice => !notice.readAt) ?? [];
    if (canMark && unread.length > 0) {
      mutate(unread.map(notice => notice.id));
    }
  }, [canMark, notices, mutate]);

  return justRead;
};

export const NoticesScreen = () => {
  const { t } = useTranslation('notices');
  const notices = useNotices();
  const justRead = useReadOnSight(notices.data?.items);
  return (
    <Screen ground="grouped" header={<Header title={t('title')} />}>
      <PagedList
        query={notices}
        renderItem={({ item }) => (
          <NoticeRow
            notice={item}
            isNew={!item.readAt || justRead.includes(item.id)}
          />
        )}
        empty={
          <EmptyState
            illustration="inbox"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
};
