import { useQuery } from '@tanstack/react-query';
import { groupQuery } from '../../../services/groups';
import { findInMyGroups } from '../groupCache';

/** Starts from the copy in My groups, so that a member's group opens without a signal. */
export const useGroup = groupId =>
  useQuery({
    ...groupQuery(groupId),
    initialData: () => findInMyGroups(groupId),
  });
