import { Readable } from 'node:stream';

import { Injectable } from '@nestjs/common';
import { ZipFile } from 'yazl';

import { writeCsv } from '../../common/table-files/csv-writer.js';
import type { QuestionFilter } from '../../questions/question-bank.schemas.js';
import { parseImageUrl } from '../../uploads/image-url.js';
import { UploadsService } from '../../uploads/uploads.service.js';
import { replaceImageReferences } from '../rows/image-references.js';
import { WRITTEN_COLUMNS } from '../rows/question-columns.js';
import { formatQuestionRow } from './format-question-row.js';
import { QuestionExportsRepository } from './question-exports.repository.js';

const BATCH_SIZE = 500;

/** Streams the bank in the import format, reading a batch only when the client is ready for it. */
@Injectable()
export class QuestionExportsService {
  constructor(
    private readonly repository: QuestionExportsRepository,
    private readonly uploadsService: UploadsService,
  ) {}

  /** Images stay URLs, which only this database can resolve. */
  writeCsv(filter: QuestionFilter): AsyncIterable<string> {
    return writeCsv(
      WRITTEN_COLUMNS,
      this.readRows(filter, (url) => url),
    );
  }

  writeZip(filter: QuestionFilter): AsyncIterable<Buffer> {
    const zipFile = new ZipFile();
    const output = zipFile.outputStream as Readable;
    const failOutput = (error: Error): void => void output.destroy(error);
    const imageIds = new Set<string>();
    const rows = this.readRows(filter, (url) => {
      const id = parseImageUrl(url);
      if (!id) return url;
      imageIds.add(id);
      return getImagePath(id);
    });

    const table = Readable.from(writeCsv(WRITTEN_COLUMNS, rows));
    zipFile.on('error', failOutput);
    table.on('error', failOutput);
    // The images are known once the whole table has been written.
    table.on('end', () => {
      imageIds.forEach((id) => this.addImage(zipFile, id, failOutput));
      zipFile.end();
    });
    zipFile.addReadStream(table, 'questions.csv');
    return output;
  }

  private addImage(zipFile: ZipFile, id: string, onError: (error: Error) => void): void {
    zipFile.addReadStreamLazy(getImagePath(id), { compress: false }, (provideStream) => {
      this.uploadsService
        .getImageBytes(id)
        .then((bytes) => provideStream(null, Readable.from(bytes)), onError);
    });
  }

  private async *readRows(
    filter: QuestionFilter,
    nameImage: (url: string) => string,
  ): AsyncGenerator<string[][]> {
    let lastOrdinal: number | undefined = 0;
    while (lastOrdinal !== undefined) {
      const questions = await this.repository.listQuestionsAfter(filter, lastOrdinal, BATCH_SIZE);
      yield questions.map((question) =>
        formatQuestionRow(
          replaceImageReferences(question, ({ reference }) => nameImage(reference)),
        ),
      );
      lastOrdinal = questions.at(-1)?.ordinal;
    }
  }
}

function getImagePath(id: string): string {
  return `images/${id}.webp`;
}
