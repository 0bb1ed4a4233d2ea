import { payBy } from '@genchi/domain/groupTimes';
import { inTransaction } from '../../platform/database.js';
import { announceChange } from '../../platform/live.js';
import {
  assignPayment,
  lockPayment,
  openPayment,
  returnPayments,
} from './ledger.js';
import { notifyPayer } from './notices.js';

/** Closes a payment that was due and took no money, then follows up if its member still has the seat. */
const closeUnpaid = (services, { id, groupId, nextStep }, followUp) =>
  inTransaction(services, async tx => {
    const group = await tx.db.one(
      'SELECT meet_at, closed_at FROM groups WHERE id = $1 FOR NO KEY UPDATE',
      [groupId],
    );
    const payment = await lockPayment(tx, id);
    if (payment.nextStep !== nextStep) {
      return payment;
    }
    await returnPayments(tx, [id], payment.reason);
    const seat = await tx.db.one(
      "SELECT pay_by FROM memberships WHERE payment_id = $1 AND state = 'joined'",
      [id],
    );
    return seat && !group.closedAt
      ? followUp(tx, { payment, group, seat })
      : null;
  });

/** The hold lapsed before the group confirmed, so the saved card is charged anew. */
export const renewLapsedHold = (services, lapsed) =>
  closeUnpaid(services, lapsed, async (tx, { payment }) => {
    const renewed = await openPayment(tx, payment);
    await assignPayment(tx, renewed.id, payment.membershipId);
    return renewed;
  });

/** The charge failed, so the member is asked to pay again. A second failure earns no more time. */
export const chaseFailedCharge = (services, failed) =>
  closeUnpaid(services, failed, async (tx, { payment, group, seat }) => {
    const dueAt = seat.payBy ?? payBy(group.meetAt, tx.clock.now());
    await tx.db.run('UPDATE memberships SET pay_by = $2 WHERE id = $1', [
      payment.membershipId,
      dueAt,
    ]);
    await notifyPayer(tx, payment, 'payment_failed', { dueAt });
    announceChange(tx, [payment.userId], ['group', 'myGroups']);
    return null;
  });
