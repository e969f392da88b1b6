import { parseIntegerInput, parseOptionalIntegerInput } from './integerInput';

const RANGE = { min: 1, max: 9999 };

it.each([
  [' 25 ', 25],
  ['025', 25],
  ['２５', 25],
  ['25\u00A0', 25],
  ['1,000', 1000],
  ['9 999', 9999],
])('parses %j as %d', (text, expectedValue) => {
  expect(parseIntegerInput(text, RANGE).value).toBe(expectedValue);
});

it.each(['', '0', '10000', '25.5', '25,5', '2 5', '1.000', '-5', '1e2', '0x10', 'abc'])(
  'rejects %j with the range',
  (text) => {
    expect(parseIntegerInput(text, RANGE).error).toBe('Enter a whole number from 1 to 9,999.');
  },
);

it('parses blank optional text as null', () => {
  expect(parseOptionalIntegerInput('  ', RANGE)).toEqual({ isValid: true, value: null });
});
