import { groupBy, sumBy } from '../../common/collections.js';
import type { Difficulty, Subject } from '../../common/enums.js';
import type {
  Accuracy,
  ChapterAccuracy,
  Coverage,
  SubjectAccuracy,
} from './topic-reports.schemas.js';

type Counts = Pick<Accuracy, 'answeredCount' | 'correctCount'>;
export type AnswerCount = Counts & { topicId: string; difficulty: Difficulty };

export interface SyllabusTopic {
  id: string;
  subject: Subject;
  chapter: string;
  name: string;
}

export type AssessedTopic = SyllabusTopic & Accuracy & { isWeak: boolean };

export function sumAccuracy(counts: Counts[]): Accuracy {
  const answeredCount = sumBy(counts, (count) => count.answeredCount);
  const correctCount = sumBy(counts, (count) => count.correctCount);
  const accuracy = answeredCount === 0 ? null : correctCount / answeredCount;
  return { answeredCount, correctCount, accuracy };
}

export function getCoverage(topics: AssessedTopic[]): Coverage {
  const topicCount = topics.length;
  const coveredCount = topics.filter(({ answeredCount }) => answeredCount > 0).length;
  return {
    topicCount,
    coveredCount,
    coveredShare: topicCount === 0 ? 0 : coveredCount / topicCount,
  };
}

/** Groups topics by subject and chapter. Subjects, and ties in accuracy, keep the input order. */
export function buildAccuracyTree(topics: AssessedTopic[]): SubjectAccuracy[] {
  return [...groupBy(topics, ({ subject }) => subject)].map(([subject, subjectTopics]) => ({
    subject,
    ...summarizeTopics(subjectTopics),
    coverage: getCoverage(subjectTopics),
    chapters: buildChapters(subjectTopics),
  }));
}

function buildChapters(topics: AssessedTopic[]): ChapterAccuracy[] {
  return [...groupBy(topics, ({ chapter }) => chapter)]
    .map(([name, chapterTopics]) => ({
      name,
      ...summarizeTopics(chapterTopics),
      topics: chapterTopics.toSorted(compareAccuracy),
    }))
    .toSorted(compareAccuracy);
}

function summarizeTopics(topics: AssessedTopic[]): Accuracy & { weakTopicCount: number } {
  return { ...sumAccuracy(topics), weakTopicCount: topics.filter(({ isWeak }) => isWeak).length };
}

/** Sorts the lowest accuracy first and a null accuracy last. */
function compareAccuracy(left: Accuracy, right: Accuracy): number {
  return (left.accuracy ?? Number.MAX_VALUE) - (right.accuracy ?? Number.MAX_VALUE);
}
