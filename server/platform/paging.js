import { Refusal } from '@genchi/domain/errors';
import { id } from './schemas.js';

export const PAGE_SIZE = 20;

const ID = new RegExp(id.pattern);
const MAX_INTEGER = 2 ** 31 - 1;

const IS_KIND = {
  id: value => typeof value === 'string' && ID.test(value),
  integer: value => Number.isInteger(value) && Math.abs(value) <= MAX_INTEGER,
  bigint: Number.isSafeInteger,
  boolean: value => typeof value === 'boolean',
  instant: value =>
    typeof value === 'string' &&
    /^[12]/.test(value) &&
    new Date(value).toJSON() === value,
};

const decode = cursor => {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw new Refusal('invalid_cursor');
  }
};

/** The sort key that a cursor holds, checked against `kinds`; all nulls for the first page. */
export const readCursor = (cursor, kinds) => {
  if (!cursor) {
    return kinds.map(() => null);
  }
  const key = decode(cursor);
  if (
    !Array.isArray(key) ||
    key.length !== kinds.length ||
    !kinds.every((kind, at) => IS_KIND[kind](key[at]))
  ) {
    throw new Refusal('invalid_cursor');
  }
  return key;
};

/** Takes up to `size + 1` rows: the spare one shows that another page follows. */
export const toPage = (rows, sortKeyOf, size = PAGE_SIZE) => ({
  items: rows.slice(0, size),
  nextCursor:
    rows.length > size
      ? Buffer.from(JSON.stringify(sortKeyOf(rows[size - 1]))).toString(
          'base64url',
        )
      : null,
});
