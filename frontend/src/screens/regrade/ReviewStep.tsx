import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { invalidateQuality } from '@/api/questionQuality';
import { invalidateQuestions } from '@/api/questions';
import { getRegradePreviewQueryOptions, startRegrade } from '@/api/regrades';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { Wizard } from '@/components/ui/Wizard';
import { radii } from '@/theme';

import { RegradeImpact } from './RegradeImpact';
import { describeCurrentKey, describeKeyChange } from './regradeWording';

type Props = {
  question: Schemas['QuestionDetail'];
  change: Schemas['KeyChange'];
  stepCount: number;
  onBack: () => void;
};

export function ReviewStep({ question, change, stepCount, onBack }: Props): ReactElement {
  const input = { change, version: question.version };
  const previewQuery = useQuery(getRegradePreviewQueryOptions(question.id, input));
  const start = useMutation({
    mutationFn: () => startRegrade(question.id, input),
    onSuccess: () => {
      invalidateQuestions();
      void invalidateQuality();
    },
  });
  const failure = hasErrorCode(start.error, 'versionConflict')
    ? 'Another editor just changed this question. Check these figures again before you start.'
    : getErrorMessage(start.error);

  function startAndShowProgress(): void {
    start.mutate(undefined, { onSuccess: ({ id }) => router.replace(`/editor/regrades/${id}`) });
  }

  return (
    <Wizard
      stepIndex={stepCount - 1}
      stepCount={stepCount}
      title="Review the regrade"
      description="Ranks and topic statistics follow, and each student whose score changes is told."
      onBack={onBack}
      onNext={startAndShowProgress}
      nextLabel="Start regrade"
      isNextDisabled={!previewQuery.isSuccess}
      isNextLoading={start.isPending || start.isSuccess}
    >
      {start.isError && <Banner tone="error" title={failure} />}
      {hasErrorCode(previewQuery.error, 'keyUnchanged') ? (
        <Banner tone="warning" title={getErrorMessage(previewQuery.error)} />
      ) : (
        <QueryView query={previewQuery} skeleton={<Skeleton height={196} radius={radii.card} />}>
          {(preview) => <RegradeImpact preview={preview} />}
        </QueryView>
      )}
      <RowGroup>
        <ListRow
          icon={History}
          tone="neutral"
          title={describeCurrentKey(question)}
          subtitle="Now"
        />
        <ListRow
          icon={Check}
          tone="success"
          title={describeKeyChange(change)}
          subtitle="After the regrade"
        />
      </RowGroup>
    </Wizard>
  );
}
