import { routes } from './routes.js';

export const listings = { routes };
