import { Injectable } from '@nestjs/common';
import { z } from 'zod';

import { NotFoundError } from '../common/errors/api-error.js';
import { decodeCursor, type Page, type PageQuery, toPage } from '../common/pagination.js';
import { writeCsv } from '../common/table-files/csv-writer.js';
import { dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';
import { listDocuments } from '../questions/question-content.js';
import { RichTextService } from '../rich-text/rich-text.service.js';
import { QuestionImportsRepository } from './question-imports.repository.js';
import type {
  FileSummary,
  ImportPreview,
  QuestionImport,
  RowRejection,
} from './question-imports.schemas.js';
import type { ImportRow } from './question-imports.tables.js';
import { RowTypesetter } from './row-typesetter.js';
import { StagingRepository } from './staging.repository.js';

const REJECTION_BATCH_SIZE = 1000;
const importCursorSchema = z.tuple([dateTimeSchema, idSchema]);

/** What an editor reads about imports: their state, preview and rejected rows. */
@Injectable()
export class ImportReportsService {
  constructor(
    private readonly repository: QuestionImportsRepository,
    private readonly stagingRepository: StagingRepository,
    private readonly rowTypesetter: RowTypesetter,
    private readonly richTextService: RichTextService,
  ) {}

  async listImports({ cursor, limit }: PageQuery): Promise<Page<QuestionImport>> {
    const rows = await this.repository.listImports(
      limit + 1,
      decodeCursor(cursor, importCursorSchema),
    );
    return toPage(rows.map(toQuestionImport), limit, ({ createdAt, id }) => [createdAt, id]);
  }

  async getImport(id: string): Promise<QuestionImport> {
    return toQuestionImport(await this.getStagedImport(id));
  }

  async getSummary(id: string): Promise<FileSummary> {
    return (await this.getStagedImport(id)).summary;
  }

  /** A sample with an invalid formula is left out; the import itself reports it. */
  async getPreview(id: string): Promise<ImportPreview> {
    const summary = await this.getSummary(id);
    const { rows } = await this.rowTypesetter.typesetRows(
      await this.stagingRepository.listSampleRows(id),
    );
    const samples = rows.map(({ rowNumber, input, documents }) => {
      const { type, correctOptions, numericRanges } = input;
      return { rowNumber, type, correctOptions, numericRanges, ...documents };
    });
    const glyphs = await this.richTextService.getGlyphTable(samples.flatMap(listDocuments));
    return { ...summary, samples, glyphs };
  }

  async listRejections(id: string, { cursor, limit }: PageQuery): Promise<Page<RowRejection>> {
    await this.getStagedImport(id);
    const afterRowNumber = decodeCursor(cursor, z.int32()) ?? 0;
    const rows = await this.stagingRepository.listRejectionsAfter(id, afterRowNumber, limit + 1);
    return toPage(rows, limit, ({ rowNumber }) => rowNumber);
  }

  async *readRejections(id: string): AsyncGenerator<RowRejection[]> {
    let cursor: string | undefined;
    do {
      const page = await this.listRejections(id, { cursor, limit: REJECTION_BATCH_SIZE });
      yield page.items;
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }

  async createRejectionsCsv(id: string): Promise<AsyncIterable<string>> {
    await this.getStagedImport(id);
    return writeCsv(
      ['row', 'column', 'code', 'cause', 'value'],
      toCsvRows(this.readRejections(id)),
    );
  }

  private async getStagedImport(id: string): Promise<ImportRow & { summary: FileSummary }> {
    const row = await this.repository.findById(id);
    if (!row?.summary) {
      throw new NotFoundError('Import', id);
    }
    return { ...row, summary: row.summary };
  }
}

export function toQuestionImport(row: ImportRow): QuestionImport {
  const { id, fileName, status, publish, openForPractice, rowCount } = row;
  const { publishedCount, draftCount, duplicateCount, rejectedCount } = row;
  return {
    id,
    fileName,
    status,
    publish,
    openForPractice,
    rowCount,
    publishedCount,
    draftCount,
    duplicateCount,
    rejectedCount,
    pendingCount: rowCount - publishedCount - draftCount - duplicateCount - rejectedCount,
    createdAt: row.createdAt.toISOString(),
  };
}

async function* toCsvRows(batches: AsyncIterable<RowRejection[]>): AsyncGenerator<string[][]> {
  for await (const rejections of batches) {
    yield rejections.map(({ rowNumber, column, code, detail, value }) => [
      String(rowNumber),
      column ?? '',
      code,
      detail,
      value,
    ]);
  }
}
