import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { setTestPublished } from '@/api/catalogEditor';
import { hasErrorCode } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { PublicationSwitch } from '@/components/builder/PublicationSwitch';
import { Banner } from '@/components/ui/Banner';
import { useDraft } from '@/store/draftStore';

import { testDraftStore, toTestDraft } from './testDraft';

type Props = { test: Schemas['EditorTest']; onDraftQuestions: () => Promise<void> };

export function TestPublication({ test, onDraftQuestions }: Props): ReactElement {
  const draft = useDraft(testDraftStore, test.id, toTestDraft(test));
  const publication = useMutation({
    mutationFn: (published: boolean) => setTestPublished(test.id, published),
    onSuccess: ({ version }) => {
      // The editor's own publication is not a conflict with their unsaved changes.
      if (draft.isEdited && draft.values.version === version - 1) draft.updateValues({ version });
    },
    onError: async (error) => {
      if (hasErrorCode(error, 'testHasDraftQuestions')) await onDraftQuestions();
    },
  });
  // Draft questions are reported by their own list and warning, which follow later corrections.
  const error = hasErrorCode(publication.error, 'testHasDraftQuestions') ? null : publication.error;
  return (
    <>
      <PublicationSwitch
        noun="test"
        isPublished={test.published}
        mutation={{ ...publication, error }}
      />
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
