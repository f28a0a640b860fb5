import type { TestRow } from '../catalog/catalog.tables.js';
import { getFirstRow } from '../common/database/first-row.js';
import type { Exam } from '../common/enums.js';
import type { Topic } from '../questions/topics.schemas.js';

/** The duration of each exam divided by its question count, rounded. */
export const SECONDS_PER_QUESTION: Record<Exam, number> = {
  jeeMain: 144,
  jeeAdvanced: 210,
  neet: 60,
  mhtCet: 72,
  boards: 120,
};

export function getDefaultDurationMin(exam: Exam, questionCount: number): number {
  return Math.ceil((questionCount * SECONDS_PER_QUESTION[exam]) / 60);
}

/** Returns `targetExam` when it covers one of `topics`, and otherwise an exam that does. */
export function chooseExam(targetExam: Exam | null, topics: Topic[]): Exam {
  const exams = topics.flatMap((topic) => topic.exams);
  return exams.find((exam) => exam === targetExam) ?? getFirstRow(exams);
}

/** Names the test after the narrowest of topic, chapter and subject that all `topics` share. */
export function describeTest(topics: Topic[]): Pick<TestRow, 'title' | 'kind'> {
  const subject = findSharedValue(topics.map((topic) => topic.subject));
  if (!subject) {
    return { title: 'Mixed practice', kind: 'combination' };
  }
  const chapter = findSharedValue(topics.map((topic) => topic.chapter));
  if (!chapter) {
    return { title: `Practice: ${subject}`, kind: 'subject' };
  }
  const name = findSharedValue(topics.map((topic) => topic.name));
  return { title: `Practice: ${name ?? chapter}`, kind: 'chapter' };
}

function findSharedValue(values: string[]): string | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}
