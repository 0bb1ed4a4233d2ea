import {
  CANCEL_REASONS,
  GROUP_STATUSES,
  LEAVE_OUTCOMES,
  PARTS,
} from '@genchi/domain/groups';
import { PAYMENT_STATES } from '@genchi/domain/payments';
import {
  arrayOf,
  boolean,
  choice,
  eventSummary,
  id,
  instant,
  integer,
  nullable,
  person,
  shape,
  text,
} from '../../platform/schemas.js';

const seat = shape({
  paymentState: nullable(choice(PAYMENT_STATES)),
  payBy: nullable(instant),
  leaveOutcome: choice(LEAVE_OUTCOMES),
  plansChanged: boolean,
});

export const groupSchema = shape({
  id,
  eventId: id,
  event: eventSummary,
  starterId: nullable(id),
  starter: nullable(person),
  part: choice(PARTS),
  meetAt: instant,
  meetSpot: nullable(text),
  note: text,
  capacity: integer,
  status: choice(GROUP_STATUSES),
  cancelReason: nullable(choice(CANCEL_REASONS)),
  chatChannelId: id,
  memberCount: integer,
  members: arrayOf(person),
  deadlineAt: instant,
  joinsCloseAt: instant,
  refundUntil: instant,
  confirmedAt: nullable(instant),
  closedAt: nullable(instant),
  createdAt: instant,
  isMember: boolean,
  joinRefusal: nullable(text),
  seat: nullable(seat),
});

export const challengeSchema = shape({
  reservationId: id,
  actionToken: text,
  publishableKey: text,
});
