import { useMutation } from '@tanstack/react-query';
import { useNavigate } from 'react-router';
import { useFormat } from '../../../hooks/useFormat.js';
import { refreshOverview } from '../../../hooks/useOverview.js';
import { showToast } from '../../../store/useToastStore.js';
import { useCases } from './useCases.js';

const idsOf = cases => cases.map(({ person }) => person.id);

/** The address of the case after this person's, going round to the top. With no other, the queue's. */
const nextCasePath = (userId, queue = [], stillOpen = queue) => {
  const ahead = idsOf(queue).slice(0, idsOf(queue).indexOf(userId) + 1);
  const others = idsOf(stillOpen).filter(id => id !== userId);
  const nextId = others.find(id => !ahead.includes(id)) ?? others[0];
  return nextId ? `/queue/${nextId}` : '/queue';
};

/** The two ways on from a person's case: `skip` leaves it open, and `moveOn` follows its closing. */
export const useNextCase = (userId, hasOpenCase) => {
  const navigate = useNavigate();
  const format = useFormat();
  const cases = useCases();

  const readPastThisCase = async ({ data, hasNextPage }) => {
    const isFarEnough =
      data &&
      (!hasOpenCase ||
        !hasNextPage ||
        idsOf(data).slice(0, -1).includes(userId));
    return isFarEnough
      ? data
      : readPastThisCase(await cases.fetchNextPage({ throwOnError: true }));
  };

  const skipping = useMutation({
    mutationFn: () => readPastThisCase(cases),
    onError: error => showToast(format.error(error), 'error'),
  });

  return {
    isSkipping: skipping.isPending,

    // Given here, onSuccess is dropped if the operator has left the page meanwhile.
    skip: () =>
      skipping.mutate(undefined, {
        onSuccess: queue => navigate(nextCasePath(userId, queue)),
      }),

    // The closed case is not read again, since every read of it goes in the audit log.
    moveOn: async () => {
      refreshOverview();
      const { data: stillOpen } = await cases.refetch();
      await navigate(nextCasePath(userId, cases.data, stillOpen));
    },
  };
};
