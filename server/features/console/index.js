import { routes } from './routes.js';

export const operatorConsole = { routes };
