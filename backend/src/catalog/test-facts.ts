import { type Difficulty, type Subject, subjectSchema } from '../common/enums.js';
import type { AttemptFacts } from './catalog.repository.js';
import type { DifficultyMix, SeriesTest, TestFacts } from './catalog.schemas.js';
import type { TestRow } from './catalog.tables.js';

/** A test is simple or difficult when that kind outnumbers the opposite kind by over a third of it. */
function getDifficultyLevel({ simple, intermediate, difficult }: DifficultyMix): Difficulty {
  const isSkewed = 3 * Math.abs(difficult - simple) > simple + intermediate + difficult;
  if (!isSkewed) {
    return 'intermediate';
  }
  return difficult > simple ? 'difficult' : 'simple';
}

/** Returns the subject of more than half of the items. */
export function findMainSubject(subjects: (Subject | null)[]): Subject | null {
  const isMajority = (subject: Subject): boolean =>
    2 * subjects.filter((item) => item === subject).length > subjects.length;
  return subjectSchema.options.find(isMajority) ?? null;
}

export function toTestFacts(test: TestRow): TestFacts {
  const difficultyMix = {
    simple: test.simpleCount,
    intermediate: test.intermediateCount,
    difficult: test.difficultCount,
  };
  return {
    id: test.id,
    title: test.title,
    kind: test.kind,
    exam: test.exam,
    durationMin: test.durationMin,
    published: test.published,
    questionCount: test.questionCount,
    maxScore: test.maxScore,
    difficulty: getDifficultyLevel(difficultyMix),
    difficultyMix,
    subjects: test.subjects,
  };
}

/** `attempts` are the user's attempts at this test, oldest first. */
export function toSeriesTest(
  test: TestRow,
  attempts: AttemptFacts[],
  isLocked: boolean,
): SeriesTest {
  const inProgress = attempts.find((attempt) => attempt.status === 'inProgress');
  const lastSubmitted = attempts.findLast((attempt) => attempt.status === 'submitted');
  let status: SeriesTest['status'] = isLocked ? 'locked' : 'available';
  if (inProgress) {
    status = 'inProgress';
  } else if (lastSubmitted) {
    status = 'completed';
  }
  return {
    ...toTestFacts(test),
    status,
    isLocked,
    attemptCount: attempts.length,
    inProgressAttemptId: inProgress?.id ?? null,
    inProgressEndsAt: inProgress?.endsAt.toISOString() ?? null,
    lastAttemptId: lastSubmitted?.id ?? null,
    lastScore: lastSubmitted?.score ?? null,
  };
}
