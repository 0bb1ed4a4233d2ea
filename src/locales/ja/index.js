import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { documents } from './documents';
import { events } from './events';
import { groups } from './groups';
import { legal } from './legal';
import { meetup } from './meetup';
import { notices } from './notices';
import { onboarding } from './onboarding';
import { payments } from './payments';
import { profile } from './profile';
import { safety } from './safety';
import { search } from './search';
import { signUp } from './signUp';

export const ja = {
  auth,
  chat,
  common,
  documents,
  events,
  groups,
  legal,
  meetup,
  notices,
  onboarding,
  payments,
  profile,
  safety,
  search,
  signUp,
};
