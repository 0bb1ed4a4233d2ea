import { CATEGORIES } from '@genchi/domain/events';
import { AREAS } from '@genchi/domain/prefectures';

// JSON Schema gives requests and replies their shape. What a value may hold is ruled in domain/.

export const text = { type: 'string' };
export const integer = { type: 'integer' };
export const boolean = { type: 'boolean' };
export const id = {
  type: 'string',
  pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$',
};
export const serial = { type: 'string', pattern: '^\\d{1,15}$' };
export const instant = { type: 'string', format: 'date-time' };
export const noContent = { type: 'null' };

export const choice = values => ({ type: 'string', enum: values });
export const arrayOf = items => ({ type: 'array', items });
export const nullable = schema => ({ ...schema, nullable: true });

/** A reply carries only the properties named here, whatever the handler returns. */
export const shape = (properties, required = []) => ({
  type: 'object',
  properties,
  required,
  additionalProperties: false,
});

export const idParams = shape({ id }, ['id']);
export const retryHeaders = {
  type: 'object',
  properties: { 'idempotency-key': { type: 'string', maxLength: 255 } },
};
export const cursor = { type: 'string', maxLength: 400 };
export const pageQuery = shape({ cursor });
export const pageOf = (item, extra) =>
  shape({ items: arrayOf(item), nextCursor: nullable(text), ...extra });

export const area = choice(AREAS);
export const category = choice(CATEGORIES);

/** A row of the `people` view. A deleted member has no nickname. */
export const person = shape({
  id,
  nickname: nullable(text),
  avatarUrl: nullable(text),
  avatarPreset: integer,
});

export const eventSummary = shape({
  id,
  title: text,
  artistNames: arrayOf(text),
  category,
  venueName: text,
  area,
  startsAt: instant,
  endsAt: instant,
  cancelledAt: nullable(instant),
});
