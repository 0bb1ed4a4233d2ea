import { routes } from './routes.js';

export const profile = { routes };
