import { Refusal } from '@genchi/domain/errors';
import { isLive, leaveOutcome } from '@genchi/domain/groups';
import { GROUP_SIZE } from '@genchi/domain/limits';
import { inTransaction } from '../../platform/database.js';
import { postSystemMessage } from '../chat/systemMessages.js';
import { keepPayment, returnPayments } from '../payments/ledger.js';
import { settleNow } from '../payments/settle.js';
import { announceToSeats } from './announce.js';
import { cancelGroup } from './closing.js';
import { readGroup } from './groupViews.js';
import { notifySeats } from './notices.js';
import { lockSeat, readSeats, recount } from './seats.js';

const FEE_KEPT = 'left_late';

/** The payment reason for a member who leaves of their own accord. */
export const reasonForLeaving = (group, seat, now) => {
  if (!group.confirmedAt || group.confirmedAt > now) {
    return 'left_before_confirmation';
  }
  if (leaveOutcome(group, seat, now) === 'no_refund') {
    return FEE_KEPT;
  }
  return seat.plansChanged ? 'left_after_change' : 'left_in_time';
};

const tellThoseStaying = async (tx, group, staying) => {
  const [{ userId }] = staying;
  if (userId !== group.starterId) {
    await postSystemMessage(tx, group.id, 'starter_changed', { userId });
  }
  const isShort = group.confirmedAt && staying.length < GROUP_SIZE.min;
  if (isShort && group.meetAt > tx.clock.now()) {
    await postSystemMessage(tx, group.id, 'below_minimum');
    await notifySeats(tx, group, staying, 'below_minimum', {
      memberCount: staying.length,
    });
  }
};

/** Frees a seat in a locked, live group, and gives the ids of the payments to settle. */
export const vacateSeat = async (tx, group, seat, { state, reason }) => {
  const { id, userId, paymentId } = seat;
  await tx.db.run(
    'UPDATE memberships SET state = $2, left_at = $3, pay_by = NULL WHERE id = $1',
    [id, state, tx.clock.now()],
  );
  await (reason === FEE_KEPT
    ? keepPayment(tx, paymentId, reason)
    : returnPayments(tx, [paymentId], reason));
  const staying = await readSeats(tx, group.id);
  await recount(tx, group, staying);
  await postSystemMessage(tx, group.id, 'member_left', { userId });
  announceToSeats(tx, group.id, [seat, ...staying]);
  if (staying.length === 0) {
    return [paymentId, ...(await cancelGroup(tx, group, 'everyone_left'))];
  }
  await tellThoseStaying(tx, group, staying);
  return [paymentId];
};

const refuseOutsider = async (tx, userId, groupId) => {
  // A group that a block hides is not found at all.
  await readGroup(tx, userId, groupId);
  throw new Refusal('not_in_group');
};

const hasBeenMember = ({ db }, userId, groupId) =>
  db.one(
    'SELECT id FROM memberships WHERE user_id = $1 AND group_id = $2 LIMIT 1',
    [userId, groupId],
  );

/** Gives whether the member had a seat. */
const changeGroup = async (services, { userId, groupId }, change) => {
  const { seat, paymentIds } = await inTransaction(services, async tx => {
    const locked = await lockSeat(tx, groupId, userId);
    return { ...locked, paymentIds: await change(tx, locked) };
  });
  await settleNow(services, paymentIds);
  return Boolean(seat);
};

/** The refund is decided by `arrivedAt`, not by how long the request then waited. A repeat changes nothing. */
export const leaveGroup = (services, request) =>
  changeGroup(services, request, async (tx, { group, seat }) => {
    const { userId, groupId, arrivedAt, expectedOutcome } = request;
    if (!seat) {
      return (await hasBeenMember(tx, userId, groupId))
        ? []
        : refuseOutsider(tx, userId, groupId);
    }
    if (!isLive(group)) {
      throw new Refusal('group_closed');
    }
    const reason = reasonForLeaving(group, seat, arrivedAt);
    const expectsFeeBack = expectedOutcome && expectedOutcome !== 'no_refund';
    if (reason === FEE_KEPT && expectsFeeBack) {
      throw new Refusal('refund_ended');
    }
    return vacateSeat(tx, group, seat, { state: 'left', reason });
  });

export const cancelOwnGroup = (services, request) =>
  changeGroup(services, request, async (tx, { group, seat }) => {
    if (!seat) {
      return refuseOutsider(tx, request.userId, group.id);
    }
    if (seat.userId !== group.starterId) {
      throw new Refusal('not_starter');
    }
    if (group.cancelReason === 'starter_cancelled') {
      return [];
    }
    if (group.status !== 'open') {
      throw new Refusal(isLive(group) ? 'group_confirmed' : 'group_closed');
    }
    return cancelGroup(tx, group, 'starter_cancelled');
  });
