import { setImmediate } from 'node:timers/promises';

import { Injectable } from '@nestjs/common';

import { QuestionBulkService } from '../questions/question-bulk.service.js';
import type { QuestionDocuments } from '../questions/questions.schemas.js';
import { ImportImagesService } from './import-images.service.js';
import type { RowRejection } from './question-imports.schemas.js';
import type { StagedRow } from './question-imports.tables.js';
import { getColumnOfField } from './rows/question-columns.js';
import { convertRows, RowError } from './rows/row-error.js';

const SLICE_SIZE = 25;

export interface TypesetRow extends StagedRow {
  documents: QuestionDocuments;
}

export interface TypesetBatch {
  rows: TypesetRow[];
  rejections: RowRejection[];
}

/** Stores the images of staged rows and typesets their text. Call it outside a transaction. */
@Injectable()
export class RowTypesetter {
  constructor(
    private readonly imagesService: ImportImagesService,
    private readonly questionBulkService: QuestionBulkService,
  ) {}

  /**
   * Starts one slice per turn of the event loop, so that requests and the previous batch's
   * statements proceed in between, while the formulas of all slices typeset concurrently.
   */
  async typesetRows(stagedRows: StagedRow[]): Promise<TypesetBatch> {
    const slices: Promise<TypesetBatch>[] = [];
    let turn = Promise.resolve();
    for (let start = 0; start < stagedRows.length; start += SLICE_SIZE) {
      turn = turn.then(() => setImmediate());
      slices.push(turn.then(() => this.typesetSlice(stagedRows.slice(start, start + SLICE_SIZE))));
    }
    const results = await Promise.all(slices);
    return {
      rows: results.flatMap(({ rows }) => rows),
      rejections: results.flatMap(({ rejections }) => rejections),
    };
  }

  private async typesetSlice(stagedRows: StagedRow[]): Promise<TypesetBatch> {
    const { converted, rejections } = await convertRows(stagedRows, async (row) => ({
      ...row,
      input: await this.imagesService.storeImages(row.importId, row.input),
    }));
    const results = await this.questionBulkService.typesetQuestions(
      converted.map(({ input }) => input),
    );
    const rows: TypesetRow[] = [];
    converted.forEach((row, index) => {
      const result = results[index];
      if (!result) throw new Error(`Row ${row.rowNumber} has no typesetting result`);
      const [error] = result.errors;
      if (error) {
        const rowError = new RowError(
          'invalidRichText',
          getColumnOfField(error.field),
          error.message,
        );
        rejections.push(rowError.toRejection(row.rowNumber));
      } else {
        rows.push({ ...row, documents: result.documents });
      }
    });
    return { rows, rejections };
  }
}
