import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { device } from '../../../services/device';
import { fetchNotices } from '../../../services/notices';
import { refreshTopics } from '../../../services/queryClient';

export const useNotices = () =>
  usePagedQuery({ queryKey: ['notices'], fetchPage: fetchNotices });

/** Puts a notice that arrives into the inbox, and on the phone's screen where there is a push gateway. */
export const useIncomingNotices = () =>
  useSocketEvent('notice', ({ title, body }) => {
    refreshTopics('notices');
    device.push?.showLocal(title, body);
  });
