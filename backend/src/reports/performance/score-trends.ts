import { sumBy } from '../../common/collections.js';
import { type Subject, subjectSchema } from '../../common/enums.js';
import type { ScoreTrend } from './performance.schemas.js';

interface Score {
  score: number;
  maxScore: number;
}

type TimedScore = Score & { timeSec: number };
type TestScore = TimedScore & { testTitle: string; submittedAt: string };
export type ScoredAttempt = TestScore & { subjects: (TimedScore & { subject: Subject })[] };

/** Tests differ in their maximum, so scores are compared as shares of it. */
export function getScoreShare({ score, maxScore }: Score): number {
  return score / maxScore;
}

/** Builds the trend of whole tests and that of each subject. `attempts` is oldest first. */
export function buildScoreTrends(attempts: ScoredAttempt[]): ScoreTrend[] {
  return [
    buildTrend(null, attempts),
    ...subjectSchema.options.map((subject) =>
      buildTrend(subject, listSubjectScores(attempts, subject)),
    ),
  ].filter((trend) => trend !== undefined);
}

function listSubjectScores(attempts: ScoredAttempt[], subject: Subject): TestScore[] {
  return attempts.flatMap(({ testTitle, submittedAt, subjects }) =>
    subjects
      // A subject has no maximum when other subjects fill a section's `maxAnsweredCount`.
      .filter((result) => result.subject === subject && result.maxScore > 0)
      .map(({ score, maxScore, timeSec }) => ({
        testTitle,
        submittedAt,
        score,
        maxScore,
        timeSec,
      })),
  );
}

function buildTrend(subject: Subject | null, scores: TestScore[]): ScoreTrend | undefined {
  const first = scores[0];
  const last = scores.at(-1);
  if (!first || !last) {
    return undefined;
  }
  return {
    subject,
    points: scores.map(({ testTitle, submittedAt, score, maxScore }) => ({
      testTitle,
      submittedAt,
      score,
      maxScore,
      scoreShare: getScoreShare({ score, maxScore }),
    })),
    bestShare: Math.max(...scores.map(getScoreShare)),
    averageShare: sumBy(scores, getScoreShare) / scores.length,
    shareChange: scores.length === 1 ? null : getScoreShare(last) - getScoreShare(first),
    timeSec: sumBy(scores, ({ timeSec }) => timeSec),
  };
}
