import { createHmac } from 'node:crypto';

/** Without the server's secret, a stolen table cannot be tested against guesses. */
export const keyedHash = ({ settings }, purpose, value) =>
  createHmac('sha256', settings.hashSecret)
    .update(`${purpose}\n${value}`)
    .digest();
