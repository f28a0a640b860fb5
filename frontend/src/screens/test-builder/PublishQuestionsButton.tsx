import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { invalidatePaths } from '@/api/queryClient';
import { applyBulkAction, invalidateQuestions } from '@/api/questions';
import { invalidateSelectionReviews } from '@/api/testBuilder';
import { ErrorBanner } from '@/components/builder/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { formatCount } from '@/lib/format';

type Props = { questionIds: string[]; onAllPublished: () => void };

/** Publishes the complete ones among a test's draft questions. */
export function PublishQuestionsButton({ questionIds, onAllPublished }: Props): ReactElement {
  const publication = useMutation({
    mutationFn: () => applyBulkAction({ action: 'publish', questionIds }, () => undefined),
    onSuccess: async ({ blockedCount }) => {
      if (blockedCount === 0) onAllPublished();
      invalidateQuestions();
      await Promise.all([invalidateSelectionReviews(), invalidatePaths('/editor/tests/{id}')]);
    },
  });
  const blockedCount = publication.data?.blockedCount ?? 0;
  return (
    <>
      <ErrorBanner error={publication.error} />
      {blockedCount > 0 && (
        <Banner
          tone="warning"
          title={`Open and complete ${formatCount(blockedCount, 'question')} first.`}
        />
      )}
      <Button
        label={`Publish ${formatCount(questionIds.length, 'question')}`}
        isLoading={publication.isPending}
        onPress={() => publication.mutate()}
      />
    </>
  );
}
