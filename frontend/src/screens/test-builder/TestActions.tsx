import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { deleteTest, duplicateTest } from '@/api/catalogEditor';
import type { Schemas } from '@/api/types';
import { DeleteRow } from '@/components/builder/DeleteRow';
import { ErrorBanner } from '@/components/builder/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { showToast } from '@/lib/toast';
import { useDraft } from '@/store/draftStore';
import { useTheme } from '@/theme';

import { testDraftStore, toTestDraft } from './testDraft';
import { listSteps, type TestStep } from './testSteps';

const EDIT_ROWS = [
  { step: 'structure', title: 'Time and sections', icon: Timer },
  { step: 'questions', title: 'Questions', icon: ListChecks },
  { step: 'details', title: 'Title and series', icon: Pencil },
] as const;

export function TestActions({ test }: { test: Schemas['EditorTest'] }): ReactElement {
  const { colors } = useTheme();
  const draft = useDraft(testDraftStore, test.id, toTestDraft(test));
  const steps = listSteps(test);
  const duplication = useMutation({
    mutationFn: () => duplicateTest(test.id),
    onSuccess: (copy) => {
      showToast('Copy saved as a draft', 'success');
      router.push(`/editor/tests/${copy.id}`);
    },
  });

  function openStep(step: TestStep): void {
    draft.setStepIndex(steps.indexOf(step));
    router.navigate(`/editor/tests/${test.id}/edit`);
  }

  async function deleteWithDraft(): Promise<void> {
    await deleteTest(test.id);
    draft.discardDraft();
  }

  return (
    <>
      {draft.isEdited && (
        <Banner title="You have unsaved changes" onPress={() => openStep('review')} />
      )}
      {test.isAttempted && (
        <Banner
          icon={Lock}
          title="This test has been attempted"
          message="Its questions, order, marks and time are locked, so that scores stay comparable, and it cannot be deleted. Duplicate it to change them."
        />
      )}
      <RowGroup>
        {EDIT_ROWS.filter(({ step }) => steps.includes(step)).map(({ step, ...rowProps }) => (
          <ListRow key={step} {...rowProps} onPress={() => openStep(step)} />
        ))}
        <ListRow
          icon={Eye}
          title="Preview as a student"
          onPress={() => router.navigate(`/editor/tests/${test.id}/preview?source=saved`)}
        />
        <ListRow
          icon={Layers}
          title="Open its series"
          onPress={() => router.navigate(`/editor/series/${test.seriesId}`)}
        />
        <ListRow
          icon={Copy}
          title="Duplicate"
          trailing={
            duplication.isPending ? <ActivityIndicator color={colors.accentText} /> : undefined
          }
          onPress={() => !duplication.isPending && duplication.mutate()}
        />
        {!test.isAttempted && (
          <DeleteRow
            noun="test"
            message="This cannot be undone. Its questions stay in the bank."
            onDelete={deleteWithDraft}
          />
        )}
      </RowGroup>
      <ErrorBanner error={duplication.error} />
    </>
  );
}
