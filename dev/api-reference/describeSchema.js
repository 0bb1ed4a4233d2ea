import { isDeepStrictEqual } from 'node:util';

const PLAIN_NAMES = {
  string: 'text',
  integer: 'integer',
  number: 'number',
  boolean: 'boolean',
};

/** A JSON Schema in a short notation. Parts found in `shapes` appear by name; optional inputs end in "?". */
export const describeSchema = (schema, { shapes, isInput = false }) => {
  const spellOut = part => {
    if (part.enum) {
      return part.enum
        .filter(value => value !== null)
        .map(value => JSON.stringify(value))
        .join(' | ');
    }
    if (part.type === 'array') {
      return `[${name(part.items)}]`;
    }
    if (part.properties) {
      const fields = Object.entries(part.properties).map(
        ([key, inner]) =>
          `${key}${isInput && !part.required?.includes(key) ? '?' : ''}: ${name(inner)}`,
      );
      return `{${fields.join(', ')}}`;
    }
    return PLAIN_NAMES[part.type] ?? 'object';
  };

  const name = ({ nullable, ...part }) => {
    const known = Object.keys(shapes).find(key =>
      isDeepStrictEqual(shapes[key], part),
    );
    return (known ?? spellOut(part)) + (nullable ? ' | null' : '');
  };

  return name(schema);
};
