import { Injectable } from '@nestjs/common';

import { ExpiryService } from '../attempts/expiry.service.js';
import { Clock } from '../common/clock.js';
import { getScoreShare } from '../reports/performance/score-trends.js';
import { TopicReportsService } from '../reports/topics/topic-reports.service.js';
import { NotebookService } from '../revision/notebook.service.js';
import { HomeRepository } from './home.repository.js';
import type { Home, LastScore, RunningAttempt } from './home.schemas.js';
import { countStreakDays } from './streak.js';

const RECENT_SCORE_COUNT = 8;
const WEAK_TOPIC_COUNT = 3;
const MAX_DUE_MISTAKE_COUNT = 1000;

@Injectable()
export class HomeService {
  constructor(
    private readonly repository: HomeRepository,
    private readonly expiryService: ExpiryService,
    private readonly topicReportsService: TopicReportsService,
    private readonly notebookService: NotebookService,
    private readonly clock: Clock,
  ) {}

  async getHome(userId: string): Promise<Home> {
    // This submits overdue attempts, so it precedes the reads of results.
    const runningAttempts = await this.listRunningAttempts(userId);
    const [lastScore, exams, weakTopics, submissionTimes, dueMistakeCount] = await Promise.all([
      this.findLastScore(userId),
      this.repository.countTestsByExam(userId),
      this.topicReportsService.listWeakestTopics([userId], WEAK_TOPIC_COUNT),
      this.repository.listSubmissionTimes(userId),
      this.notebookService.countDueCards(userId, MAX_DUE_MISTAKE_COUNT),
    ]);
    const now = this.clock.now();
    return {
      serverTime: now.toISOString(),
      runningAttempts,
      lastScore,
      weakTopics,
      dueMistakeCount,
      streakDayCount: countStreakDays(submissionTimes, now),
      exams,
    };
  }

  private async listRunningAttempts(userId: string): Promise<RunningAttempt[]> {
    const attempts = await this.repository.listAttemptsInProgress(userId);
    const now = this.clock.now();
    const overdueIds = attempts.filter(({ endsAt }) => endsAt <= now).map(({ id }) => id);
    if (overdueIds.length > 0) {
      await this.expiryService.expireAttempts(overdueIds);
    }
    return attempts
      .filter(({ id }) => !overdueIds.includes(id))
      .map((attempt) => ({
        ...attempt,
        startedAt: attempt.startedAt.toISOString(),
        endsAt: attempt.endsAt.toISOString(),
      }));
  }

  private async findLastScore(userId: string): Promise<LastScore | null> {
    const scores = await this.repository.listRecentScores(userId, RECENT_SCORE_COUNT);
    const [last, previous] = scores;
    if (!last) {
      return null;
    }
    return {
      ...last,
      submittedAt: last.submittedAt.toISOString(),
      scoreShareChange: previous ? getScoreShare(last) - getScoreShare(previous) : null,
      recentScoreShares: scores.map(getScoreShare).reverse(),
    };
  }
}
