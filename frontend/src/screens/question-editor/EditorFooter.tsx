import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsUploadingImage } from '@/hooks/useImageAttachment';
import { spacing } from '@/theme';

import { listFieldLabels } from './saveErrors';
import type { QuestionForm } from './useQuestionForm';

type Props = {
  form: QuestionForm;
  /** The status of the saved question, not of the form. */
  isPublished: boolean;
  canAddAnother: boolean;
  isAddingAnother: boolean;
  onSave: (shouldAddAnother: boolean) => void;
};

function getFailureMessage({ fieldErrors, saveError }: QuestionForm): string | undefined {
  if (!saveError || hasErrorCode(saveError, 'validationFailed')) {
    const labels = listFieldLabels(fieldErrors);
    if (labels.length > 0) return `Check: ${labels.join(', ')}.`;
  }
  if (hasErrorCode(saveError, 'versionConflict'))
    return 'Another editor has changed this question.';
  return saveError && !hasErrorCode(saveError, 'questionIncomplete')
    ? getErrorMessage(saveError)
    : undefined;
}

export function EditorFooter({
  form,
  isPublished,
  canAddAnother,
  isAddingAnother,
  onSave,
}: Props): ReactElement {
  const isUploading = useIsUploadingImage();
  const failureMessage = getFailureMessage(form);
  const publishLabel = isPublished ? 'Save' : 'Publish';
  const size = canAddAnother ? 'small' : 'regular';

  return (
    <>
      {failureMessage && (
        <Text role="alert" aria-live="polite" variant="label" color="error">
          Not saved. {failureMessage}
        </Text>
      )}
      <View style={styles.buttons}>
        {canAddAnother && (
          <Button
            variant="secondary"
            size={size}
            label="Save and add another"
            isLoading={form.isSaving && isAddingAnother}
            isDisabled={isUploading || (form.isSaving && !isAddingAnother)}
            onPress={() => onSave(true)}
            style={styles.button}
          />
        )}
        <Button
          size={size}
          label={form.draft.values.status === 'draft' ? 'Save draft' : publishLabel}
          isLoading={form.isSaving && !isAddingAnother}
          isDisabled={isUploading || (form.isSaving && isAddingAnother)}
          onPress={() => onSave(false)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minHeight: 50 },
});
