import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useMe } from '../../../hooks/useMe';
import { keepAccount } from '../../../services/account';
import { device } from '../../../services/device';
import {
  cardQuery,
  confirmCardSetup,
  startCardSetup,
} from '../../../services/payments';
import { queryClient } from '../../../services/queryClient';

const keepCard = async (card, me) => {
  await queryClient.cancelQueries({ queryKey: cardQuery.queryKey });
  queryClient.setQueryData(cardQuery.queryKey, card);
  if (me) {
    await keepAccount({ ...me, card, cardRegistered: true });
  }
};

/**
 * Takes a card through the provider's sheet. Each run resumes where the last one stopped,
 * so a card that was entered is not typed again because the signal dropped.
 */
export const useSaveCard = onSaved => {
  const me = useMe();
  const [progress, setProgress] = useState({});

  const save = async () => {
    const setup = progress.setup ?? (await startCardSetup());
    const entered =
      progress.entered || (await device.cardSheet.collectCard(setup));
    setProgress({ setup, entered });
    if (entered) {
      await keepCard(await confirmCardSetup(setup.setupToken), me);
      setProgress({});
      onSaved?.();
    }
  };

  const action = useAction(save, {
    onError: ({ code }) => {
      if (code === 'card_not_saved') {
        setProgress({});
      }
    },
  });
  return { ...action, entered: Boolean(progress.entered) };
};
