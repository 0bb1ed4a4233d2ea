import { LEAVE_OUTCOMES } from '@genchi/domain/groups';
import {
  REPORT_REASONS,
  REPORT_SUBJECTS,
  SANCTIONS,
} from '@genchi/domain/safety';
import {
  arrayOf,
  choice,
  eventSummary,
  id,
  instant,
  nullable,
  serial,
  shape,
  text,
} from '../../platform/schemas.js';

export const reason = choice(REPORT_REASONS);

export const reportFields = {
  id,
  reporterId: id,
  targetUserId: id,
  subject: choice(REPORT_SUBJECTS),
  groupId: nullable(id),
  messageId: nullable(id),
  reason,
  details: text,
  state: choice(['open', 'actioned', 'dismissed']),
  createdAt: instant,
};

export const sanction = nullable(
  shape({
    id: serial,
    action: choice(SANCTIONS),
    note: text,
    createdAt: instant,
  }),
);

export const seats = arrayOf(
  shape({
    groupId: id,
    event: eventSummary,
    meetAt: instant,
    leaveOutcome: choice(LEAVE_OUTCOMES),
  }),
);
