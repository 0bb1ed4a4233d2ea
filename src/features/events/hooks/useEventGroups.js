import { hasContent } from '../../../components/common';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { fetchEventGroups } from '../../../services/events';
import { refreshTopics } from '../../../services/queryClient';
import { eventKey } from './useEvent';

/**
 * PagedList's `query` and `items` for an event's groups. The event comes with its first page,
 * and more is asked for only when that page is not all of them.
 */
export const useEventGroups = (eventQuery, part) => {
  const { id, groups = [], groupsCursor } = eventQuery.data ?? {};
  const isPaged = hasContent(eventQuery) && Boolean(groupsCursor);
  const pages = usePagedQuery({
    queryKey: [...eventKey(id), 'groups', part],
    fetchPage: ({ cursor, signal }) =>
      fetchEventGroups(id, { part, cursor }, signal),
    enabled: isPaged,
    gcTime: 0,
    meta: { persist: false },
  });
  return isPaged && pages.data
    ? { query: { ...pages, refetch: () => refreshTopics('event') } }
    : {
        query: eventQuery,
        items: groups.filter(group => !part || group.part === part),
      };
};
