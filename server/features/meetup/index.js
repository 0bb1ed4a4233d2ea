import { purgeMeetups } from './meetupCard.js';
import { noticeKinds } from './noticeKinds.js';
import { sendReminders } from './reminders.js';
import { routes } from './routes.js';

export const meetup = {
  routes,
  noticeKinds,
  sweeps: [sendReminders],
  purges: [purgeMeetups],
};
