import { Injectable } from '@nestjs/common';

import { areOutcomesWithheld } from '../../attempts/attempt-rules.js';
import { Clock } from '../../common/clock.js';
import { NotFoundError } from '../../common/errors/api-error.js';
import type { AuthUser } from '../../common/http/access.js';
import { MentorAccessService } from '../../mentors/mentor-access.service.js';
import { CohortsService } from '../../results/cohorts.service.js';
import type { SectionCohort } from '../../results/cohorts.tables.js';
import type { ReportQuery } from '../report-query.schemas.js';
import { ReportScopeService } from '../report-scope.service.js';
import { buildTimeline } from './attempt-timeline.js';
import { chooseActions, findMarksWithinReach } from './strategy-actions.js';
import { computeFigures } from './strategy-figures.js';
import { type DetailedAttempt, StrategyRepository } from './strategy.repository.js';
import type {
  AttemptStrategy,
  AttemptTimeline,
  ResultInsights,
  SectionBenchmark,
  StrategyAction,
  StrategyReport,
} from './strategy.schemas.js';

/** Advice follows the student's current habits, so it draws on the latest attempts only. */
const ACTION_ATTEMPT_COUNT = 5;

@Injectable()
export class StrategyService {
  constructor(
    private readonly repository: StrategyRepository,
    private readonly cohortsService: CohortsService,
    private readonly scopeService: ReportScopeService,
    private readonly mentorAccessService: MentorAccessService,
    private readonly clock: Clock,
  ) {}

  async getReport(user: AuthUser, query: ReportQuery): Promise<StrategyReport> {
    const scope = await this.scopeService.resolveScope(user, query);
    const attempts = await this.repository.listTracedAttempts(scope);
    const latestIds = attempts.slice(0, ACTION_ATTEMPT_COUNT).map(({ attemptId }) => attemptId);
    const latestAttempts = await this.repository.listDetailedAttempts(scope.userId, latestIds);
    const actionAttempts = latestAttempts.filter(
      (attempt) => !areOutcomesWithheld(attempt, this.clock.now()),
    );
    const actions = chooseActions(actionAttempts);
    return {
      attemptCount: attempts.length,
      figures: computeFigures(attempts),
      actions: scope.userId === user.id ? actions : actions.map(redactAction),
      actionAttemptCount: actionAttempts.length,
      latestAttemptId: actionAttempts[0]?.attemptId ?? null,
    };
  }

  async getAttemptReport(user: AuthUser, id: string, studentId?: string): Promise<AttemptStrategy> {
    const userId = await this.mentorAccessService.resolveStudentId(user, studentId);
    const attempt = await this.getAttempt(userId, id);
    const summary = {
      attemptId: id,
      testTitle: attempt.testTitle,
      submittedAt: attempt.submittedAt.toISOString(),
      figures: computeFigures([attempt]),
    };
    if (areOutcomesWithheld(attempt, this.clock.now())) {
      return { ...summary, actions: [], timeline: null };
    }
    const actions = chooseActions([attempt]);
    const timeline = buildTimeline(attempt, await this.repository.listVisits(attempt));
    return userId === user.id
      ? { ...summary, actions, timeline }
      : { ...summary, actions: actions.map(redactAction), timeline: redactTimeline(timeline) };
  }

  async getResultInsights(userId: string, id: string): Promise<ResultInsights> {
    const attempt = await this.getAttempt(userId, id);
    return {
      withinReach: findMarksWithinReach(attempt),
      comparison: await this.findComparison(attempt.testId),
    };
  }

  /** Takes the solver times from CohortsService, which brings a small cohort up to date first. */
  private async getAttempt(userId: string, id: string): Promise<DetailedAttempt> {
    const [attempt] = await this.repository.listDetailedAttempts(userId, [id]);
    if (!attempt) {
      throw new NotFoundError('Result', id);
    }
    const cohort = await this.cohortsService.findFigures(attempt.testId);
    return { ...attempt, solverTimesSec: cohort?.solverTimesSec ?? null };
  }

  private async findComparison(testId: string): Promise<ResultInsights['comparison']> {
    const sections = await this.cohortsService.listSections(testId);
    const topperSections = sections[0] && (await this.repository.findTopperSections(testId));
    if (!sections[0] || !topperSections) {
      return null;
    }
    return {
      studentCount: sections[0].studentCount,
      sections: sections.flatMap((section, index) => {
        const topper = topperSections[index];
        return topper ? [{ average: getAverage(section), topper }] : [];
      }),
    };
  }
}

function getAverage(section: SectionCohort): SectionBenchmark {
  const { studentCount, score, correctCount, wrongCount, timeSec } = section;
  const answeredCount = correctCount + wrongCount;
  return {
    score: score / studentCount,
    accuracy: answeredCount === 0 ? null : correctCount / answeredCount,
    timeSec: Math.round(timeSec / studentCount),
  };
}

function redactAction(action: StrategyAction): StrategyAction {
  return { ...action, attempts: [] };
}

function redactTimeline(timeline: AttemptTimeline): AttemptTimeline {
  const questions = timeline.questions.map((question) => ({ ...question, id: null }));
  return { ...timeline, questions };
}
