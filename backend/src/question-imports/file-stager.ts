import { toBatches } from '../common/table-files/batches.js';
import type { Table } from '../common/table-files/table-file.js';
import type { TableRow } from '../common/table-files/table-rows.js';
import { computeContentHash, listMissingFields } from '../questions/question-content.js';
import type { ImageStager } from './import-images.service.js';
import type { RowRejection } from './question-imports.schemas.js';
import type { ImportRow, StagedRow } from './question-imports.tables.js';
import { listImageReferences } from './rows/image-references.js';
import { type AuditedRow, KeyAudit } from './rows/key-audit.js';
import type { QuestionColumn } from './rows/question-columns.js';
import { type ParsedQuestion, parseQuestionRow } from './rows/question-row.js';
import { convertRows } from './rows/row-error.js';
import type { StagingRepository } from './staging.repository.js';

const BATCH_SIZE = 500;

type ReadRow = AuditedRow & ParsedQuestion;
type StagingResult = Pick<ImportRow, 'rowCount' | 'duplicateCount' | 'rejectedCount' | 'summary'>;

/** Sorts the rows of one file into staged rows, duplicates and rejections. The bank is only read. */
export class FileStager {
  private readonly audit = new KeyAudit();
  private readonly sampledKinds = new Set<string>();
  private readonly counts = { rowCount: 0, duplicateCount: 0, rejectedCount: 0 };

  constructor(
    private readonly importId: string,
    private readonly repository: StagingRepository,
    private readonly stageImages: ImageStager,
  ) {}

  async stageTable({
    header,
    rows,
    hasEmbeddedImages = false,
  }: Table<QuestionColumn>): Promise<StagingResult> {
    for await (const batch of toBatches(rows, BATCH_SIZE)) {
      await this.stageBatch(batch);
    }
    for await (const rejections of toBatches(this.audit.listLateRejections(), BATCH_SIZE)) {
      await this.repository.deleteRows(
        this.importId,
        rejections.map(({ rowNumber }) => rowNumber),
      );
      await this.rejectRows(rejections);
    }
    const summary = {
      recognizedColumns: header.cells.flatMap(({ title, column }) =>
        column ? [{ title, column }] : [],
      ),
      ignoredColumns: header.cells.flatMap(({ title, column }) =>
        title && !column ? [title] : [],
      ),
      hasEmbeddedImages,
      draftOnlyCount: await this.repository.countDraftOnlyRows(this.importId),
      ...(await this.repository.summarizeNewTopics(this.importId)),
    };
    return { ...this.counts, summary };
  }

  private async stageBatch(rows: TableRow<QuestionColumn>[]): Promise<void> {
    const parsed = await convertRows(rows, (row) => this.readRow(row));
    const bankKeys = await this.repository.listBankKeys(
      parsed.converted.map((row) => row.contentHash),
    );
    const audited = await convertRows(parsed.converted, (row) => {
      const keys = bankKeys.filter(({ contentHash }) => contentHash === row.contentHash);
      return { row, ...this.audit.classifyRow(row, keys) };
    });
    const newRows = audited.converted
      .filter(({ kind }) => kind === 'new')
      .map(({ row }) => this.toStagedRow(row));
    const duplicates = audited.converted.flatMap((item) =>
      item.kind === 'inBank'
        ? { importId: this.importId, rowNumber: item.row.rowNumber, questionId: item.questionId }
        : [],
    );
    this.counts.rowCount += rows.length;
    this.counts.duplicateCount += audited.converted.length - newRows.length;
    await this.repository.insertRows(newRows);
    await this.repository.insertDuplicates(duplicates);
    await this.rejectRows([...parsed.rejections, ...audited.rejections]);
  }

  private async readRow(row: TableRow<QuestionColumn>): Promise<ReadRow> {
    const parsed = parseQuestionRow(row);
    const input = await this.stageImages(parsed.input);
    return {
      ...parsed,
      input,
      key: input,
      rowNumber: row.rowNumber,
      answer: row.cells.answer?.text ?? '',
      contentHash: computeContentHash(input),
    };
  }

  /** The preview shows the first question of each type, and the first with an image. */
  private toStagedRow({ rowNumber, input, topic }: ReadRow): StagedRow {
    const kind = listImageReferences(input).length > 0 ? 'image' : input.type;
    const isSample = !this.sampledKinds.has(kind);
    this.sampledKinds.add(kind);
    // A row without a topic is marked as a draft; every other row gets its topicId on import.
    const isIncomplete = listMissingFields(input).some((field) => field !== 'topic');
    const isDraftOnly = input.status === 'draft' || isIncomplete;
    return { importId: this.importId, rowNumber, isSample, isDraftOnly, input, topic };
  }

  private async rejectRows(rejections: RowRejection[]): Promise<void> {
    rejections.forEach((rejection) => this.audit.noteRejection(rejection));
    this.counts.rejectedCount += rejections.length;
    await this.repository.insertRejections(this.importId, rejections);
  }
}
