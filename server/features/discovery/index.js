import { announceTours, purgeFinishedTours } from './announcements.js';
import { noticeKinds } from './noticeKinds.js';
import { purgeClosedRequests } from './requests.js';
import { routes } from './routes.js';
import { deliverNews } from './tellMembers.js';
import { purgeLapsedWatches, tellWatchers } from './watches.js';

export const discovery = {
  routes,
  noticeKinds,
  tasks: {
    announce_tours: announceTours,
    tell_watchers: tellWatchers,
    deliver_news: deliverNews,
  },
  purges: [purgeFinishedTours, purgeLapsedWatches, purgeClosedRequests],
};
