import { useQuery } from '@tanstack/react-query';
import { fetchGroup } from '../../../services/groups';
import { queryClient, refreshTopics } from '../../../services/queryClient';

export const MY_GROUPS_KEY = ['myGroups', 'list'];

const groupKey = groupId => ['group', groupId];

const findInMyGroups = groupId =>
  queryClient
    .getQueriesData({ queryKey: MY_GROUPS_KEY })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items)
    .find(group => group.id === groupId);

/** Starts from the copy in My groups, so that a member's group opens without a signal. */
export const useGroup = groupId =>
  useQuery({
    queryKey: groupKey(groupId),
    queryFn: ({ signal }) => fetchGroup(groupId, signal),
    initialData: () => findInMyGroups(groupId),
  });

export const refreshGroups = () => {
  refreshTopics('group', 'myGroups', 'event', 'events', 'payments');
};

/** Shows the group that a write answered with, and refreshes whatever lists it. */
export const keepGroup = group => {
  queryClient.setQueryData(groupKey(group.id), group);
  refreshGroups();
};
