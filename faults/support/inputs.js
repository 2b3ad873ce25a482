// Random values from a JSON Schema, and ways to damage them.
import fc from 'fast-check';

const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\u202e',
    '🌹'.repeat(1001),
    'x'.repeat(5000),
    '%',
    '%00',
    '../..',
  ],
  ...[
    "'; --",
    '<b>bold</b>',
    '__proto__',
    'constructor',
    'null',
    '1e999',
    '-1',
    '99999999999999999999.a',
  ],
  ...['0000-00-00', '9999-99-99', '2001-02-29', '999999999999999.a', 'after.nothing', '+99:99'],
];
const NUMBERS = [-1, 0, 0.5, -0, 2 ** 31, 2 ** 53, -(2 ** 53), 1e308, 5e-324];
const OTHERS = [null, true, false, [], {}, [[]], [null], { toString: 1 }, Array(2000).fill('a')];

const junk = fc.oneof(
  { arbitrary: fc.constantFrom(...TEXTS), weight: 3 },
  fc.constantFrom(...NUMBERS),
  fc.constantFrom(...OTHERS),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

function fromType(schema, known) {
  const { type, minimum = -1000, maximum = 1000, properties = {}, required = [] } = schema;
  switch (type) {
    case 'object': {
      const fields = Object.entries(properties).map(([name, field]) => [
        name,
        fitting(field, known, name),
      ]);
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: required,
        noNullPrototype: true,
      });
    }
    case 'array':
      return fc.array(fitting(schema.items, known), { maxLength: 3 });
    case 'integer':
      return fc.integer({ min: minimum, max: maximum });
    case 'number':
      return fc.double({ min: minimum, max: maximum, noNaN: true });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.string({ unit: 'grapheme', minLength: 2, maxLength: 12 });
  }
}

/**
 * Values that fit the schema. A schema cannot say which ids exist or what a time zone is, so `known`
 * lists real values by field name.
 */
export function fitting(schema, known, name) {
  if (Object.hasOwn(known, name)) return fc.constantFrom(...known[name]);
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const choices =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  return choices
    ? fc.oneof(...choices.map((choice) => fitting(choice, known)))
    : fromType(schema, known);
}

const isBranch = (value) => value !== null && typeof value === 'object';

const placesIn = (value, path = []) => [
  path,
  ...(isBranch(value)
    ? Object.entries(value).flatMap(([key, inner]) => placesIn(inner, [...path, key]))
    : []),
];

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaced(value[key], rest, replacement) });
}

/** Each value with one part, at any depth below the top, left out or replaced by junk. */
export const damaged = (values) =>
  values.chain((value) =>
    fc
      .tuple(fc.constantFrom(...placesIn(value).slice(1)), fc.option(junk, { nil: undefined }))
      .map(([path, replacement]) => replaced(value, path, replacement)),
  );

/** The bytes cut short, or with a few of them overwritten, mostly among the headers. */
export function damagedBytes(bytes) {
  const place = fc.oneof(fc.nat(Math.min(bytes.length, 400) - 1), fc.nat(bytes.length - 1));
  const overwritten = fc.array(fc.tuple(place, fc.nat(255)), { minLength: 1, maxLength: 8 });
  return fc.oneof(
    place.map((end) => bytes.subarray(0, end)),
    overwritten.map((changes) => Object.assign(Buffer.from(bytes), Object.fromEntries(changes))),
  );
}
