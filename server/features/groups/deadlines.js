import { isLive } from '@genchi/domain/groups';
import { completesAt, GROUP_TIMES } from '@genchi/domain/groupTimes';
import pMap from 'p-map';
import { inTransaction } from '../../platform/database.js';
import { settleLater } from '../payments/settle.js';
import { cancelGroup, completeGroup } from './closing.js';
import { dropReservation } from './joining.js';
import { vacateSeat } from './leaving.js';
import { lockGroup } from './locks.js';
import { notifySeats } from './notices.js';
import { lockSeat } from './seats.js';

// Leaves most of the database pool to requests.
const AT_ONCE = 3;

/**
 * Each due row gets its own transaction, so that one failure holds up no other.
 * `handle` looks again under the lock, since a join or another server may have come first.
 */
const handleEach = (services, due, handle) =>
  pMap(
    due,
    row =>
      inTransaction(services, async tx =>
        settleLater(tx, await handle(tx, row)),
      ),
    { concurrency: AT_ONCE, stopOnError: false },
  );

export const expireReservations = async services => {
  const due = await services.db.all(
    "SELECT * FROM reservations WHERE state = 'pending' AND expires_at <= $1",
    [services.clock.now()],
  );
  await handleEach(services, due, dropReservation);
};

export const cancelShortGroups = async services => {
  const now = services.clock.now();
  const due = await services.db.all(
    "SELECT id FROM groups WHERE status = 'open' AND deadline_at <= $1",
    [now],
  );
  await handleEach(services, due, async (tx, { id }) => {
    const group = await lockGroup(tx, id);
    return group.status === 'open' && group.deadlineAt <= now
      ? cancelGroup(tx, group, 'too_few_members')
      : [];
  });
};

export const removeUnpaidMembers = async services => {
  const now = services.clock.now();
  const due = await services.db.all(
    `SELECT memberships.* FROM memberships JOIN payments ON payments.id = payment_id
     WHERE pay_by <= $1 AND payments.state = 'failed'`,
    [now],
  );
  await handleEach(
    services,
    due,
    async (tx, { groupId, userId, paymentId }) => {
      const { group, seat } = await lockSeat(tx, groupId, userId);
      if (seat?.paymentId !== paymentId || !isLive(group)) {
        return [];
      }
      await notifySeats(tx, group, [seat], 'seat_lost');
      return vacateSeat(tx, group, seat, {
        state: 'removed',
        reason: 'removed',
      });
    },
  );
};

export const completePastGroups = async services => {
  const now = services.clock.now();
  const due = await services.db.all(
    `SELECT groups.id FROM groups JOIN events ON events.id = event_id
     WHERE status IN ('confirmed', 'full') AND meet_at <= $1 AND ends_at <= $2`,
    [now, new Date(now - GROUP_TIMES.completionAfterEnd)],
  );
  await handleEach(services, due, async (tx, { id }) => {
    const group = await lockGroup(tx, id);
    return isLive(group) && completesAt(group.event) <= now
      ? completeGroup(tx, group)
      : [];
  });
};
