import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { SubjectCover } from '@/components/illustrations/SubjectCover';
import { ScoreText } from '@/components/reports/ScoreText';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate, formatNumber } from '@/lib/format';

type Props = { attempt: Schemas['ReportAttempt']; isReadOnly: boolean };

export function AttemptRow({ attempt, isReadOnly }: Props): ReactElement {
  const { attemptId, testTitle, submittedAt, rank, score, maxScore } = attempt;
  const rankText = rank === null ? 'Not ranked' : `Rank ${formatNumber(rank)}`;
  return (
    <ListRow
      title={testTitle}
      subtitle={`${formatDate(submittedAt)} · ${rankText}`}
      leading={<SubjectCover subject={attempt.mainSubject} kind={attempt.kind} size={44} />}
      trailing={<ScoreText score={score} maxScore={maxScore} variant="header" />}
      onPress={isReadOnly ? undefined : () => router.push(`/attempts/${attemptId}/result`)}
    />
  );
}
