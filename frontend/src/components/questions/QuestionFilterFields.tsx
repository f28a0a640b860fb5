import { type ReactElement, useState } from 'react';

import { TextField } from '@/components/ui/TextField';
import { difficultyLabels, examLabels, questionTypeLabels } from '@/lib/labels';

import { type BankFilter, changeFilter, flagLabels } from './bankFilter';
import { ChipGroup } from './ChipGroup';
import { questionStatusLabels, subjectLabels } from './questionWording';
import { parseSourceYear, SOURCE_YEAR_ERROR } from './sourceYear';
import { SyllabusFilterFields } from './SyllabusFilterFields';

type Props = {
  filter: BankFilter;
  onChange: (filter: BankFilter) => void;
  /** Its chip groups are not offered. */
  lockedFilter?: BankFilter;
};

type ChoiceKey = 'status' | 'exam' | 'subject' | 'difficulty' | 'type';

/** Every filter of the bank. Pressing a selected chip clears it. */
export function QuestionFilterFields({ filter, onChange, lockedFilter }: Props): ReactElement {
  function applyChanges(changes: BankFilter): void {
    onChange(changeFilter(filter, changes));
  }

  function renderChoices(
    key: ChoiceKey,
    label: string,
    labels: Record<string, string>,
  ): ReactElement | null {
    if (lockedFilter?.[key]) return null;
    return (
      <ChipGroup
        label={label}
        labels={labels}
        isSelected={(value) => filter[key] === value}
        onPress={(value) => applyChanges({ [key]: filter[key] === value ? undefined : value })}
      />
    );
  }

  return (
    <>
      {renderChoices('status', 'Status', questionStatusLabels)}
      {renderChoices('exam', 'Exam', examLabels)}
      {renderChoices('subject', 'Subject', subjectLabels)}
      <SyllabusFilterFields filter={{ ...filter, ...lockedFilter }} onChange={applyChanges} />
      {renderChoices('difficulty', 'Difficulty', difficultyLabels)}
      {renderChoices('type', 'Type', questionTypeLabels)}
      <ChipGroup
        label="Only"
        labels={flagLabels}
        isSelected={(flag) => filter[flag] === true}
        onPress={(flag) => applyChanges({ [flag]: filter[flag] ? undefined : true })}
      />
      <YearField year={filter.sourceYear} onChange={(sourceYear) => applyChanges({ sourceYear })} />
    </>
  );
}

type YearFieldProps = { year: number | undefined; onChange: (year: number | undefined) => void };

function YearField({ year, onChange }: YearFieldProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  // Typed text is shown only while it stands for `year`, so that clearing the filter clears it.
  const text = parseSourceYear(typedText) === year ? typedText : (year?.toString() ?? '');
  return (
    <TextField
      label="Exam year"
      placeholder="Any year"
      inputMode="numeric"
      maxLength={4}
      value={text}
      error={text.length === 4 && year === undefined ? SOURCE_YEAR_ERROR : undefined}
      onChangeText={(nextText) => {
        setTypedText(nextText);
        onChange(parseSourceYear(nextText));
      }}
    />
  );
}
