import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { FieldRow } from '@/components/builder/FieldRow';
import { ChipGroup } from '@/components/questions/ChipGroup';
import { subjectLabels } from '@/components/questions/questionWording';
import { FormTextField } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { questionTypeLabels } from '@/lib/labels';

import { GENERAL_SECTION_NAME } from './sectionEdits';
import { toMarksFields, type SectionFormOutput, type SectionFormValues } from './sectionForm';
import type { BuilderProps } from './TestDraftLoader';

type FormProps = { form: UseFormReturn<SectionFormValues, unknown, SectionFormOutput> };
type Props = BuilderProps & FormProps & { hasQuestions: boolean };

const subjectChoiceLabels = { any: 'Any', ...subjectLabels };

function getDefaultName(subject: SectionFormValues['subject']): string {
  return subject === 'any' ? GENERAL_SECTION_NAME : subject;
}

export function SectionFields({ builder, form, hasQuestions }: Props): ReactElement {
  const { control, setValue } = form;
  const [subject, questionType, hasPartialMarking, phaseIndex] = useWatch({
    control,
    name: ['subject', 'questionType', 'hasPartialMarking', 'phaseIndex'],
  });
  const { durationsMin } = builder.values;

  function changeSubject(nextSubject: SectionFormValues['subject']): void {
    const hasDefaultName = form.getValues('name') === getDefaultName(subject);
    if (hasDefaultName) setValue('name', getDefaultName(nextSubject));
    setValue('subject', nextSubject);
  }

  function changeType(nextType: SectionFormValues['questionType']): void {
    if (nextType === questionType) return;
    const { marksCorrect, penalty } = toMarksFields(builder.getDefaultMarks(nextType));
    setValue('questionType', nextType);
    setValue('marksCorrect', marksCorrect);
    setValue('penalty', penalty);
  }

  return (
    <>
      <ChipGroup
        label="Subject"
        role="radio"
        labels={subjectChoiceLabels}
        isSelected={(value) => value === subject}
        onPress={changeSubject}
      />
      <FormTextField control={control} name="name" label="Section name" />
      {hasQuestions ? (
        <Text variant="meta" color="textMuted">
          {questionTypeLabels[questionType]}. A section with questions keeps its type.
        </Text>
      ) : (
        <ChipGroup
          label="Question type"
          role="radio"
          labels={questionTypeLabels}
          isSelected={(value) => value === questionType}
          onPress={changeType}
        />
      )}
      <NumberFields form={form} />
      {questionType === 'multiMCQ' && (
        <SwitchRow
          title="Partial marking"
          subtitle="A quarter of the marks for each correct option, if none is wrong"
          value={hasPartialMarking}
          onChange={(isOn) => setValue('hasPartialMarking', isOn)}
        />
      )}
      {durationsMin.length > 1 && (
        <ChipGroup
          label="Timed part"
          role="radio"
          labels={Object.fromEntries(durationsMin.map((_, index) => [index, `Part ${index + 1}`]))}
          isSelected={(value) => value === phaseIndex}
          onPress={(value) => setValue('phaseIndex', value)}
        />
      )}
    </>
  );
}

function NumberFields({ form: { control } }: FormProps): ReactElement {
  const countProps = { control, inputMode: 'numeric', selectTextOnFocus: true } as const;
  const marksProps = { ...countProps, inputMode: 'decimal' } as const;
  return (
    <>
      <FieldRow>
        <FormTextField {...countProps} name="plannedCount" label="Questions" />
        <FormTextField
          {...countProps}
          name="maxAnsweredCount"
          label="Answer any"
          placeholder="All"
        />
      </FieldRow>
      <FieldRow>
        <FormTextField {...marksProps} name="marksCorrect" label="Marks if correct" />
        <FormTextField {...marksProps} name="penalty" label="Lost if wrong" />
      </FieldRow>
    </>
  );
}
