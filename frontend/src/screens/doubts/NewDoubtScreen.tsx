import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { createThread } from '@/api/doubts';
import { ApiError, getErrorMessage } from '@/api/errors';
import { subjectLabels } from '@/components/questions/questionWording';
import { RichTextInput } from '@/components/rich-text-input/RichTextInput';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useIsUploadingImage } from '@/hooks/useImageAttachment';
import { parseLabelKey, toSelectOptions } from '@/lib/labels';
import { type Draft, NEW_DRAFT_ID, useDraft } from '@/store/draftStore';

import { doubtDraftStore, type DoubtValues } from './doubtDrafts';
import { PhotoField } from './PhotoField';
import { getBodyError, getTitleError, MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from './postRules';
import { QuestionContext } from './QuestionContext';
import { usePostSubmission } from './usePostSubmission';

type FieldErrors = Partial<Record<'subject' | 'title' | 'body' | 'image', string>>;

function getFieldErrors({ subject, title, body }: DoubtValues): FieldErrors {
  return {
    subject: subject ? undefined : 'Choose a subject.',
    title: getTitleError(title),
    body: getBodyError(body),
  };
}

function getImageError(error: unknown): string | undefined {
  const isRefused =
    error instanceof ApiError && error.fieldErrors.some(({ field }) => field === 'imageId');
  return isRefused ? 'This photo has expired. Remove it and add it again.' : undefined;
}

/** Each linked question has its own draft, and one more draft has no question. */
export function NewDoubtScreen(): ReactElement {
  const { questionId, ...params } = useLocalSearchParams<{
    questionId?: string;
    subject?: string;
  }>();
  const draft = useDraft(doubtDraftStore, questionId ?? NEW_DRAFT_ID, {
    subject: parseLabelKey(subjectLabels, params.subject),
    title: '',
    body: '',
  });
  const { areErrorsShown, isPending, error, submitPost } = usePostSubmission(draft);
  const isUploading = useIsUploadingImage();
  const fieldErrors = getFieldErrors(draft.values);
  const isValid = !Object.values(fieldErrors).some(Boolean);
  const imageError = getImageError(error);

  function submitDoubt(): void {
    const { subject, title, body, image } = draft.values;
    submitPost(
      subject && isValid
        ? (id) => createThread({ id, subject, title, body, imageId: image?.id, questionId })
        : undefined,
      (id) => router.replace(`/doubts/${id}`),
    );
  }

  const footer = (
    <>
      {error ? (
        <Banner
          tone="error"
          title="Couldn’t post. Your draft is saved."
          message={imageError ?? getErrorMessage(error)}
        />
      ) : null}
      {areErrorsShown && !isValid && (
        <Text variant="meta" color="error" align="center">
          Check the fields marked in red.
        </Text>
      )}
      <Button
        label="Post doubt"
        isLoading={isPending}
        isDisabled={isUploading}
        onPress={submitDoubt}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Ask a doubt" />} footer={footer}>
      {questionId ? <QuestionContext questionId={questionId} /> : null}
      {draft.isRestored ? (
        <DoubtFields
          draft={draft}
          errors={{ ...(areErrorsShown && fieldErrors), image: imageError }}
        />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}

function DoubtFields({
  draft: { values, updateValues },
  errors,
}: {
  draft: Draft<DoubtValues>;
  errors: FieldErrors;
}): ReactElement {
  return (
    <>
      <FieldFrame label="Subject" error={errors.subject}>
        <ChipRow
          isInsideGutter
          options={toSelectOptions(subjectLabels)}
          value={values.subject}
          onChange={(subject) => updateValues({ subject })}
        />
      </FieldFrame>
      <TextField
        label="Title"
        placeholder="Your doubt in one line"
        maxCharacterCount={MAX_TITLE_LENGTH}
        value={values.title}
        error={errors.title}
        onChangeText={(title) => updateValues({ title })}
      />
      <RichTextInput
        label="Details"
        placeholder="What did you try, and where did you get stuck?"
        hint="Put formulas between $ signs."
        preview="none"
        canAttachImage={false}
        maxCharacterCount={MAX_BODY_LENGTH}
        value={values.body}
        error={errors.body}
        onChange={(body) => updateValues({ body })}
      />
      <PhotoField
        image={values.image}
        error={errors.image}
        onChange={(image) => updateValues({ image })}
      />
    </>
  );
}
