import { purgeChannels } from './channels.js';
import { routes } from './routes.js';
import { socketEvents } from './socketEvents.js';

export const chat = { routes, socketEvents, purges: [purgeChannels] };
