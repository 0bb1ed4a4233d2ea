import { routes } from './routes.js';

export const deletion = { routes };
