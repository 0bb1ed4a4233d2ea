import { routes } from './routes.js';

export const cards = { routes };
