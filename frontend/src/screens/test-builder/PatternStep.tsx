import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Columns } from '@/components/builder/Columns';
import { useDrawerItem } from '@/components/builder/useDrawerItem';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { RadioList } from '@/components/ui/RadioList';
import type { SelectOption } from '@/components/ui/selectOption';
import { formatCount, formatDuration } from '@/lib/format';

import { SchemeSummary } from './SchemeSummary';
import { getPatternFields, listQuestionIds, SCRATCH_PATTERN_ID } from './testDraft';
import type { BuilderProps } from './TestDraftLoader';

const SCRATCH_OPTION = {
  value: SCRATCH_PATTERN_ID,
  label: 'From scratch',
  description: 'Your own sections, with the exam’s usual marks',
};

function toOption(pattern: Schemas['ExamPattern']): SelectOption<string> {
  const questionCount = pattern.sections.reduce((sum, section) => sum + section.questionCount, 0);
  const duration =
    pattern.phaseDurationsMin.length > 0
      ? `${pattern.phaseDurationsMin.join(' + ')} min`
      : formatDuration(pattern.durationMin * 60);
  return {
    value: pattern.id,
    label: pattern.name,
    description: `${formatCount(questionCount, 'question')} · ${duration}`,
  };
}

export function PatternStep({ builder }: BuilderProps): ReactElement {
  const { values, patterns, updateValues } = builder;
  const confirmation = useDrawerItem<string>();

  function applyPattern(patternId: string | undefined): void {
    updateValues(
      getPatternFields(
        values,
        patterns.find(({ id }) => id === patternId),
      ),
    );
    confirmation.closeDrawer();
  }

  function choosePattern(patternId: string): void {
    if (patternId === values.patternId) return;
    if (listQuestionIds(values.sections).length > 0) confirmation.openDrawer(patternId);
    else applyPattern(patternId);
  }

  return (
    <>
      <Columns
        start={
          <RadioList
            options={[...patterns.map(toOption), SCRATCH_OPTION]}
            value={values.patternId}
            onChange={choosePattern}
          />
        }
        end={values.sections.length > 0 && <SchemeSummary draft={values} />}
      />
      <ConfirmDrawer
        title="Change the pattern?"
        message="This replaces the sections and removes the questions that you have added."
        confirmLabel="Change pattern"
        isDestructive
        isOpen={confirmation.isOpen}
        onClose={confirmation.closeDrawer}
        onConfirm={() => applyPattern(confirmation.item)}
      />
    </>
  );
}
