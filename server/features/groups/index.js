import {
  cancelShortGroups,
  completePastGroups,
  expireReservations,
  removeUnpaidMembers,
} from './deadlines.js';
import { noticeKinds } from './notices.js';
import { purgeReservations } from './reservations.js';
import { routes } from './routes.js';
import { socketEvents } from './socketEvents.js';

export const groups = {
  routes,
  socketEvents,
  noticeKinds,
  sweeps: [
    expireReservations,
    cancelShortGroups,
    removeUnpaidMembers,
    completePastGroups,
  ],
  purges: [purgeReservations],
};
