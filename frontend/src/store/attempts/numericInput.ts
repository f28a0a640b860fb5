export type NumericKey = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | '.' | '-' | 'backspace';

const PARTIAL_NUMBER_PATTERN = /^-?\d{0,9}(\.\d{0,2})?$/;

/** Returns `text` after a key press. `-` toggles the sign; a key that does not fit is ignored. */
export function applyNumericKey(text: string, key: NumericKey): string {
  if (key === 'backspace') return text.slice(0, -1);
  if (key === '-') return text.startsWith('-') ? text.slice(1) : `-${text}`;
  return PARTIAL_NUMBER_PATTERN.test(text + key) ? text + key : text;
}

/** Converts typed text to a decimal string: `5.` to `5`, `.5` to `0.5`, `-` and `.` to null. */
export function toDecimalString(text: string): string | null {
  if (!/\d/.test(text)) return null;
  return text.replace(/\.$/, '').replace(/^(-?)\./, (_match, sign) => `${sign}0.`);
}
