import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { formatDate } from '@/lib/format';

import { describeScoreChange, formatQuestionNumbers } from './regradeWording';

type Props = { attemptId: string; result: Schemas['AttemptResult'] };

/** One banner for each regrade that changed the result, newest first. */
export function RegradeNotices({ attemptId, result }: Props): ReactElement | null {
  const changes = [...result.scoreChanges].reverse();
  // A late submit after a regrade replaces the score that the changes describe.
  if (changes[0]?.newScore !== result.score) return null;
  return (
    <>
      {changes.map((change, index) => {
        const questionIds = change.questions.map(({ id }) => id).join(',');
        return (
          <Banner
            key={index}
            icon={RefreshCw}
            tone={change.newScore < change.oldScore ? 'warning' : 'success'}
            title={describeScoreChange(change)}
            message={`We corrected the marking of ${formatQuestionNumbers(change.questions)} on ${formatDate(change.createdAt)}.`}
            onPress={() =>
              router.navigate(`/attempts/${attemptId}/solutions?questionIds=${questionIds}`)
            }
          />
        );
      })}
    </>
  );
}
