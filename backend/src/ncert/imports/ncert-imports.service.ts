import { Injectable } from '@nestjs/common';

import { toBatches } from '../../common/table-files/batches.js';
import { readTableFile, type Table } from '../../common/table-files/table-file.js';
import { RichTextService } from '../../rich-text/rich-text.service.js';
import { getFullSource, toLocationKey, toNewRow } from '../ncert-content.js';
import { NcertRepository } from '../ncert.repository.js';
import type { NewNcertRow } from '../ncert.tables.js';
import { getLocationId, ImportTally, type ParsedRow } from './import-tally.js';
import { NCERT_FORMAT } from './ncert-file-format.js';
import { NcertImagesService } from './ncert-images.service.js';
import type { NcertColumn, NcertImportReport } from './ncert-imports.schemas.js';
import { NcertRowError } from './ncert-row-error.js';
import { NcertRowParser } from './ncert-row-parser.js';

const BATCH_SIZE = 100;
const SAMPLE_COUNT = 3;

/** Receives a batch of new rows and returns how many of them count as added. */
type RowWriter = (rows: NewNcertRow[]) => Promise<number>;

@Injectable()
export class NcertImportsService {
  constructor(
    private readonly repository: NcertRepository,
    private readonly imagesService: NcertImagesService,
    private readonly richTextService: RichTextService,
  ) {}

  /** Reports what `importFile` would do, and adds no solution. */
  previewFile(path: string): Promise<NcertImportReport> {
    return this.processFile(path, (rows) => Promise.resolve(rows.length));
  }

  /** Commits batch by batch, so importing the file again continues an interrupted import. */
  importFile(path: string): Promise<NcertImportReport> {
    return this.processFile(path, async (rows) => (await this.repository.insertRows(rows)).length);
  }

  private async processFile(path: string, writeRows: RowWriter): Promise<NcertImportReport> {
    // This pass refuses a file with a late fault before anything is typeset or written.
    await readTableFile(path, NCERT_FORMAT, async ({ rows }) => {
      for await (const _row of rows);
    });
    return readTableFile(path, NCERT_FORMAT, async (table) => {
      const tally = new ImportTally();
      for await (const batch of toBatches(this.parseRows(table, tally), BATCH_SIZE)) {
        const rows = await this.typesetRows(await this.selectNewRows(batch, tally), tally);
        const addedCount = await writeRows(rows);
        tally.newCount += addedCount;
        tally.duplicateCount += rows.length - addedCount;
      }
      return this.buildReport(table, tally);
    });
  }

  private async *parseRows(
    { rows, attachments }: Table<NcertColumn>,
    tally: ImportTally,
  ): AsyncGenerator<ParsedRow> {
    const parser = new NcertRowParser();
    for await (const row of rows) {
      try {
        const input = await this.imagesService.storeImages(parser.parseRow(row), attachments);
        yield { rowNumber: row.rowNumber, input };
      } catch (error) {
        tally.rejectRow(row.rowNumber, error);
      }
    }
  }

  private async selectNewRows(rows: ParsedRow[], tally: ImportTally): Promise<ParsedRow[]> {
    const sources = await this.repository.listSourcesAt(
      rows.map(({ input }) => toLocationKey(input)),
    );
    const sourcesByLocation = new Map(sources.map((source) => [getLocationId(source), source]));
    return rows.filter((row) =>
      tally.admitRow(row, sourcesByLocation.get(getLocationId(row.input))),
    );
  }

  private async typesetRows(rows: ParsedRow[], tally: ImportTally): Promise<NewNcertRow[]> {
    const sources = rows.map(({ input }) => getFullSource(input));
    const results = await this.richTextService.typesetMany(sources, { priority: 'bulk' });
    return rows.flatMap(({ rowNumber, input }, index) => {
      const result = results[index];
      if (!result) throw new Error(`Row ${rowNumber} has no typesetting result`);
      const {
        document,
        errors: [error],
      } = result;
      if (error) {
        tally.rejectRow(rowNumber, new NcertRowError('invalidRichText', 'solution', error));
        return [];
      }
      if (tally.samples.length < SAMPLE_COUNT)
        tally.samples.push({ ...input, rowNumber, document });
      return [toNewRow(input, document)];
    });
  }

  private async buildReport(
    { header, hasEmbeddedImages = false }: Table<NcertColumn>,
    tally: ImportTally,
  ): Promise<NcertImportReport> {
    const { newCount, duplicateCount, rejectedCount, rejections, samples } = tally;
    return {
      newCount,
      duplicateCount,
      rejectedCount,
      rejections,
      recognizedColumns: header.cells.flatMap(({ column }) => column ?? []),
      ignoredColumns: header.cells.flatMap(({ column, title }) => (column || !title ? [] : title)),
      hasEmbeddedImages,
      samples,
      glyphs: await this.richTextService.getGlyphTable(samples.map(({ document }) => document)),
    };
  }
}
