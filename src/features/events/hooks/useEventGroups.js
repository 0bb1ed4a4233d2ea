import { hasContent } from '../../../components/common';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { eventQuery, fetchEventGroups } from '../../../services/events';
import { refreshTopics } from '../../../services/queryClient';

/**
 * PagedList's `query` and `items` for an event's groups. The event comes with its first page,
 * and more is asked for only when that page is not all of them.
 */
export const useEventGroups = (detail, part) => {
  const { id, groups = [], groupsCursor } = detail.data ?? {};
  const isPaged = hasContent(detail) && Boolean(groupsCursor);
  const pages = usePagedQuery({
    queryKey: [...eventQuery(id).queryKey, 'groups', part],
    fetchPage: ({ cursor, signal }) =>
      fetchEventGroups(id, { part, cursor }, signal),
    enabled: isPaged,
    gcTime: 0,
    meta: { persist: false },
  });
  return isPaged && pages.data
    ? { query: { ...pages, refetch: () => refreshTopics('event') } }
    : {
        query: detail,
        items: groups.filter(group => !part || group.part === part),
      };
};
