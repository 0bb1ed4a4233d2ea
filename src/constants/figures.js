import { CHAT_RETENTION } from '@genchi/domain/chat';
import { GROUP_TIMES } from '@genchi/domain/groupTimes';
import { FEE_YEN, GROUP_SIZE, MINIMUM_AGE } from '@genchi/domain/limits';
import { DAY, HOUR } from '@genchi/domain/time';

/** The numbers that the app's explanations and legal texts quote. */
export const FIGURES = {
  ...GROUP_SIZE,
  fee: FEE_YEN,
  age: MINIMUM_AGE,
  deadlineHours: GROUP_TIMES.deadlineBeforeMeet / HOUR,
  refundHours: GROUP_TIMES.refundBeforeMeet / HOUR,
  chatDays: CHAT_RETENTION / DAY,
};
