import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { SubjectCover } from '@/components/illustrations/SubjectCover';
import { ScoreText } from '@/components/reports/ScoreText';
import { ListRow } from '@/components/ui/ListRow';
import { openAttemptReport } from '@/lib/attemptNavigation';
import { formatDate, formatNumber } from '@/lib/format';

type Props = {
  attempt: Schemas['ReportAttempt'];
  /** Set for a mentor, whose row opens the attempt's figures and not its result. */
  studentId?: string;
};

export function AttemptRow({ attempt, studentId }: Props): ReactElement {
  const { attemptId, testTitle, submittedAt, rank, score, maxScore } = attempt;
  const rankText = rank === null ? 'Not ranked' : `Rank ${formatNumber(rank)}`;
  return (
    <ListRow
      title={testTitle}
      subtitle={`${formatDate(submittedAt)} · ${rankText}`}
      leading={<SubjectCover subject={attempt.mainSubject} kind={attempt.kind} size={44} />}
      trailing={<ScoreText score={score} maxScore={maxScore} variant="header" />}
      onPress={() =>
        studentId
          ? openAttemptReport(attemptId, studentId)
          : router.push(`/attempts/${attemptId}/result`)
      }
    />
  );
}
