import {
  displayNameSchema,
  emailSchema,
  groupDetailsSchema,
  JOIN_CODE_ALPHABET,
  joinCodeSchema,
  signInCodeSchema,
} from '../../../src/domain/inputs';

test.each([
  ['a join code', joinCodeSchema, ' ac3 - k7x ', 'AC3K7X'],
  ['an email', emailSchema, ' Ann.Lee@Example.COM ', 'ann.lee@example.com'],
  ['a sign-in code', signInCodeSchema, '123 456', '123456'],
  ['a name', displayNameSchema, '  Zoe\u0308 \n Lee ', 'Zoë Lee'],
  ['a name with a cut emoji', displayNameSchema, 'Ann\ud83d', 'Ann\ufffd'],
])('%s is cleaned as it is typed', (_name, schema, input, expected) => {
  expect(schema.parse(input)).toBe(expected);
});

test.each([
  ['displayNameRequired', displayNameSchema, '   '],
  ['displayNameRequired', displayNameSchema, '\u200b'],
  ['displayNameTooLong', displayNameSchema, 'a'.repeat(61)],
  [
    'groupNameTooLong',
    groupDetailsSchema,
    { name: 'a'.repeat(81), description: '' },
  ],
  [
    'descriptionTooLong',
    groupDetailsSchema,
    { name: 'a', description: 'a'.repeat(501) },
  ],
  ['emailInvalid', emailSchema, 'ann@example.com,ben@example.com'],
  ['joinCodeInvalid', joinCodeSchema, 'AC3K7'],
])('bad input gives %s', (expectedCode, schema, input) => {
  expect(schema.safeParse(input).error.issues[0].message).toBe(expectedCode);
});

test('an emoji counts as one character of a name', () => {
  expect(displayNameSchema.safeParse('😀'.repeat(60)).success).toBe(true);
});

test('join codes have no look-alike characters', () => {
  expect(JOIN_CODE_ALPHABET).not.toMatch(/[0O1IL5S2Z8B]/);
});
