import { LANGUAGES } from '@genchi/domain/languages';
import {
  arrayOf,
  boolean,
  choice,
  id,
  instant,
  integer,
  nullable,
  person,
  serial,
  shape,
  text,
} from '../../platform/schemas.js';
import { reason, reportFields, sanction } from '../safety/schemas.js';

export const forOperators = schema => ({
  config: { access: 'operator' },
  schema,
});

const anyObject = { type: 'object', additionalProperties: true };
const status = choice(['active', 'warned', 'suspended', 'banned', 'deleted']);

export const queuedCase = shape({
  person,
  status,
  flagged: boolean,
  waitingSince: instant,
  reportCount: integer,
  reporterCount: integer,
  reasons: arrayOf(reason),
  hasReturningCard: boolean,
});

const evidence = shape({
  profile: shape({
    nickname: nullable(text),
    favouriteArtists: arrayOf(text),
    photo: nullable(text),
  }),
  group: nullable(shape({ eventTitle: text, meetAt: instant, note: text })),
  messages: arrayOf(
    shape({
      id,
      nickname: nullable(text),
      party: choice(['target', 'reporter', 'other']),
      text,
      system: shape({ kind: text, values: anyObject }),
      sentAt: instant,
    }),
  ),
});

export const reportWithEvidence = shape({
  ...reportFields,
  reporter: person,
  operatorNote: nullable(text),
  evidence,
  liveMessageIds: arrayOf(id),
  isNoteLive: boolean,
});

export const listedMember = shape({
  ...person.properties,
  email: nullable(text),
  status,
  role: choice(['member', 'operator']),
  signedUpAt: nullable(instant),
});

export const member = shape({
  ...listedMember.properties,
  language: choice(LANGUAGES),
  favouriteArtists: arrayOf(text),
  cardRegistered: boolean,
  meetupsCompleted: integer,
  currentGroups: integer,
  blockedByCount: integer,
  reportsMade: integer,
  sanction,
  hasOpenCase: boolean,
  flagged: boolean,
  waitingSince: nullable(instant),
  reportCount: integer,
  sameCardAs: arrayOf(shape({ id, nickname: nullable(text), status })),
});

export const decision = shape({
  id: serial,
  action: text,
  note: text,
  inForce: boolean,
  operatorEmail: nullable(text),
  reports: arrayOf(shape({ id, reason })),
  createdAt: instant,
});

export const auditEntry = shape({
  id: serial,
  operatorId: id,
  operatorEmail: nullable(text),
  action: text,
  subjectType: text,
  subjectId: nullable(text),
  subjectName: nullable(text),
  details: anyObject,
  createdAt: instant,
});

export const refusedWord = shape({ id: serial, word: text });

export const overview = shape({
  openCases: integer,
  flaggedCases: integer,
  oldestCaseAt: nullable(instant),
  paymentsNeedingAttention: integer,
  listingRequests: integer,
  days: arrayOf(
    shape({
      day: text,
      started: integer,
      confirmed: integer,
      cancelled: integer,
    }),
  ),
});
