import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { setTestPublished } from '@/api/catalogEditor';
import { hasErrorCode } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { PublicationSwitch } from '@/components/builder/PublicationSwitch';
import { Banner } from '@/components/ui/Banner';

type Props = { test: Schemas['EditorTest']; onDraftQuestions: () => Promise<void> };

export function TestPublication({ test, onDraftQuestions }: Props): ReactElement {
  const publication = useMutation({
    mutationFn: (published: boolean) => setTestPublished(test.id, published),
    onError: async (error) => {
      if (hasErrorCode(error, 'testHasDraftQuestions')) await onDraftQuestions();
    },
  });
  return (
    <>
      <PublicationSwitch noun="test" isPublished={test.published} mutation={publication} />
      {test.published && !test.isSeriesPublished && (
        <Banner
          tone="warning"
          icon={EyeOff}
          title="Students can’t see this test yet"
          message="Its series is still a draft. Open the series to publish it."
          onPress={() => router.navigate(`/editor/series/${test.seriesId}`)}
        />
      )}
    </>
  );
}
