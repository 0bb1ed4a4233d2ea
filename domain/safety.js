import { boolean, object } from 'yup';
import { choiceField, problem, textField } from './fields.js';
import { foldText } from './fold.js';
import { TEXT_LIMITS } from './limits.js';
import { DAY } from './time.js';

export const REPORT_REASONS = [
  'dating_sexual',
  'religious_mlm',
  'harassment',
  'no_show',
  'other',
];

export const REPORT_SUBJECTS = ['message', 'profile', 'note'];

/** Open reports from this many different members put an account at the top of the queue. */
export const REPORTERS_TO_FLAG = 3;

/** How long a report and its evidence are kept after it closes. */
export const EVIDENCE_RETENTION = 365 * DAY;

/** The account status that each sanction gives, mildest first. */
export const SANCTION_STATUS = {
  warn: 'warned',
  suspend: 'suspended',
  ban: 'banned',
};

export const SANCTIONS = Object.keys(SANCTION_STATUS);

export const ACCOUNT_ACTIONS = ['dismiss', ...SANCTIONS, 'lift'];

/**
 * What an operator may do, given the sanction in force. Only lifting makes a sanction milder,
 * and repeating one is a way to close reports that came in after it.
 */
export const availableActions = ({ sanction, hasOpenCase }) => {
  const severity = SANCTIONS.indexOf(sanction);
  return [
    ...(hasOpenCase ? ['dismiss'] : []),
    ...SANCTIONS.filter(
      (_, level) => level > severity || (level === severity && hasOpenCase),
    ),
    ...(sanction ? ['lift'] : []),
  ];
};

export const reportInput = object({
  reason: choiceField(REPORT_REASONS),
  details: textField(TEXT_LIMITS.reportDetails),
  alsoBlock: boolean().default(false),
});

/** The member reads the note of a sanction, so it needs one. A dismissal may go without. */
export const decisionInput = object({
  action: choiceField(ACCOUNT_ACTIONS),
  note: textField({ ...TEXT_LIMITS.operatorNote, min: 0 }).when('action', {
    is: 'dismiss',
    otherwise: note => note.required(problem('required')),
  }),
});

export const refusedWordInput = object({
  word: textField(TEXT_LIMITS.keyword).test(
    'matchable',
    problem('word_without_letters'),
    word => word === '' || foldText(word) !== '',
  ),
});
