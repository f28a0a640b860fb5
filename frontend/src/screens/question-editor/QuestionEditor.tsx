import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { Card } from '@/components/ui/Card';
import { Drawer } from '@/components/ui/Drawer';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useIsWideScreen } from '@/hooks/useIsWideScreen';
import { playHaptic } from '@/lib/haptics';
import { navigateBack } from '@/lib/navigateBack';
import { showToast } from '@/lib/toast';
import { spacing } from '@/theme';

import { ConflictDrawer } from './ConflictDrawer';
import { ContentFields } from './ContentFields';
import { DetailFields } from './DetailFields';
import { EditorFooter } from './EditorFooter';
import { EditorNotices } from './EditorNotices';
import { MissingFieldsDrawer } from './MissingFieldsDrawer';
import { QuestionPreview } from './QuestionPreview';
import { QuestionUsage } from './QuestionUsage';
import type { QuestionValues } from './questionValues';
import { type QuestionFormOptions, type SaveOptions, useQuestionForm } from './useQuestionForm';

type Props = QuestionFormOptions & {
  title: string;
  notice?: ReactNode;
  onSaved: () => void;
  /** When given, the footer offers "Save and add another". */
  onAddAnother?: (savedValues: QuestionValues) => void;
};

export function QuestionEditor({
  title,
  notice,
  onSaved,
  onAddAnother,
  ...formOptions
}: Props): ReactElement {
  const { question } = formOptions;
  const form = useQuestionForm(formOptions);
  const { values } = form.draft;
  const isWide = useIsWideScreen();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const [isAddingAnother, setIsAddingAnother] = useState(false);

  function saveQuestion(shouldAddAnother: boolean, options?: Omit<SaveOptions, 'onSaved'>): void {
    setIsAddingAnother(shouldAddAnother);
    form.saveQuestion({
      ...options,
      onSaved: ({ status }) => {
        playHaptic('success');
        showToast(status === 'draft' ? 'Draft saved' : 'Question saved and published', 'success');
        if (shouldAddAnother) onAddAnother?.(values);
        else onSaved();
      },
    });
  }

  function leaveEditor(): void {
    if (form.hasChanges) showToast('Your unsaved changes are kept on this device');
    navigateBack();
  }

  const previewButton = !isWide && (
    <IconButton icon={Eye} label="Preview" onPress={() => setIsPreviewOpen(true)} />
  );
  return (
    <Screen
      isWide={isWide}
      header={<ScreenHeader title={title} onBack={leaveEditor} trailing={previewButton} />}
      footer={
        <EditorFooter
          form={form}
          isPublished={question?.status === 'published'}
          isAddingAnother={isAddingAnother}
          canAddAnother={onAddAnother !== undefined}
          onSave={saveQuestion}
        />
      }
    >
      {notice}
      <EditorNotices form={form} question={question} />
      {/* A successful save deletes the draft, so no edit may start while one is pending. */}
      <View style={[styles.columns, isWide && styles.sideBySide, form.isSaving && styles.inert]}>
        <View style={[styles.column, isWide && styles.mainColumn]}>
          <ContentFields form={form} question={question} hasInlinePreview={!isWide} />
        </View>
        <View style={[styles.column, isWide && styles.sideColumn]}>
          {isWide && (
            <Card>
              <SectionHeader title="Student’s view" />
              <QuestionPreview values={values} />
            </Card>
          )}
          <DetailFields form={form} question={question} />
          {question && (
            <QuestionUsage question={question} onDeleted={() => form.replaceDraft(null)} />
          )}
        </View>
      </View>
      <Drawer title="Student’s view" isOpen={isPreviewOpen} onClose={() => setIsPreviewOpen(false)}>
        <QuestionPreview values={values} />
      </Drawer>
      <MissingFieldsDrawer
        isOpen={hasErrorCode(form.saveError, 'questionIncomplete')}
        onClose={form.dismissSaveError}
        fieldErrors={form.fieldErrors}
        canSaveDraft={!question?.tests.some((test) => test.published)}
        onSaveDraft={() => saveQuestion(isAddingAnother, { status: 'draft' })}
      />
      {question && question.version !== form.draft.baseVersion && (
        <ConflictDrawer
          key={question.version}
          isOpen={hasErrorCode(form.saveError, 'versionConflict')}
          form={form}
          question={question}
          onSaveCopy={() => saveQuestion(false, { status: 'draft', isCopy: true })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.xxl },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { gap: spacing.lg },
  mainColumn: { flex: 6 },
  sideColumn: { flex: 5 },
  inert: { pointerEvents: 'none' },
});
