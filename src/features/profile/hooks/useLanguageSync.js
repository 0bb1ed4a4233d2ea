import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMe } from '../../../hooks/useMe';
import { useWording } from '../../../hooks/useWording';
import { editAccount, keepAccount } from '../../../services/account';
import { refreshTopics } from '../../../services/queryClient';
import { useSocketStatus } from '../../../store/useSocketStore';

/** Tells the server which language to write notices and mail in. A failure is tried again at the next connection. */
export const useLanguageSync = () => {
  const { language } = useWording();
  const known = useMe().language;
  const connected = useSocketStatus() === 'connected';
  const { mutate } = useMutation({
    mutationFn: changes => editAccount(changes).then(keepAccount),
    onSuccess: () => refreshTopics('notices'),
    onError: undefined,
  });

  useEffect(() => {
    if (connected && known !== language) {
      mutate({ language });
    }
  }, [connected, known, language, mutate]);
};
