import { Injectable } from '@nestjs/common';

import { ExpiryService } from '../attempts/expiry.service.js';
import { Clock } from '../common/clock.js';
import { HomeRepository } from './home.repository.js';
import type { Home, LastScore, RunningAttempt } from './home.schemas.js';

const RECENT_SCORE_COUNT = 8;

@Injectable()
export class HomeService {
  constructor(
    private readonly repository: HomeRepository,
    private readonly expiryService: ExpiryService,
    private readonly clock: Clock,
  ) {}

  async getHome(userId: string): Promise<Home> {
    // This submits overdue attempts, so it precedes the reads of results.
    const runningAttempts = await this.listRunningAttempts(userId);
    const [lastScore, exams] = await Promise.all([
      this.findLastScore(userId),
      this.repository.countTestsByExam(userId),
    ]);
    return { serverTime: this.clock.now().toISOString(), runningAttempts, lastScore, exams };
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

function getScoreShare({ score, maxScore }: Pick<LastScore, 'score' | 'maxScore'>): number {
  return score / maxScore;
}
