import type { Schemas } from '@/api/types';
import { formatNumber } from '@/lib/format';
import { formatOptions } from '@/screens/regrade/regradeWording';
import { formatDecimal } from '@/screens/solutions/answerReview';

export const reportReasonLabels: Record<Schemas['QuestionReportReason'], string> = {
  wrongKey: 'The answer is wrong',
  unclearQuestion: 'The question is unclear',
  wrongExplanation: 'The explanation is wrong',
  displayProblem: 'A formula or figure is broken',
  other: 'Something else',
};

export function describeKeyFlag(flag: Schemas['KeyFlag']): string {
  const { value, chosenCount, answeredCount, testTitle } = flag;
  const answer = Array.isArray(value) ? formatOptions(value, 'and') : formatDecimal(value ?? '');
  const share = `${formatNumber(chosenCount)} of ${formatNumber(answeredCount)}`;
  return `${share} high scorers in ${testTitle} answered ${answer}, which is marked wrong.`;
}
