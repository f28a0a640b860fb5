import { Injectable } from '@nestjs/common';

import { groupBy } from '../../common/collections.js';
import { difficultySchema } from '../../common/enums.js';
import type { ReportScope } from '../report-scope.js';
import { buildAccuracyTree, getCoverage, sumAccuracy } from './accuracy-tree.js';
import { buildKnowledgeGraph } from './knowledge-graph.js';
import { MasteryRepository, type UserTopicMastery } from './mastery.repository.js';
import { TopicReportsRepository } from './topic-reports.repository.js';
import type { KnowledgeReport, TopicMistakes, TopicReport } from './topic-reports.schemas.js';

const MAX_MISTAKE_ATTEMPT_COUNT = 10;

@Injectable()
export class TopicReportsService {
  constructor(
    private readonly repository: TopicReportsRepository,
    private readonly masteryRepository: MasteryRepository,
  ) {}

  async getTopicReport(scope: ReportScope): Promise<TopicReport> {
    const [answerCounts, allTopics, weakTopics] = await Promise.all([
      this.repository.countAnswers(scope),
      this.repository.listTopics(scope),
      this.masteryRepository.listWeakTopics(scope.userId),
    ]);
    const countsByTopicId = groupBy(answerCounts, ({ topicId }) => topicId);
    const syllabus = allTopics.filter(
      ({ id, isInSyllabus }) => isInSyllabus || countsByTopicId.has(id),
    );
    const syllabusIds = new Set(syllabus.map(({ id }) => id));
    const weakIds = new Set(weakTopics.map(({ id }) => id));
    const topics = syllabus.map(({ id, subject, chapter, name }) => ({
      id,
      subject,
      chapter,
      name,
      isWeak: weakIds.has(id),
      ...sumAccuracy(countsByTopicId.get(id) ?? []),
    }));
    return {
      subjects: buildAccuracyTree(topics),
      weakTopics: weakTopics.filter(({ id }) => syllabusIds.has(id)),
      difficulties: difficultySchema.options.map((difficulty) => ({
        difficulty,
        ...sumAccuracy(answerCounts.filter((count) => count.difficulty === difficulty)),
      })),
      coverage: getCoverage(topics),
    };
  }

  /** The scope selects the topics. Their mastery and time cover every attempt of the user. */
  async getKnowledgeReport(scope: ReportScope): Promise<KnowledgeReport> {
    const [attemptCount, answeredTopicIds, topics] = await Promise.all([
      this.repository.countAttempts(scope),
      this.repository.listAnsweredTopicIds(scope),
      this.masteryRepository.listAnsweredTopics(scope.userId),
    ]);
    const answeredIds = new Set(answeredTopicIds);
    return { attemptCount, ...buildKnowledgeGraph(topics.filter(({ id }) => answeredIds.has(id))) };
  }

  listWeakestTopics(userIds: string[], limit: number): Promise<UserTopicMastery[]> {
    return this.masteryRepository.listWeakestTopics(userIds, limit);
  }

  async getMistakes(userId: string, topicId: string): Promise<TopicMistakes> {
    const rows = await this.repository.listMistakes(userId, topicId, MAX_MISTAKE_ATTEMPT_COUNT);
    return {
      attempts: rows.map((row) => ({ ...row, submittedAt: row.submittedAt.toISOString() })),
    };
  }
}
