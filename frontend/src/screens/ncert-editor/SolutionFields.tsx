import type { ReactElement } from 'react';

import { FieldRow } from '@/components/builder/FieldRow';
import { subjectLabels } from '@/components/questions/questionWording';
import { RichTextInput } from '@/components/rich-text-input/RichTextInput';
import { PickerField } from '@/components/ui/PickerField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { toSelectOptions } from '@/lib/labels';
import { ncertClassLabels } from '@/screens/ncert/ncertWording';

import { MAX_LENGTHS, type SolutionErrors, type SolutionValues } from './solutionValues';

type Props = {
  values: SolutionValues;
  errors: SolutionErrors;
  onChange: (changes: Partial<SolutionValues>) => void;
};

export function SolutionFields({ values, errors, onChange }: Props): ReactElement {
  return (
    <>
      <SegmentedControl
        options={toSelectOptions(ncertClassLabels)}
        value={values.classLevel}
        onChange={(classLevel) => onChange({ classLevel })}
      />
      <PickerField
        label="Subject"
        placeholder="Choose"
        options={toSelectOptions(subjectLabels)}
        value={values.subject}
        onChange={(subject) => onChange({ subject })}
      />
      <TextField
        label="Chapter"
        hint="Start with its number, like 4. Laws of Motion"
        value={values.chapter}
        error={errors.chapter}
        autoCapitalize="words"
        onChangeText={(chapter) => onChange({ chapter })}
      />
      <FieldRow>
        <TextField
          label="Exercise"
          placeholder="4.1"
          value={values.exercise}
          error={errors.exercise}
          onChangeText={(exercise) => onChange({ exercise })}
        />
        <TextField
          label="Question no."
          placeholder="3 or 3(ii)"
          value={values.questionNo}
          error={errors.questionNo}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(questionNo) => onChange({ questionNo })}
        />
      </FieldRow>
      <RichTextInput
        label="Solution"
        placeholder="State the question, then each step"
        preview="errors"
        maxCharacterCount={MAX_LENGTHS.body}
        value={values.body}
        error={errors.body}
        onChange={(body) => onChange({ body })}
      />
    </>
  );
}
