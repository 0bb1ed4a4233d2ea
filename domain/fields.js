import { array, string, ValidationError } from 'yup';
import { Refusal } from './errors.js';
import { nameKey } from './fold.js';
import { cleanText, textProblem } from './text.js';

// Forms and the server share these yup rules. A rule's message is `{ code, values }`,
// which errorMessage() words in the reader's language.

export const problem = (code, values) => ({ code, values });

export const textField = limit =>
  string()
    .transform(value =>
      typeof value === 'string' ? cleanText(value, limit) : (value ?? ''),
    )
    .default('')
    .test('length', (value, { createError }) => {
      const code = textProblem(value, limit);
      const { min, max } = limit;
      return !code || createError({ message: problem(code, { min, max }) });
    });

export const choiceField = choices =>
  string()
    .required(problem('invalid_choice'))
    .oneOf(choices, problem('invalid_choice'));

const withoutBlanksOrRepeats = tags => {
  const seen = new Set();
  return tags.filter(tag => {
    const key = nameKey(String(tag));
    return tag !== '' && !seen.has(key) && seen.add(key);
  });
};

export const tagsField = (limit, max) =>
  array(textField(limit))
    .transform(tags =>
      Array.isArray(tags)
        ? withoutBlanksOrRepeats(
            tags.map(tag => (typeof tag === 'string' ? cleanText(tag) : tag)),
          )
        : tags,
    )
    .default([])
    .max(max, problem('too_many', { max }));

/** The cleaned input, or a Refusal that names the first field at fault. */
export const parseInput = (schema, input, context) => {
  try {
    return schema.validateSync(input, {
      context,
      stripUnknown: true,
      abortEarly: false,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const { path, message } = error.inner[0] ?? error;
    throw new Refusal(message.code ?? 'invalid_request', {
      field: path,
      values: message.values,
    });
  }
};
