import { isDeepStrictEqual } from 'node:util';

import { Injectable } from '@nestjs/common';

import { isConstraintViolation } from '../common/database/constraint-violation.js';
import { ApiError, VersionConflictError } from '../common/errors/api-error.js';
import { RichTextService } from '../rich-text/rich-text.service.js';
import { getFullSource, toLocationKey, toNewRow } from './ncert-content.js';
import { NcertRepository } from './ncert.repository.js';
import type { NcertInput, NcertSource, NcertUpdate } from './ncert.schemas.js';
import { NcertService } from './ncert.service.js';
import { NCERT_LOCATION_CONSTRAINT, type NewNcertRow } from './ncert.tables.js';

@Injectable()
export class NcertEditorService {
  constructor(
    private readonly repository: NcertRepository,
    private readonly ncertService: NcertService,
    private readonly richTextService: RichTextService,
  ) {}

  /** A repeated request returns the solution that the first one created. */
  async createSolution(input: NcertInput): Promise<NcertSource> {
    await this.repository.insertRows([await this.typesetRow(input)]);
    const [stored] = await this.repository.listSourcesAt([toLocationKey(input)]);
    if (!stored || getFullSource(stored) !== getFullSource(input)) {
      throw createLocationTakenError(input);
    }
    return stored;
  }

  /** A stale `version` is no conflict when the stored solution equals the request, as after a retry. */
  async updateSolution(id: string, { version, ...input }: NcertUpdate): Promise<NcertSource> {
    const row = await this.typesetRow(input);
    const updated = await this.repository.updateRow(id, version, row).catch((error: unknown) => {
      throw isConstraintViolation(error, NCERT_LOCATION_CONSTRAINT)
        ? createLocationTakenError(input)
        : error;
    });
    if (updated) return updated;
    const stored = await this.ncertService.getRow(id);
    if (isDeepStrictEqual(listContent(stored), listContent(input))) return stored;
    throw new VersionConflictError(stored.version, version);
  }

  deleteSolution(id: string): Promise<void> {
    return this.repository.deleteRow(id);
  }

  private async typesetRow(input: NcertInput): Promise<NewNcertRow> {
    const { body } = await this.richTextService.typesetFields({ body: getFullSource(input) });
    return toNewRow(input, body);
  }
}

function listContent(input: NcertInput): string[] {
  const { classLevel, subject, chapter, exercise, questionNo } = input;
  return [classLevel, subject, chapter, exercise, questionNo, getFullSource(input)];
}

function createLocationTakenError({ exercise, questionNo }: NcertInput): ApiError {
  const code = 'ncertSolutionExists';
  const message = `questionNo ${questionNo} of exercise ${exercise} already has a solution`;
  return new ApiError(409, code, message, [{ field: 'questionNo', code, message }]);
}
