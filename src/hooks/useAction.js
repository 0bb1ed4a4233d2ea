import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

/**
 * A write that runs one at a time, so that a double tap acts once. Takes useMutation's options.
 * A failure shows as a toast unless `onError` is given.
 */
export const useAction = (perform, options) => {
  const running = useRef(false);
  const { mutate, isPending, error, variables, reset } = useMutation({
    ...options,
    mutationFn: input => perform(input),
    onSettled: (...outcome) => {
      running.current = false;
      return options?.onSettled?.(...outcome);
    },
  });
  const run = useCallback(
    input => {
      if (!running.current) {
        running.current = true;
        mutate(input);
      }
    },
    [mutate],
  );
  return { run, busy: isPending, error, input: variables, reset };
};
