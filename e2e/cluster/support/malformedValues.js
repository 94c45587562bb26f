import fc from 'fast-check';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const TEXTS = [
  [
    '',
    ' ',
    '\u3000',
    '\u200b',
    '\r\n',
    'null byte \0 in text',
    'lone surrogate \ud800',
    '\u202eright to left',
  ],
  [
    '%',
    '_',
    '\\',
    "'",
    '"',
    '#',
    ',',
    '{a,"b}',
    '(a & !b):*',
    '$1',
    '{{name}} $t(key)',
    '<script>',
  ],
  ['__proto__', 'constructor', 'null', 'NaN', '１２３', 'İß', '\ufdfa'.repeat(30), '👨‍👩‍👧‍👦'.repeat(30)],
  [
    'a'.repeat(5001),
    '字'.repeat(500),
    `e${'\u0301'.repeat(1500)}`,
    '9'.repeat(30),
    `${'9'.repeat(30)} Main St`,
  ],
  [
    'http://[',
    'https://%',
    'a@',
    '"a b"@example.com',
    '![](x',
    '>'.repeat(4000),
    `guzhi://post/${NIL_UUID}`,
  ],
].flat();

const TIMES = [
  '2031-02-30T19:00',
  '2031-13-01T24:60',
  '2031-03-09T02:30',
  '2999-12-31T23:59',
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.999Z',
  '+275760-09-13T00:00:00.000Z',
];

const NUMBERS = [0, -1, 0.5, 90, -180, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, -1e308, 5e-324];

const OTHER_TYPES = [
  undefined,
  null,
  true,
  [],
  {},
  [null],
  [[]],
  { toString: null },
  { length: 1e9 },
];

const textArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(...TEXTS) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);

const anyValueArbitrary = fc.oneof(
  textArbitrary,
  fc.constantFrom(...NUMBERS, ...OTHER_TYPES),
  fc.jsonValue(),
);

/** Correctly encoded, so that its values reach the cursor's own validation. */
const cursorArbitrary = fc
  .tuple(
    fc.constantFrom(...TIMES, ...NUMBERS, '\0'),
    fc.constantFrom([NIL_UUID], [1], [1, NIL_UUID], []),
  )
  .map((values) => Buffer.from(JSON.stringify(values.flat())).toString('base64url'));

const buildSameTypeArbitrary = (name, schema, realIds) => {
  const [type] = [schema.type].flat();
  if (name === 'cursor') return cursorArbitrary;
  if (schema.format === 'uuid') {
    return fc.constantFrom(NIL_UUID, ...realIds, ...realIds.map((id) => id.toUpperCase()));
  }
  if (schema.format === 'date-time') return fc.constantFrom(...TIMES);
  if (type === 'number' || type === 'integer') return fc.constantFrom(...NUMBERS);
  if (type === 'array') {
    return buildSameTypeArbitrary(name, schema.items, realIds).chain((item) =>
      fc.constantFrom([item], [item, item], Array(51).fill(item)),
    );
  }
  if (schema.properties) {
    return fc.dictionary(fc.constantFrom(...Object.keys(schema.properties)), anyValueArbitrary);
  }
  return textArbitrary;
};

/** Mostly extreme values of the field's own type, because those can pass validation. */
export const buildMalformedArbitrary = (name, schema, realIds) =>
  fc.oneof(
    { weight: 3, arbitrary: buildSameTypeArbitrary(name, schema, realIds) },
    { weight: 1, arbitrary: anyValueArbitrary },
  );
