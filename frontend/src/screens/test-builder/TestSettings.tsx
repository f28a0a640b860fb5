import type { ReactElement } from 'react';

import { getFieldError } from '@/components/builder/builderFields';
import { FieldRow } from '@/components/builder/FieldRow';
import { Button } from '@/components/ui/Button';
import { PickerField } from '@/components/ui/PickerField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { formatSignedNumber } from '@/lib/format';
import { examLabels, toSelectOptions } from '@/lib/labels';

import { durationSchema, MAX_SECTION_COUNT } from './draftProblems';
import { mergePhases, splitLastPhase } from './phaseEdits';
import { getExamFields } from './testDraft';
import type { BuilderProps } from './TestDraftLoader';

/** The settings of the whole test: its exam, its time and the pattern's switch. */
export function TestSettings({ builder }: BuilderProps): ReactElement {
  const { values, updateValues } = builder;
  const hasPhases = values.durationsMin.length > 1;
  return (
    <>
      <PickerField
        label="Exam"
        placeholder="Choose an exam"
        options={toSelectOptions(examLabels)}
        value={values.exam}
        onChange={(exam) => updateValues(getExamFields(values, exam))}
      />
      <DurationFields builder={builder} />
      <RowGroup>
        <SwitchRow
          title="Timed parts"
          subtitle="Each part’s sections open only during its own time"
          value={hasPhases}
          onChange={(isOn) => updateValues(isOn ? splitLastPhase(values) : mergePhases(values, 1))}
        />
      </RowGroup>
      <NumericPenaltySwitch builder={builder} />
    </>
  );
}

function DurationFields({ builder: { values, updateValues } }: BuilderProps): ReactElement {
  const { durationsMin } = values;
  const phaseCount = durationsMin.length;

  function changeDuration(phaseIndex: number, text: string): void {
    updateValues({
      durationsMin: durationsMin.map((current, index) => (index === phaseIndex ? text : current)),
    });
  }

  return (
    <>
      <FieldRow>
        {durationsMin.map((text, index) => (
          <TextField
            key={index}
            label={phaseCount > 1 ? `Part ${index + 1} (min)` : 'Duration in minutes'}
            inputMode="numeric"
            selectTextOnFocus
            value={text}
            error={getFieldError(durationSchema, text)}
            onChangeText={(nextText) => changeDuration(index, nextText)}
          />
        ))}
      </FieldRow>
      {phaseCount > 1 && (
        <FieldRow>
          <Button
            variant="outline"
            size="small"
            label="Add a part"
            isDisabled={phaseCount >= MAX_SECTION_COUNT}
            onPress={() => updateValues(splitLastPhase(values))}
          />
          <Button
            variant="outline"
            size="small"
            label={`Remove part ${phaseCount}`}
            onPress={() => updateValues(mergePhases(values, phaseCount - 1))}
          />
        </FieldRow>
      )}
    </>
  );
}

function NumericPenaltySwitch({ builder }: BuilderProps): ReactElement | null {
  const { sections, patternId } = builder.values;
  const penalty = builder.patterns.find(({ id }) => id === patternId)?.optionalNumericMarksWrong;
  const numericSections = sections.filter(({ questionType }) => questionType === 'numeric');
  if (!penalty || numericSections.length === 0) return null;

  function setMarksWrong(marksWrong: number): void {
    builder.updateValues({
      sections: sections.map((section) =>
        section.questionType === 'numeric' ? { ...section, marksWrong } : section,
      ),
    });
  }

  return (
    <RowGroup>
      <SwitchRow
        title={`${formatSignedNumber(penalty)} for a wrong numeric answer`}
        subtitle="As in NTA’s recent papers"
        value={numericSections.every(({ marksWrong }) => marksWrong === penalty)}
        onChange={(isOn) => setMarksWrong(isOn ? penalty : 0)}
      />
    </RowGroup>
  );
}
