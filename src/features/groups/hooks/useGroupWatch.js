import { useEffect } from 'react';
import { refreshTopics } from '../../../services/queryClient';
import { emitWithAck } from '../../../services/socket';
import { useSocketStatus } from '../../../store/useSocketStore';

// A failed watch loses only live updates, and the group's own request says what is wrong.
const ignore = () => {};

/** Members hear of changes to their group anyway. Anyone else has to ask. */
export const useGroupWatch = ({ id: groupId, isMember }) => {
  const shouldWatch = useSocketStatus() === 'connected' && !isMember;
  useEffect(() => {
    if (!shouldWatch) {
      return undefined;
    }
    // Someone may have joined between the first read and the start of the watch.
    emitWithAck('watch_group', { groupId }).then(
      () => refreshTopics('group'),
      ignore,
    );
    return () => {
      emitWithAck('unwatch_group', { groupId }).catch(ignore);
    };
  }, [shouldWatch, groupId]);
};
