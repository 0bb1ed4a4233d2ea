import { shape, text } from '../../platform/schemas.js';

export const cardSchema = shape({ brand: text, last4: text });

/** An account's saved card, or null. */
export const presentCard = ({ cardBrand, cardLast4 }) =>
  cardLast4 && { brand: cardBrand, last4: cardLast4 };
