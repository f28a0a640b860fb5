import ssf from 'ssf';

import { type Cell, parseTextCell, type SheetRecord } from './cells.js';
import { XlsxStringBuilder } from './xlsx-strings.js';
import type { Workbook } from './xlsx-workbook.js';
import { streamXml, type XmlAttributes, type XmlHandler } from './xml-events.js';

/** A spreadsheet keeps 15 significant digits; the rest of a stored number is binary noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const MAX_COLUMN_COUNT = 256;
const EMPTY_CELL: Cell = { text: '' };

export async function* readXlsxRecords(
  workbook: Workbook,
  sheetPath: string,
): AsyncGenerator<SheetRecord> {
  const handler = new SheetHandler(workbook);
  for await (const _chunk of streamXml(workbook.archive, sheetPath, handler)) {
    yield* handler.records.splice(0);
  }
}

class SheetHandler implements XmlHandler {
  readonly records: SheetRecord[] = [];
  private readonly inlineString = new XlsxStringBuilder();
  private record: SheetRecord = { rowNumber: 0, cells: [] };
  private cellAttributes: XmlAttributes = {};
  private value = '';
  private formula: string | undefined;

  constructor(private readonly workbook: Workbook) {}

  openElement(name: string, attributes: XmlAttributes): void {
    if (name === 'row') {
      this.record = { rowNumber: Number(attributes.r) || this.record.rowNumber + 1, cells: [] };
    } else if (name === 'c') {
      this.cellAttributes = attributes;
      this.value = '';
      this.formula = undefined;
    }
    this.inlineString.openElement(name, attributes);
  }

  closeElement(name: string, text: string): void {
    if (name === 'v') this.value = text;
    else if (name === 'f') this.formula = text;
    else if (name === 'c') this.addCell();
    else if (name === 'row') this.records.push(this.record);
    else this.inlineString.closeElement(name, text);
  }

  private addCell(): void {
    const { cells } = this.record;
    const { r: address } = this.cellAttributes;
    const columnIndex = address ? getColumnIndex(address) : cells.length;
    const cell = this.readCell();
    if (columnIndex < MAX_COLUMN_COUNT) {
      while (cells.length < columnIndex) cells.push(EMPTY_CELL);
      cells[columnIndex] = cell;
    }
  }

  private readCell(): Cell {
    const { t: type, s: styleIndex } = this.cellAttributes;
    if (type === 'inlineStr') return parseTextCell(this.inlineString.takeText());
    if (type === 'str') return parseTextCell(this.value);
    if (this.value === '') {
      const isUncalculated = this.formula !== undefined;
      return isUncalculated ? { text: `=${this.formula}`, damage: 'errorCell' } : EMPTY_CELL;
    }
    if (type === 's') return parseTextCell(this.workbook.sharedStrings[Number(this.value)] ?? '');
    if (type === 'b') return { text: this.value === '1' ? 'TRUE' : 'FALSE' };
    if (type === 'e') return { text: this.value, damage: 'errorCell' };
    if (type === 'd') return { text: this.value, damage: 'dateCell' };
    const numberFormat = this.workbook.numberFormats[Number(styleIndex ?? 0)] ?? 'General';
    return readNumberCell(Number(this.value), numberFormat);
  }
}

/** Keeps a percent sign, a fraction and trailing zeros, but never a format's rounding. */
function readNumberCell(storedValue: number, numberFormat: string): Cell {
  const value = Number(storedValue.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  if (ssf.is_date(numberFormat)) {
    return { text: ssf.format(numberFormat, value), damage: 'dateCell' };
  }
  if (/^0(?:\.0+)?%$/.test(numberFormat)) {
    return { text: `${Number((value * 100).toPrecision(SIGNIFICANT_DIGIT_COUNT))}%` };
  }
  if (numberFormat.includes('?/')) {
    return { text: ssf.format(numberFormat, value).trim() };
  }
  const paddedText = /^0\.0+$/.test(numberFormat) ? ssf.format(numberFormat, value) : undefined;
  const text = paddedText && Number(paddedText) === value ? paddedText : String(value);
  return { text, isNumber: true };
}

/** `A7` is 0 and `AB7` is 27. */
function getColumnIndex(address: string): number {
  const letters = Array.from(address.replace(/\d+$/, ''));
  return letters.reduce((index, letter) => index * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}
