import type { QuestionInput } from '../../questions/questions.schemas.js';
import type { RowRejection } from '../question-imports.schemas.js';
import { createZeroBasedKeyError } from './option-key.js';
import { RowError } from './row-error.js';

type Key = Pick<QuestionInput, 'type' | 'correctOptions' | 'numericRanges'>;

export interface AuditedRow {
  rowNumber: number;
  contentHash: string;
  key: Key;
  /** The text of the answer cell. */
  answer: string;
  hasNumberedKey: boolean;
}

type Classification = { kind: 'new' | 'repeated' } | { kind: 'inBank'; questionId: string };

interface FirstOccurrence {
  rowNumber: number;
  keySignature: string;
  /** The first row that repeats the question with another key. */
  conflictingRowNumber?: number;
}

/** Finds duplicates, and keys that look right alone but that the file or the bank contradicts. */
export class KeyAudit {
  private readonly occurrences = new Map<string, FirstOccurrence>();
  private readonly numberedAnswers = new Map<number, string>();
  private hasZeroKey = false;

  noteRejection(rejection: RowRejection): void {
    this.hasZeroKey ||= rejection.code === 'zeroBasedAnswers';
  }

  /** `bankKeys` are those of the bank's questions with equal content. Throws RowError. */
  classifyRow(row: AuditedRow, bankKeys: (Key & { id: string })[]): Classification {
    const keySignature = getKeySignature(row.key);
    const bankQuestion = bankKeys.find((key) => getKeySignature(key) === keySignature);
    if (bankQuestion) {
      return { kind: 'inBank', questionId: bankQuestion.id };
    }
    if (bankKeys.length > 0) {
      const detail =
        'the bank has this question with another type or answer; correct it in the question editor';
      throw new RowError('answerDiffersInBank', 'answer', detail, row.answer);
    }
    const first = this.occurrences.get(row.contentHash);
    if (!first) {
      this.occurrences.set(row.contentHash, { rowNumber: row.rowNumber, keySignature });
      if (row.hasNumberedKey) this.numberedAnswers.set(row.rowNumber, row.answer);
      return { kind: 'new' };
    }
    if (first.keySignature === keySignature) {
      return { kind: 'repeated' };
    }
    first.conflictingRowNumber ??= row.rowNumber;
    throw createConflictError(first.rowNumber);
  }

  /** The rows that were classified as new and that a later or earlier row has put in doubt. */
  listLateRejections(): RowRejection[] {
    const errorsByRow = new Map<number, RowError>();
    for (const { rowNumber, conflictingRowNumber } of this.occurrences.values()) {
      if (conflictingRowNumber)
        errorsByRow.set(rowNumber, createConflictError(conflictingRowNumber));
    }
    for (const [rowNumber, answer] of this.hasZeroKey ? this.numberedAnswers : []) {
      errorsByRow.set(rowNumber, createZeroBasedKeyError(answer));
    }
    return Array.from(errorsByRow, ([rowNumber, error]) => error.toRejection(rowNumber));
  }
}

function getKeySignature({ type, correctOptions, numericRanges }: Key): string {
  const ranges = numericRanges.map(({ min, max }) => `${min}:${max}`).toSorted();
  return [type, ...correctOptions, ...ranges].join();
}

function createConflictError(otherRowNumber: number): RowError {
  const detail = `row ${otherRowNumber} has the same question with another type or answer`;
  return new RowError('answerDiffersInFile', 'answer', detail, String(otherRowNumber));
}
