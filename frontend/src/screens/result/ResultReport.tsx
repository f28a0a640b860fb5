import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';

import { DifficultQuestions } from './DifficultQuestions';
import { submissionNotices, unrankedExplanations } from './resultWording';
import { ScoreBreakdown } from './ScoreBreakdown';
import { ScoreHero } from './ScoreHero';

type Props = { attempt: Schemas['Attempt']; result: Schemas['AttemptResult'] };

export function ResultReport({ attempt, result }: Props): ReactElement {
  const submissionNotice = submissionNotices[result.submissionKind];
  return (
    <>
      <ScoreHero testTitle={attempt.testTitle} result={result} />
      {result.unrankedReason && (
        <Banner
          title="This attempt is unranked"
          message={unrankedExplanations[result.unrankedReason]}
        />
      )}
      {submissionNotice && <Banner tone="neutral" icon={Timer} {...submissionNotice} />}
      <ScoreBreakdown result={result} />
      <DifficultQuestions attemptId={attempt.id} questions={result.difficultQuestions} />
    </>
  );
}
