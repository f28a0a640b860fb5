import { applyNumericKey, toDecimalString } from '../numericInput';

it.each([
  ['appends a digit', '1.2', '5', '1.25'],
  ['ignores a third decimal', '1.25', '7', '1.25'],
  ['ignores a second decimal point', '1.2', '.', '1.2'],
  ['ignores a tenth integer digit', '123456789', '0', '123456789'],
  ['negates a typed number', '12', '-', '-12'],
  ['removes the sign of a negative number', '-12', '-', '12'],
  ['deletes the last character', '1.', 'backspace', '1'],
] as const)('the keypad %s', (_behaviour, text, key, expectedText) => {
  expect(applyNumericKey(text, key)).toBe(expectedText);
});

it.each([
  ['-', null],
  ['.', null],
  ['-.', null],
  ['5.', '5'],
  ['.5', '0.5'],
  ['-.05', '-0.05'],
  ['0', '0'],
])('typed text %p is sent as %p', (text, expectedValue) => {
  expect(toDecimalString(text)).toBe(expectedValue);
});
