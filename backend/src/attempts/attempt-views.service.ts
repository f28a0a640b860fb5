import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { toSeconds } from '../common/durations.js';
import type { ResponseMarks } from '../grading/grading.schemas.js';
import { getResponseMarks } from '../grading/response-marks.js';
import type { AttemptResult } from '../results/results.schemas.js';
import { ResultsService } from '../results/results.service.js';
import type { AnswerSheet } from './answer-sheet.js';
import { AnswersRepository } from './answers.repository.js';
import { areOutcomesWithheld } from './attempt-rules.js';
import { AttemptsRepository, type VersionedAttempt } from './attempts.repository.js';
import type { Attempt, AttemptAnswer } from './attempts.schemas.js';
import type { TestDefinition } from './test-definition.js';
import { TestDefinitionsService } from './test-definitions.service.js';

/** Builds the Attempt that the routes return. */
@Injectable()
export class AttemptViewsService {
  constructor(
    private readonly database: Database,
    private readonly repository: AttemptsRepository,
    private readonly answersRepository: AnswersRepository,
    private readonly definitionsService: TestDefinitionsService,
    private readonly resultsService: ResultsService,
    private readonly clock: Clock,
  ) {}

  /** `knownSheet` saves a query when the caller has the answers at hand. */
  async buildView(attempt: VersionedAttempt, knownSheet?: AnswerSheet): Promise<Attempt> {
    const definition = await this.definitionsService.getDefinition(this.database, attempt);
    const sheet = knownSheet ?? (await this.answersRepository.getSheet(this.database, attempt.id));
    const result = await this.findResult(attempt, definition);
    const hasResponseMarks = attempt.status === 'inProgress' && attempt.isKeyKnown;
    return {
      id: attempt.id,
      testId: attempt.testId,
      testTitle: definition.test.title,
      exam: definition.test.exam,
      seriesId: definition.test.seriesId,
      attemptNumber: attempt.attemptNumber,
      status: attempt.status,
      startedAt: attempt.startedAt.toISOString(),
      endsAt: attempt.endsAt.toISOString(),
      submittedAt: attempt.submittedAt?.toISOString() ?? null,
      serverTime: this.clock.now().toISOString(),
      answers: listAnswers(definition, sheet),
      responseMarks: hasResponseMarks ? listResponseMarks(definition) : null,
      result,
    };
  }

  private async findResult(
    attempt: VersionedAttempt,
    definition: TestDefinition,
  ): Promise<AttemptResult | null> {
    const { id, submissionKind, unrankedReason, regradeVersion } = attempt;
    if (submissionKind === null) {
      return null;
    }
    const questions = areOutcomesWithheld(attempt, this.clock.now())
      ? []
      : definition.questions.filter(({ difficulty }) => difficulty === 'difficult');
    const { grades, ...result } = await this.resultsService.getResult(
      id,
      questions.map((question) => question.id),
    );
    return {
      ...result,
      unrankedReason,
      submissionKind,
      durationSec: toSeconds(definition.durationMs),
      difficultQuestions: questions.flatMap(
        ({ id: questionId, number, sectionName, topicName, excerpt }) => {
          const grade = grades[questionId];
          return grade ? [{ questionId, number, sectionName, topicName, excerpt, ...grade }] : [];
        },
      ),
      scoreChanges: regradeVersion > 0 ? await this.listScoreChanges(id, definition) : [],
    };
  }

  private async listScoreChanges(
    attemptId: string,
    { questions }: TestDefinition,
  ): Promise<AttemptResult['scoreChanges']> {
    const rows = await this.repository.listScoreChanges(attemptId);
    return rows.map(({ oldScore, newScore, questionIds, createdAt }) => ({
      oldScore,
      newScore,
      questions: questions
        .filter(({ id }) => questionIds.includes(id))
        .map(({ id, number }) => ({ id, number })),
      createdAt: createdAt.toISOString(),
    }));
  }
}

function listAnswers({ questions }: TestDefinition, sheet: AnswerSheet): AttemptAnswer[] {
  return questions
    .flatMap(({ id }) => sheet.get(id) ?? [])
    .map((entry) => ({
      questionId: entry.questionId,
      value: entry.value,
      valueChangedAtMs: entry.valueChangedAtMs,
      marked: entry.marked,
      markedChangedAtMs: entry.markedChangedAtMs,
      visited: true,
      timeSec: toSeconds(entry.timeMs),
    }));
}

function listResponseMarks({ sections }: TestDefinition): ResponseMarks[] {
  return sections.flatMap((section) =>
    section.questions.map((question) => getResponseMarks(question, section)),
  );
}
