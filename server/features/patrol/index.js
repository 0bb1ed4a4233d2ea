import { noticeKinds } from './noticeKinds.js';
import { routes } from './routes.js';

export const patrol = { routes, noticeKinds };
