import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { toSeconds } from '../common/durations.js';
import { ApiError } from '../common/errors/api-error.js';
import {
  compressJsonPrefix,
  finishGzipJson,
  type GzipJsonPrefix,
} from '../common/http/gzip-json.js';
import { CohortsService } from '../results/cohorts.service.js';
import { ResultsService } from '../results/results.service.js';
import { RichTextService } from '../rich-text/rich-text.service.js';
import { AttemptsRepository } from './attempts.repository.js';
import { AttemptsService } from './attempts.service.js';
import { buildPaper, buildSolutions } from './paper-content.js';
import type { Solutions } from './papers.schemas.js';
import type { TestDefinition } from './test-definition.js';
import { TestDefinitionsRepository } from './test-definitions.repository.js';
import { TestDefinitionsService } from './test-definitions.service.js';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;
const CONTENT_BUILDERS = { paper: buildPaper, solutions: buildSolutions };

interface ContentRequest {
  kind: keyof typeof CONTENT_BUILDERS;
  definition: TestDefinition;
}

/** Serves papers and solutions as gzip. Their shared part is compressed once per content version. */
@Injectable()
export class PapersService {
  private readonly prefixes = new LRUCache<string, GzipJsonPrefix, ContentRequest>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ bytes }) => bytes.length,
    // A build that is evicted while it runs must still answer the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context }) => this.compressContent(context),
  });

  constructor(
    private readonly database: Database,
    private readonly attemptsRepository: AttemptsRepository,
    private readonly definitionsRepository: TestDefinitionsRepository,
    private readonly attemptsService: AttemptsService,
    private readonly definitionsService: TestDefinitionsService,
    private readonly resultsService: ResultsService,
    private readonly cohortsService: CohortsService,
    private readonly richTextService: RichTextService,
    private readonly clock: Clock,
  ) {}

  async getPaper(userId: string, attemptId: string): Promise<Buffer> {
    const attempt = await this.attemptsService.getOwnedAttempt(userId, attemptId);
    const definition = await this.definitionsService.getDefinition(this.database, attempt);
    return finishGzipJson(await this.getPrefix({ kind: 'paper', definition }));
  }

  async getSolutions(userId: string, attemptId: string): Promise<Buffer> {
    const attempt = await this.attemptsService.getOwnedAttempt(userId, attemptId);
    if (attempt.status !== 'submitted') {
      const detail = `status must be submitted, received ${attempt.status}`;
      throw new ApiError(409, 'attemptNotSubmitted', detail);
    }
    await this.attemptsRepository.recordKeyServed(this.database, attempt, this.clock.now());
    const definition = await this.definitionsService.getDefinition(this.database, attempt);
    const prefix = await this.getPrefix({ kind: 'solutions', definition });
    return finishGzipJson(prefix, {
      responses: await this.listResponses(attemptId, definition),
      cohort: await this.findCohort(attempt.testId),
    });
  }

  private async findCohort(testId: string): Promise<Solutions['cohort']> {
    const figures = await this.cohortsService.findFigures(testId);
    return (
      figures && {
        studentCount: figures.studentCount,
        correctShares: figures.correctShares,
        medianTimesSec: figures.medianTimesSec,
      }
    );
  }

  private async listResponses(
    attemptId: string,
    { questions }: TestDefinition,
  ): Promise<Solutions['responses']> {
    const responses = await this.resultsService.listResponses(attemptId);
    const responsesById = new Map(responses.map((response) => [response.questionId, response]));
    return questions
      .flatMap(({ id }) => responsesById.get(id) ?? [])
      .map(({ timeMs, ...response }) => ({ ...response, timeSec: toSeconds(timeMs) }));
  }

  /** Concurrent requests for one version share a single build. */
  private getPrefix(request: ContentRequest): Promise<GzipJsonPrefix> {
    const { id, contentVersion } = request.definition.test;
    return this.prefixes.forceFetch(`${request.kind}:${id}:${contentVersion}`, {
      context: request,
    });
  }

  private async compressContent({ kind, definition }: ContentRequest): Promise<GzipJsonPrefix> {
    const rows = await this.definitionsRepository.listDocuments(definition.test.id);
    const documentsById = new Map(rows.map((row) => [row.id, row]));
    const { fields, documents } = CONTENT_BUILDERS[kind](definition, documentsById);
    const glyphs = await this.richTextService.getGlyphTable(documents);
    return compressJsonPrefix({ ...fields, glyphs });
  }
}
