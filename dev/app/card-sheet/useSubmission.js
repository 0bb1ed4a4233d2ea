import { useState } from 'react';

const DECLINED = 402;

/** Sends a value to the stand-in processor, keeping the name of what went wrong. */
export const useSubmission = (send, onSent) => {
  const [isSending, setIsSending] = useState(false);
  const [problem, setProblem] = useState(null);
  const submit = async value => {
    setIsSending(true);
    setProblem(null);
    try {
      await send(value);
      onSent(value);
    } catch (error) {
      setProblem(error.status === DECLINED ? 'declined' : 'unreachable');
      setIsSending(false);
    }
  };
  return { submit, isSending, problem };
};
