import { findRowFault } from '../../common/table-files/row-fault.js';
import type { TableRow } from '../../common/table-files/table-rows.js';
import { subjects } from '../../question-imports/rows/cell-values.js';
import { type NcertClass, type NcertInput, ncertInputSchema } from '../ncert.schemas.js';
import { NCERT_FORMAT } from './ncert-file-format.js';
import { type NcertColumn, ncertColumnSchema } from './ncert-imports.schemas.js';
import { NcertRowError } from './ncert-row-error.js';

type Row = TableRow<NcertColumn>;
type NumberingColumn = 'exercise' | 'question_no';

const CLASS_PATTERN = /^(?:class|std\.?)?\s*(?:(xi|11)|xii|12)(?:th|\.0*)?$/i;
const ONE_DECIMAL_PATTERN = /^(\d+)\.([1-9])$/;
/** A decimal comma or an exponent. */
const FORMATTED_NUMBER_PATTERN = /^(?:\d+,\d+|[\d.]+e[+-]?\d+)$/i;
/** The app adds these words itself. */
const PREFIX_PATTERNS: Record<NumberingColumn, RegExp> = {
  exercise: /^(?:exercise|ex)\.?\s*(?=\d)/i,
  question_no: /^(?:question|q)\.?\s*(?=\d)/i,
};
const COLUMN_BY_FIELD: Record<string, NcertColumn> = {
  chapter: 'chapter',
  exercise: 'exercise',
  questionNo: 'question_no',
};

/** Parses the rows of one file, in order. */
export class NcertRowParser {
  private readonly lastLabelsByScope = new Map<string, string>();

  /** Throws for the first fault of the row. `imageUrl` holds the file's own reference. */
  parseRow(row: Row): NcertInput {
    assertComplete(row);
    const getText = (column: NcertColumn): string => row.cells[column]?.text ?? '';
    const classLevel = parseClass(getText('class'));
    const subject = subjects.parseValue(getText('subject'));
    const chapter = getText('chapter');
    const chapterScope = [classLevel, subject, chapter];
    const exercise = this.parseNumbering(row, 'exercise', chapterScope);
    const questionNo = this.parseNumbering(row, 'question_no', [...chapterScope, exercise]);
    const body = getText('question')
      ? `${getText('question')}\n\n**Solution**\n${getText('solution')}`
      : getText('solution');

    const result = ncertInputSchema.safeParse({
      classLevel,
      subject,
      chapter,
      exercise,
      questionNo,
      body,
    });
    if (!result.success) {
      const [issue] = result.error.issues;
      const column = COLUMN_BY_FIELD[String(issue?.path[0])] ?? 'solution';
      throw new NcertRowError(
        'limitExceeded',
        column,
        `${column} ${issue?.message}`,
        getText(column),
      );
    }
    return { ...result.data, imageUrl: getText('image') || null };
  }

  /**
   * A spreadsheet stores 1.10 as the number 1.1. A workbook shows that by the cell's type, and a CSV
   * file only by the sequence 1.9, 1.1.
   */
  private parseNumbering(row: Row, column: NumberingColumn, scope: string[]): string {
    const text = row.cells[column]?.text.normalize('NFKC') ?? '';
    const isNumber = row.cells[column]?.isNumber;
    const scopeKey = JSON.stringify(scope);
    const [, major, minor] = ONE_DECIMAL_PATTERN.exec(isNumber ? String(Number(text)) : text) ?? [];
    const isAfterNinth =
      this.lastLabelsByScope.get(scopeKey) === `${major}.${Number(minor) * 10 - 1}`;
    if ((minor && (isNumber || isAfterNinth)) || FORMATTED_NUMBER_PATTERN.test(text)) {
      const detail = `${column} was saved as a number, which drops a trailing zero; format the column as Text and type it again`;
      throw new NcertRowError('numberCell', column, detail, text);
    }
    const label = text.replace(PREFIX_PATTERNS[column], '').replace(/^(\d+)\.0+$/, '$1');
    this.lastLabelsByScope.set(scopeKey, label);
    return label;
  }
}

function assertComplete(row: Row): void {
  const fault = findRowFault(row, ncertColumnSchema.options);
  if (fault) throw new NcertRowError(fault.code, fault.column, fault.detail, fault.value);
  const emptyColumn = NCERT_FORMAT.requiredColumns.find((column) => !row.cells[column]?.text);
  if (emptyColumn)
    throw new NcertRowError('missingValue', emptyColumn, `${emptyColumn} must not be empty`);
}

function parseClass(text: string): NcertClass {
  const match = CLASS_PATTERN.exec(text.normalize('NFKC'));
  if (!match)
    throw new NcertRowError('unknownValue', 'class', 'class must be XI, XII, 11 or 12', text);
  return match[1] ? 'XI' : 'XII';
}
