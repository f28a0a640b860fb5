import { Injectable } from '@nestjs/common';

import { NotFoundError } from '../common/errors/api-error.js';
import { decodeCursor, type Page, toPage } from '../common/pagination.js';
import { RichTextService } from '../rich-text/rich-text.service.js';
import { toLocationKey } from './ncert-content.js';
import { type GroupLevel, NcertRepository } from './ncert.repository.js';
import {
  type NcertGroup,
  ncertInputSchema,
  type NcertSolution,
  type NcertSummary,
  type SolutionQuery,
} from './ncert.schemas.js';
import type { NcertRow } from './ncert.tables.js';

const locationCursorSchema = ncertInputSchema.omit({ body: true, imageUrl: true });

@Injectable()
export class NcertService {
  constructor(
    private readonly repository: NcertRepository,
    private readonly richTextService: RichTextService,
  ) {}

  async listGroups(level: GroupLevel, query: SolutionQuery): Promise<Page<NcertGroup>> {
    const afterName = decodeCursor(query.cursor, ncertInputSchema.shape[level]);
    const groups = await this.repository.listGroups(level, query, afterName);
    return toPage(groups, query.limit, ({ name }) => name);
  }

  async listSolutions(query: SolutionQuery): Promise<Page<NcertSummary>> {
    const after = decodeCursor(query.cursor, locationCursorSchema);
    const summaries = await this.repository.listSummaries(query, after && toLocationKey(after));
    return toPage(summaries, query.limit, (summary) => locationCursorSchema.parse(summary));
  }

  async getRow(id: string): Promise<NcertRow> {
    const row = await this.repository.findById(id);
    if (!row) throw new NotFoundError('NCERT solution', id);
    return row;
  }

  async getSolution(id: string): Promise<NcertSolution> {
    const row = await this.getRow(id);
    const chapterIds = await this.repository.listChapterIds(row);
    const index = chapterIds.indexOf(id);
    return {
      ...row,
      glyphs: await this.richTextService.getGlyphTable([row.document]),
      previousId: chapterIds[index - 1] ?? null,
      nextId: chapterIds[index + 1] ?? null,
      position: index + 1,
      chapterSolutionCount: chapterIds.length,
    };
  }
}
