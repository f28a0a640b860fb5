import { createHash } from 'node:crypto';

import { getFullSource, toLocationKey } from '../ncert-content.js';
import type { NcertInput } from '../ncert.schemas.js';
import type { NcertImportReport, NcertRejection } from './ncert-imports.schemas.js';
import { NcertRowError, toRejection } from './ncert-row-error.js';

const MAX_LISTED_REJECTION_COUNT = 100;

export interface ParsedRow {
  rowNumber: number;
  input: NcertInput;
}

/** The counts of one pass over a file, and the locations that its rows have used. */
export class ImportTally {
  newCount = 0;
  duplicateCount = 0;
  rejectedCount = 0;
  rejections: NcertRejection[] = [];
  readonly samples: NcertImportReport['samples'] = [];
  private readonly firstRowsByLocation = new Map<string, { rowNumber: number; hash: string }>();

  rejectRow(rowNumber: number, error: unknown): void {
    this.rejections = [...this.rejections, toRejection(rowNumber, error)]
      .toSorted((left, right) => left.rowNumber - right.rowNumber)
      .slice(0, MAX_LISTED_REJECTION_COUNT);
    this.rejectedCount += 1;
  }

  /** Returns true for a new row, and counts any other as a duplicate or a rejection. */
  admitRow({ rowNumber, input }: ParsedRow, stored: NcertInput | undefined): boolean {
    const location = getLocationId(input);
    const hash = createHash('sha256').update(getFullSource(input)).digest('base64');
    const firstRow = this.firstRowsByLocation.get(location);
    if (!firstRow) this.firstRowsByLocation.set(location, { rowNumber, hash });

    if (firstRow && firstRow.hash !== hash) {
      const detail = `row ${firstRow.rowNumber} has a different solution for the same question_no`;
      this.rejectRow(
        rowNumber,
        new NcertRowError(
          'solutionDiffersInFile',
          'question_no',
          detail,
          String(firstRow.rowNumber),
        ),
      );
    } else if (stored && getFullSource(stored) !== getFullSource(input)) {
      const detail = 'a different solution is stored for this question_no';
      this.rejectRow(
        rowNumber,
        new NcertRowError('solutionDiffers', 'question_no', detail, input.questionNo),
      );
    } else if (stored || firstRow) {
      this.duplicateCount += 1;
    } else {
      return true;
    }
    return false;
  }
}

export function getLocationId(input: NcertInput): string {
  return JSON.stringify(toLocationKey(input));
}
