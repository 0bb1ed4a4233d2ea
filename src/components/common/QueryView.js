import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { useWording } from '../../hooks/useWording';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Saved data shows whatever the network does, unless the server has said that it is gone. */
export const hasContent = query =>
  query.data !== undefined && query.error?.code !== 'not_found';

/** What stands in for a query with nothing to show: offline, failed or loading. */
export const QueryFallback = ({ query, skeleton = <Skeleton /> }) => {
  const { t } = useTranslation();
  const { errorText } = useWording();
  const online = useOnline();

  if (!online) {
    return (
      <EmptyState
        illustration="offline"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        illustration="error"
        title={t('failed')}
        message={errorText(query.error)}
        action={{
          title: t('retry'),
          icon: 'refresh',
          busy: query.isFetching,
          onPress: query.refetch,
        }}
      />
    );
  }
  return skeleton;
};

/** Calls `children` with the query's data once there is any. */
export const QueryView = ({ query, skeleton, children }) =>
  hasContent(query) ? (
    children(query.data)
  ) : (
    <QueryFallback query={query} skeleton={skeleton} />
  );
