import { fetchMyGroups, groupQuery } from '../../services/groups';
import { queryClient, refreshTopics } from '../../services/queryClient';

const MY_GROUPS_KEY = ['myGroups', 'list'];

/** `when` is 'upcoming' or 'past'. */
export const myGroupsQuery = when => ({
  queryKey: [...MY_GROUPS_KEY, when],
  fetchPage: page => fetchMyGroups({ when, ...page }),
});

export const findInMyGroups = groupId =>
  queryClient
    .getQueriesData({ queryKey: MY_GROUPS_KEY })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items)
    .find(group => group.id === groupId);

export const refreshGroups = () => {
  refreshTopics('group', 'myGroups', 'event', 'events', 'payments');
};

/** Shows the group that a write answered with, and refreshes whatever lists it. */
export const keepGroup = group => {
  queryClient.setQueryData(groupQuery(group.id).queryKey, group);
  refreshGroups();
};
