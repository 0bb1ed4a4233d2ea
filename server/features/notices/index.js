import { purgeNotices } from './inbox.js';
import { mailNotice } from './mail.js';
import { routes } from './routes.js';

export const notices = {
  routes,
  tasks: { mail_notice: mailNotice },
  purges: [purgeNotices],
};
