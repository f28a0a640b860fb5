import type { Schemas } from '@/api/types';
import { formatCount, formatNumber, formatPercent } from '@/lib/format';

type AttemptResult = Schemas['AttemptResult'];

export const unrankedExplanations: Record<NonNullable<AttemptResult['unrankedReason']>, string> = {
  retake: 'Only your first attempt at a test is ranked.',
  editor: 'Editors’ attempts are left out of ranks and statistics.',
  practice: 'Private and unranked. Your answers count towards topic mastery.',
  lateSubmission:
    'Your answers reached us too long after the test ended, or after its solutions were opened. Your score still counts in your reports.',
};

/** Explains a submission that the student did not make by pressing Submit in time. */
export const submissionNotices: Partial<
  Record<AttemptResult['submissionKind'], { title: string; message: string }>
> = {
  timer: {
    title: 'Time ran out',
    message: 'We submitted the test with the answers you had given.',
  },
  server: {
    title: 'Submitted when time ran out',
    message:
      'If you answered offline on another phone, connect it within 7 days to add those answers.',
  },
};

/** An unranked attempt is not part of the cohort, so its rank can exceed `rankedCount`. */
export function describeRank({ rank, rankedCount, isRanked }: AttemptResult): {
  label: string;
  value: string;
  cohort: string;
} {
  return {
    label: isRanked ? 'Rank' : 'Would rank',
    value: formatNumber(rank),
    cohort: `of ${formatNumber(isRanked ? rankedCount : rankedCount + 1)}`,
  };
}

export function describeCounts(summary: AttemptResult | AttemptResult['sections'][number]): string {
  const partialNote = summary.partialCount > 0 ? ` (${summary.partialCount} partly)` : '';
  const counts = [
    `${summary.correctCount} correct${partialNote}`,
    `${summary.wrongCount} wrong`,
    `${summary.skippedCount} skipped`,
  ];
  if (summary.bonusCount > 0) counts.push(`${summary.bonusCount} bonus`);
  return counts.join(' · ');
}

export function buildShareMessage(testTitle: string, result: AttemptResult): string {
  const sentences = [
    `I scored ${formatNumber(result.score)} of ${formatNumber(result.maxScore)} in ${testTitle} on Kasoti.`,
  ];
  if (result.isRanked) {
    sentences.push(
      `Rank ${formatNumber(result.rank)} among ${formatCount(result.rankedCount, 'student')}.`,
    );
  }
  if (result.accuracy !== null) sentences.push(`Accuracy ${formatPercent(result.accuracy)}.`);
  return sentences.join(' ');
}
