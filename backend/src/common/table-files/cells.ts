/** Why a cell's text is not what its author typed. */
export type CellDamage = 'dateCell' | 'errorCell' | 'unclosedQuote';

export interface Cell {
  text: string;
  damage?: CellDamage;
  /** A workbook stores the cell as a number, so `text` may lack typed zeros: 1.10 is 1.1. */
  isNumber?: boolean;
}

/** One row of a sheet or CSV file, before its columns are known. */
export interface SheetRecord {
  /** As a spreadsheet shows it: from 1, and a quoted line break does not start a row. */
  rowNumber: number;
  cells: Cell[];
}

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const TIME = String.raw`\d{1,2}:\d\d(?::\d\d)?`;
/** How spreadsheets save what they made of `1/2`, `3-4` or the ratio `1:2`. */
const CONVERTED_DATE_PATTERN = new RegExp(
  `^(?:${[
    String.raw`\d{1,2}-${MONTH}(?:-\d{2,4})?`,
    String.raw`${MONTH}-\d{1,4}`,
    String.raw`\d{1,2}([/.-])\d{1,2}\1(?:19|20)\d\d(?: ${TIME})?`,
    String.raw`\d\d/\d\d/\d\d`,
    String.raw`(?:19|20)\d\d-\d\d-\d\d(?:[ T]${TIME})?`,
    String.raw`0\d:\d\d(?::\d\d)?`,
    String.raw`\d{1,2}:0\d(?::\d\d)?`,
    String.raw`\d{1,2}:\d\d:00(?: [ap]m)?`,
  ].join('|')})$`,
  'i',
);
const ERROR_VALUE_PATTERN =
  /^(?:#(?:NAME\?|VALUE!|REF!|DIV\/0!|NUM!|NULL!|N\/A|ERROR!)|Err:\d{3})$/;
const FORMULA_START_PATTERN = /^\s*[=+\-@＝＋－＠]/;
/** A sign in quotation marks, as in `'+' means`, whose apostrophe is not an escape. */
const QUOTED_SIGN_PATTERN = /^'[=+\-@]'(?:\s|$)/;

/** Prefixes an apostrophe where a spreadsheet would run the text or `parseCsvCell` distrust it. */
export function escapeCell(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

/** Reads a cell of a CSV file, where only the text can show that a spreadsheet converted it. */
export function parseCsvCell(rawText: string): Cell {
  const text = rawText.trim();
  return CONVERTED_DATE_PATTERN.test(text) ? { text, damage: 'dateCell' } : parseTextCell(text);
}

/** Normalizes line breaks and outer white space, and undoes `escapeCell`. */
export function parseTextCell(rawText: string): Cell {
  const text = rawText.trim().replace(/\r\n?/g, '\n');
  if (ERROR_VALUE_PATTERN.test(text)) {
    return { text, damage: 'errorCell' };
  }
  const isEscaped = text.startsWith("'") && needsEscape(text) && !QUOTED_SIGN_PATTERN.test(text);
  return { text: isEscaped ? text.slice(1) : text };
}

function needsEscape(text: string): boolean {
  const content = text.replace(/^'+/, '');
  return [FORMULA_START_PATTERN, CONVERTED_DATE_PATTERN, ERROR_VALUE_PATTERN].some((pattern) =>
    pattern.test(content),
  );
}
