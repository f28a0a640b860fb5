import { type ReactElement, useState } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { deleteNcertSolution, invalidateNcert } from '@/api/ncert';
import { DeleteRow } from '@/components/builder/DeleteRow';
import { RichTextPreview } from '@/components/rich-text-input/RichTextPreview';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Tabs } from '@/components/ui/Tabs';
import { TextLink } from '@/components/ui/TextLink';
import { useIsUploadingImage } from '@/hooks/useImageAttachment';
import { toSelectOptions } from '@/lib/labels';
import { SolutionHeading } from '@/screens/ncert/SolutionHeading';
import { NEW_DRAFT_ID } from '@/store/draftStore';

import { SolutionConflictDrawer } from './SolutionConflictDrawer';
import { SolutionFields } from './SolutionFields';
import type { SolutionValues } from './solutionValues';
import { type SolutionForm, useSolutionForm } from './useSolutionForm';

const TAB_LABELS = { write: 'Write', preview: 'Preview' };

type Props = { id: string; initialValues: SolutionValues };

export function SolutionEditor({ id, initialValues }: Props): ReactElement {
  const form = useSolutionForm(id, initialValues);
  const { draft } = form;
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('write');
  const isUploading = useIsUploadingImage();
  const isNew = id === NEW_DRAFT_ID;

  function saveSolution(): void {
    setTab('write');
    form.saveValues();
  }

  async function deleteSolution(): Promise<void> {
    await deleteNcertSolution(id);
    draft.discardDraft();
    void invalidateNcert();
  }

  const header = (
    <>
      <ScreenHeader title={isNew ? 'New solution' : 'Edit solution'} />
      <Tabs options={toSelectOptions(TAB_LABELS)} value={tab} onChange={setTab} />
    </>
  );
  const footer = (
    <>
      <SaveFailure form={form} />
      <Button
        label="Save solution"
        isLoading={form.isSaving}
        isDisabled={isUploading}
        onPress={saveSolution}
      />
    </>
  );
  if (!draft.isRestored) {
    return (
      <Screen header={header}>
        <SkeletonList rowCount={4} rowHeight={72} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={footer}>
      {tab === 'write' ? (
        <>
          <SolutionFields values={draft.values} errors={form.errors} onChange={form.changeValues} />
          {draft.isEdited && <DraftRow onDiscard={draft.discardDraft} />}
          {!isNew && (
            <DeleteRow
              noun="solution"
              message="Students will no longer see it. This cannot be undone."
              onDelete={deleteSolution}
            />
          )}
        </>
      ) : (
        <>
          <SolutionHeading location={draft.values} />
          <RichTextPreview
            source={draft.values.body}
            placeholder="Write the solution to see it as students will."
          />
        </>
      )}
      <SolutionConflictDrawer form={form} serverValues={initialValues} />
    </Screen>
  );
}

function SaveFailure({ form }: { form: SolutionForm }): ReactElement | null {
  const { saveError } = form;
  if (!saveError || hasErrorCode(saveError, 'versionConflict')) return null;
  if (hasErrorCode(saveError, 'notFound')) {
    const action = { label: 'Save as new', onPress: () => form.saveValues({ version: undefined }) };
    return <Banner tone="warning" title="Another editor deleted this solution" action={action} />;
  }
  return <Banner tone="error" title="Not saved" message={getErrorMessage(saveError)} />;
}

function DraftRow({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title="Unsaved changes"
        subtitle="Kept on this phone until you save"
        trailing={<TextLink label="Discard" onPress={() => setIsConfirming(true)} />}
      />
      <ConfirmDrawer
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Discard your changes?"
        message="What you typed since the last save will be lost."
        confirmLabel="Yes, discard"
        isDestructive
        onConfirm={onDiscard}
      />
    </>
  );
}
