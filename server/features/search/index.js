import { routes } from './routes.js';

export const search = { routes };
