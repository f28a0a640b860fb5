import { and, eq, not, type SQL, sql } from 'drizzle-orm';

import { testQuestions, tests } from '../catalog/catalog.tables.js';
import { matchesSearch } from '../common/database/like-pattern.js';
import type { QuestionFilter } from './question-bank.schemas.js';
import { questions, topics } from './questions.tables.js';
import { matchesTopicFilter, type TopicFilter } from './topics.repository.js';

/** The FROM and WHERE clauses for the series tests that contain the outer query's question. */
export const fromContainingTests = sql`from ${testQuestions}
  join ${tests} on ${tests.id} = ${testQuestions.testId} and ${tests.seriesId} is not null
  where ${testQuestions.questionId} = ${questions.id}`;

export const isUsedInTest = sql`exists (select ${fromContainingTests})`;

export const isIncomplete = sql`cardinality(${questions.missingFields}) > 0`;

function hasMatchingTopic(filter: TopicFilter): SQL | undefined {
  const condition = matchesTopicFilter(filter);
  return (
    condition &&
    sql`${questions.topicId} in (select ${topics.id} from ${topics} where ${condition})`
  );
}

export function matchesQuestionFilter(filter: QuestionFilter): SQL | undefined {
  const { exam, subject, chapter, topicId, difficulty, type, status, sourceYear, importId } =
    filter;
  return and(
    matchesSearch(questions.searchText, filter.search),
    hasMatchingTopic({ exam, subject, chapters: chapter ? [chapter] : [] }),
    topicId ? eq(questions.topicId, topicId) : undefined,
    difficulty && eq(questions.difficulty, difficulty),
    type && eq(questions.type, type),
    status && eq(questions.status, status),
    sourceYear ? eq(questions.sourceYear, sourceYear) : undefined,
    importId ? eq(questions.importId, importId) : undefined,
    matchesFlag(not(isUsedInTest), filter.isUnused),
    matchesFlag(sql`${questions.isOpenForPractice}`, filter.isOpenForPractice),
    matchesFlag(isIncomplete, filter.isIncomplete),
  );
}

function matchesFlag(condition: SQL, expected: boolean | undefined): SQL | undefined {
  if (expected === undefined) {
    return undefined;
  }
  return expected ? condition : not(condition);
}
