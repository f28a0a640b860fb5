import { Injectable, type OnModuleInit } from '@nestjs/common';

import { groupBySubjectAndType, splitIntoSections } from '../catalog/section-planning.js';
import { buildSections } from '../catalog/section-rules.js';
import { TestsRepository } from '../catalog/tests.repository.js';
import { Clock } from '../common/clock.js';
import { isConstraintViolation } from '../common/database/constraint-violation.js';
import { Database } from '../common/database/database.js';
import { addMs, DAY_MS, HOUR_MS } from '../common/durations.js';
import type { Exam } from '../common/enums.js';
import { ApiError } from '../common/errors/api-error.js';
import { PeriodicTasks } from '../common/jobs/periodic-tasks.js';
import { type RateLimit, RateLimiter } from '../common/rate-limits/rate-limiter.js';
import { QuestionBankService } from '../questions/question-bank.service.js';
import { UsersService } from '../users/users.service.js';
import {
  chooseExam,
  describeTest,
  getDefaultDurationMin,
  SECONDS_PER_QUESTION,
} from './practice-plan.js';
import { PracticePoolRepository } from './practice-pool.repository.js';
import { PracticeRepository } from './practice.repository.js';
import type { PracticeInput, PracticeOverview, PracticeTest } from './practice.schemas.js';

const CREATION_LIMIT: RateLimit = { name: 'practiceCreation', maxCount: 30, windowMs: HOUR_MS };
const RECENT_RESULT_COUNT = 5;
const MIN_UNUSED_AGE_MS = HOUR_MS;
/** Bounds the rows that each sweep reads. */
const MAX_UNUSED_AGE_MS = 7 * DAY_MS;

@Injectable()
export class PracticeService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: PracticeRepository,
    private readonly poolRepository: PracticePoolRepository,
    private readonly bankService: QuestionBankService,
    private readonly testsRepository: TestsRepository,
    private readonly usersService: UsersService,
    private readonly rateLimiter: RateLimiter,
    private readonly periodicTasks: PeriodicTasks,
    private readonly clock: Clock,
  ) {}

  /** An unused test would keep editors from deleting its questions or changing their keys. */
  onModuleInit(): void {
    this.periodicTasks.register({
      name: 'deleteUnusedPracticeTests',
      intervalMs: HOUR_MS,
      run: () => {
        const now = this.clock.now();
        return this.repository.deleteUnusedTests(
          addMs(now, -MAX_UNUSED_AGE_MS),
          addMs(now, -MIN_UNUSED_AGE_MS),
        );
      },
    });
  }

  async getOverview(userId: string, exam: Exam): Promise<PracticeOverview> {
    const [groups, recentResults] = await Promise.all([
      this.poolRepository.listGroups(userId, exam, this.clock.now()),
      this.repository.listRecentResults(userId, RECENT_RESULT_COUNT),
    ]);
    return { secondsPerQuestion: SECONDS_PER_QUESTION[exam], groups, recentResults };
  }

  /** A repeated `input.id` returns the existing test and does not count towards the rate limit. */
  async createTest(userId: string, input: PracticeInput): Promise<PracticeTest> {
    const existingTest = await this.repository.findOwnedTest(userId, input.id);
    if (existingTest) {
      return existingTest;
    }
    await this.rateLimiter.consume(CREATION_LIMIT, userId);
    try {
      await this.insertTest(userId, input);
    } catch (error) {
      // A concurrent request with the same id may have inserted the test, which is read below.
      if (!isConstraintViolation(error, 'tests_pkey')) {
        throw error;
      }
    }
    const test = await this.repository.findOwnedTest(userId, input.id);
    if (!test) {
      throw new ApiError(409, 'idTaken', `id must be unused, received ${input.id}`);
    }
    return test;
  }

  private async insertTest(userId: string, input: PracticeInput): Promise<void> {
    const now = this.clock.now();
    const { targetExam } = await this.usersService.getUser(userId);
    const ids = await this.poolRepository.pickQuestionIds(userId, input, input.questionCount, now);
    await this.database.transaction(async (transaction) => {
      const lockedIds = await this.poolRepository.lockQuestions(transaction, ids);
      if (lockedIds.length === 0) {
        throw new ApiError(409, 'noPracticeQuestions', 'no question qualifies for the filter');
      }
      const questions = await this.bankService.findQuestions(transaction, lockedIds);
      const topics = questions.flatMap(({ topic }) => topic ?? []);
      const exam = input.exam ?? chooseExam(targetExam, topics);
      await this.testsRepository.insertTest(transaction, {
        id: input.id,
        ownerId: userId,
        ...describeTest(topics),
        exam,
        durationMin: input.durationMin ?? getDefaultDurationMin(exam, questions.length),
        phaseDurationsMin: [],
        published: true,
        createdAt: now,
      });
      const sectionInputs = splitIntoSections(groupBySubjectAndType(questions));
      const sections = buildSections(exam, sectionInputs, questions);
      await this.testsRepository.replaceSections(transaction, input.id, sections);
      await this.testsRepository.refreshTest(transaction, input.id);
    });
  }
}
