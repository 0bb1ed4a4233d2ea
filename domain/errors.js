import { ACCOUNT_ERRORS } from './errors/accounts.js';
import { CHAT_ERRORS } from './errors/chat.js';
import { DISCOVERY_ERRORS } from './errors/discovery.js';
import { GENERAL_ERRORS } from './errors/general.js';
import { GROUP_ERRORS } from './errors/groups.js';
import { LISTING_ERRORS } from './errors/listings.js';
import { PAYMENT_ERRORS } from './errors/payments.js';
import { SAFETY_ERRORS } from './errors/safety.js';

/** Every error code, with its HTTP status and its message in each language. */
export const ERRORS = {
  ...GENERAL_ERRORS,
  ...ACCOUNT_ERRORS,
  ...GROUP_ERRORS,
  ...PAYMENT_ERRORS,
  ...CHAT_ERRORS,
  ...DISCOVERY_ERRORS,
  ...LISTING_ERRORS,
  ...SAFETY_ERRORS,
};

/** An installed app can be older than the server, so an unknown code reads as a general failure. */
export const errorMessage = ({ code, values }, language) =>
  (ERRORS[code] ?? ERRORS.internal_error)[language].replace(
    /{{(\w+)}}/g,
    (_, name) => values?.[name] ?? '',
  );

/** An expected "no" that the person can be told about. */
export class Refusal extends Error {
  constructor(code, { field, values } = {}) {
    super(errorMessage({ code, values }, 'en'));
    this.name = 'Refusal';
    this.code = code;
    this.field = field;
    this.values = values;
  }

  toJSON() {
    const { code, message, field, values } = this;
    return { code, message, field, values };
  }
}
