import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { RichTextInput } from '@/components/rich-text-input/RichTextInput';
import { RichTextPreview } from '@/components/rich-text-input/RichTextPreview';
import { toImageMarkup } from '@/components/rich-text-input/sourceEditing';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { questionTypeLabels, toSelectOptions } from '@/lib/labels';

import { NumericRangeFields } from './NumericRangeFields';
import { OptionFields } from './OptionFields';
import { formatAnswer, type QuestionValues, toQuestionValues } from './questionValues';
import type { QuestionForm } from './useQuestionForm';

type Props = {
  form: QuestionForm;
  question: Schemas['QuestionDetail'] | undefined;
  hasInlinePreview: boolean;
};

const TYPE_OPTIONS = toSelectOptions({
  singleMCQ: 'Single',
  multiMCQ: 'Multiple',
  numeric: 'Numeric',
});

const typeHints = {
  singleMCQ: 'Four options, exactly one correct.',
  multiMCQ: 'Four options, one or more correct.',
  numeric: 'The student types a number.',
};

/** The fields that a student sees: question, options or numeric answer, and explanation. */
export function ContentFields({ form, question, hasInlinePreview }: Props): ReactElement {
  const { fieldErrors, changeValues } = form;
  const { values } = form.draft;
  const preview = hasInlinePreview ? 'document' : 'errors';
  // A draft that predates a restriction can differ from the saved value, and must be able to return to it.
  const isKeyLocked =
    question?.isAttempted === true &&
    formatAnswer(values) === formatAnswer(toQuestionValues(question));
  const isTypeLocked =
    question?.type === values.type && (question.isAttempted || question.testCount > 0);

  function changeType(type: QuestionValues['type']): void {
    const hasTooManyKeys = type === 'singleMCQ' && values.correctOptions.length > 1;
    changeValues(hasTooManyKeys ? { type, correctOptions: [] } : { type });
  }

  return (
    <>
      {isTypeLocked ? (
        <FieldFrame label="Type" hint="The type is fixed while a test uses this question.">
          <Text variant="row">{questionTypeLabels[values.type]}</Text>
        </FieldFrame>
      ) : (
        <FieldFrame label="Type" hint={typeHints[values.type]}>
          <SegmentedControl options={TYPE_OPTIONS} value={values.type} onChange={changeType} />
        </FieldFrame>
      )}
      <RichTextInput
        label="Question"
        placeholder="Type the question. Put formulas between $ signs."
        value={values.text}
        onChange={(text) => changeValues({ text })}
        error={fieldErrors.text}
        preview={preview}
      />
      {values.imageUrl && (
        <FieldFrame
          label="Figure"
          labelAction={{ label: 'Remove figure', onPress: () => changeValues({ imageUrl: null }) }}
          error={fieldErrors.imageUrl}
        >
          <RichTextPreview source={toImageMarkup(values.imageUrl)} />
        </FieldFrame>
      )}
      {values.type === 'numeric' ? (
        <NumericRangeFields form={form} isKeyLocked={isKeyLocked} />
      ) : (
        <OptionFields form={form} isKeyLocked={isKeyLocked} preview={preview} />
      )}
      <RichTextInput
        label="Explanation"
        placeholder="Show the working that leads to the answer."
        value={values.explanation}
        onChange={(explanation) => changeValues({ explanation })}
        error={fieldErrors.explanation}
        preview={preview}
      />
    </>
  );
}
