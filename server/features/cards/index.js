import { clearOutCards, purgeCards } from './customers.js';
import { routes } from './routes.js';

export const cards = {
  routes,
  tasks: { clear_out_cards: clearOutCards },
  purges: [purgeCards],
};
