import fc from 'fast-check';

const SEED = Number(process.env.SEED ?? 1);
/** How many random cases, and how many fresh situations, each route gets. */
export const EFFORT = Number(process.env.EFFORT ?? 3);

const asCursor = key => Buffer.from(JSON.stringify(key)).toString('base64url');
const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';
const CURSOR_PARTS = [
  null,
  1,
  -1,
  1e30,
  2 ** 31 - 1,
  Number.MAX_SAFE_INTEGER,
  true,
  '\0',
  '\ud800',
  'x',
  NO_SUCH_ID,
  '1000-01-01T00:00:00.000Z',
  '2027-02-30T00:00:00.000Z',
  {},
];

const OF_ANY_TYPE = [null, true, -1, 1.5, [], [[]], { a: 1 }, 'x'];

const TEXTS = [
  '',
  ' \u3000',
  'a\0b',
  '\0',
  'ab\ud800',
  '%_\\\'"{},',
  '<b>x</b>',
  'a\r\nb',
  '__proto__',
  'ﷺ'.repeat(50),
  '👨‍👩‍👧‍👦'.repeat(50),
  `ab${'\u0301'.repeat(900)}`,
  'あ'.repeat(1500),
];

const INSTANTS = [
  '2027-02-30T00:00:00Z',
  '2027-12-31T23:59:60Z',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2027-08-08T25:00:00Z',
  '2027-08-08 18:00:00+09',
  '2027-08-08',
];

const DAYS = ['2027-02-30', '0000-01-01', '9999-12-31'];

const awkwardFor = (name, schema) => {
  if (name === 'cursor') {
    const keys = fc.sample(
      fc.array(fc.constantFrom(...CURSOR_PARTS), { maxLength: 4 }),
      { seed: SEED, numRuns: EFFORT },
    );
    return [
      '%',
      '\0',
      asCursor({}),
      ...CURSOR_PARTS.flatMap(part => [[part], [part, NO_SUCH_ID]])
        .concat(keys)
        .map(asCursor),
    ];
  }
  if (schema.format === 'date-time') {
    return INSTANTS;
  }
  if (schema.pattern || schema.enum) {
    return [
      NO_SUCH_ID,
      `urn:uuid:${NO_SUCH_ID}`,
      '9'.repeat(15),
      '\0',
      ...DAYS,
    ];
  }
  return {
    string: () => [...TEXTS, ...DAYS],
    integer: () => [0, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308],
    boolean: () => [false],
    array: () => [
      ...valuesFor(name, schema.items).map(item => [item]),
      Array(3000).fill('a'),
    ],
    object: () =>
      Object.entries(schema.properties).flatMap(([key, inner]) =>
        valuesFor(key, inner).map(value => ({ [key]: value })),
      ),
  }[schema.type]();
};

const valuesFor = (name, schema) => [
  ...OF_ANY_TYPE,
  ...awkwardFor(name, schema),
];

/** Takes `[{ name, schema }]`. Gives lists of `[field, value]`: each awkward value alone, then seeded mixtures. */
export const awkwardChanges = fields => {
  const singles = fields.flatMap(field =>
    [undefined, ...valuesFor(field.name, field.schema)].map(value => [
      field,
      value,
    ]),
  );
  if (singles.length === 0) {
    return [];
  }
  const anything = fc.tuple(
    fc.constantFrom(...fields),
    fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue()),
  );
  const mixtures = fc.array(fc.oneof(fc.constantFrom(...singles), anything), {
    minLength: 1,
    maxLength: 3,
  });
  return [
    ...singles.map(change => [change]),
    ...fc.sample(mixtures, { seed: SEED, numRuns: EFFORT }),
  ];
};

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=cut';
const filePart = name =>
  `--cut\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\nPK\x03\x04\0"`;

export const AWKWARD_BODIES = [
  ...['', '{', 'null', '[]', '"x"', '{"__proto__":{"a":1}}'].map(body => [
    JSON_TYPE,
    body,
  ]),
  [JSON_TYPE, `{"note":${'['.repeat(30_000)}${']'.repeat(30_000)}}`],
  [JSON_TYPE, JSON.stringify({ note: 'a'.repeat(100_000) })],
  ['text/plain', 'hello'],
  ['application/xml', '<a/>'],
  ['multipart/form-data', 'x'],
  [MULTIPART_TYPE, '--cut--'],
  [MULTIPART_TYPE, filePart('broken-off.csv')],
  ...['a.csv', 'a.xlsx', 'a.jpg', ''].map(name => [
    MULTIPART_TYPE,
    `${filePart(name)}\r\n--cut--`,
  ]),
];
