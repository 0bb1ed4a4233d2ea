import { ERRORS, Refusal } from '@genchi/domain/errors';
import { nanoid } from 'nanoid/non-secure';
import { useRef } from 'react';
import { useAction } from '../../../hooks/useAction';
import { device } from '../../../services/device';
import {
  abandonReservation,
  completeReservation,
} from '../../../services/groups';
import { askForPushOnce } from '../../../services/push';
import { keepGroup, refreshGroups } from '../groupCache';

// Being told to slow down says nothing about an earlier try whose reply was lost.
const isFinalAnswer = ({ code }) =>
  ERRORS[code]?.status < 500 && code !== 'rate_limited';

const passChallenge = async ({ reservationId, ...action }) => {
  if (!(await device.cardSheet.authenticate(action))) {
    await abandonReservation(reservationId);
    return null;
  }
  const reply = await completeReservation(reservationId);
  if (reply.actionToken) {
    throw new Refusal('payment_unconfirmed');
  }
  return reply;
};

/**
 * Pays for a seat through `send(key)`. The key stays the same until the server has answered,
 * so trying again after a lost reply never pays twice.
 */
export const useFeePayment = (send, { onPaid, onUnauthenticated }) => {
  const key = useRef(null);

  return useAction(
    async () => {
      key.current ??= nanoid();
      const reply = await send(key.current);
      return reply.actionToken ? passChallenge(reply) : reply;
    },
    {
      onSuccess: group => {
        key.current = null;
        if (group) {
          keepGroup(group);
          onPaid(group);
          askForPushOnce();
        } else {
          onUnauthenticated();
        }
      },
      onError: error => {
        if (isFinalAnswer(error)) {
          key.current = null;
          refreshGroups();
        }
      },
    },
  );
};
