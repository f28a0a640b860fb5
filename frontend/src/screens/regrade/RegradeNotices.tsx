import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { invalidatePaths } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { formatDate } from '@/lib/format';
import type { Tone } from '@/theme';

import { describeScoreChange, formatQuestionNumbers } from './regradeWording';

type Props = { attemptId: string; result: Schemas['AttemptResult'] };

function getTone({ oldScore, newScore }: Schemas['ScoreChange']): Tone {
  return newScore < oldScore ? 'warning' : 'success';
}

/** One banner for each regrade that changed the result, newest first. */
export function RegradeNotices({ attemptId, result }: Props): ReactElement | null {
  const changes = [...result.scoreChanges].reverse();
  // A late submit after a regrade replaces the score that the changes describe.
  if (changes[0]?.newScore !== result.score) return null;

  function openSolutions({ questions }: Schemas['ScoreChange']): void {
    // Cached solutions may hold the key from before the regrade.
    void invalidatePaths('/attempts/{id}/solutions');
    const questionIds = questions.map(({ id }) => id).join(',');
    router.navigate(`/attempts/${attemptId}/solutions?questionIds=${questionIds}`);
  }

  return (
    <>
      {changes.map((change, index) => (
        <Banner
          key={index}
          icon={RefreshCw}
          tone={index === 0 ? getTone(change) : 'neutral'}
          title={`${index === 0 ? 'Your' : 'Earlier, your'} score ${describeScoreChange(change)}`}
          message={`We corrected the marking of ${formatQuestionNumbers(change.questions)} on ${formatDate(change.createdAt)}.`}
          onPress={() => openSolutions(change)}
        />
      ))}
    </>
  );
}
