import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { ChipGroup } from '@/components/questions/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { PickerField } from '@/components/ui/PickerField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatDuration, formatNumber } from '@/lib/format';
import { difficultyLabels } from '@/lib/labels';

import { ChapterPicker } from './ChapterPicker';
import { countQuestions, type DraftProps } from './practiceDraft';

const SOURCE_HINTS: Record<Schemas['PracticeSource'], string> = {
  any: 'New questions first, then the ones you got wrong.',
  unseen: 'Questions you haven’t met in a test or practice.',
  wrong: 'Questions you have answered wrongly.',
  bookmarked: 'Questions you bookmarked in their solutions.',
};

const COUNT_OPTIONS = ['5', '10', '20', '30', '50'].map((value) => ({ value, label: value }));

const EXAM_PACE = 'examPace';
const DURATION_OPTIONS = [5, 10, 15, 20, 30, 45, 60, 90, 120, 180].map((minutes) => ({
  value: String(minutes),
  label: formatDuration(minutes * 60),
}));

export function PracticeFields(props: DraftProps): ReactElement {
  const { draft, overview, onChange } = props;
  const { difficulties } = draft;

  function labelSource(label: string, source: Schemas['PracticeSource']): string {
    return `${label} · ${formatNumber(countQuestions(overview.groups, { ...draft, source }))}`;
  }

  function toggleDifficulty(difficulty: Schemas['Difficulty']): void {
    const others = difficulties.filter((item) => item !== difficulty);
    onChange({
      difficulties: difficulties.includes(difficulty) ? others : [...others, difficulty],
    });
  }

  return (
    <>
      <ChapterPicker {...props} />
      <ChipGroup
        label="Questions from"
        role="radio"
        hint={SOURCE_HINTS[draft.source]}
        labels={{
          any: labelSource('All', 'any'),
          unseen: labelSource('Unseen', 'unseen'),
          wrong: labelSource('Wrong', 'wrong'),
          bookmarked: labelSource('Bookmarked', 'bookmarked'),
        }}
        isSelected={(source) => source === draft.source}
        onPress={(source) => onChange({ source })}
      />
      <ChipGroup
        label={difficulties.length === 0 ? 'Difficulty · any' : 'Difficulty'}
        labels={difficultyLabels}
        isSelected={(difficulty) => difficulties.includes(difficulty)}
        onPress={toggleDifficulty}
      />
      <FieldFrame label="Number of questions">
        <SegmentedControl
          options={COUNT_OPTIONS}
          value={String(draft.questionCount)}
          onChange={(value) => onChange({ questionCount: Number(value) })}
        />
      </FieldFrame>
      <PickerField
        label="Time"
        placeholder="Exam pace"
        options={[{ value: EXAM_PACE, label: 'Exam pace' }, ...DURATION_OPTIONS]}
        value={String(draft.durationMin ?? EXAM_PACE)}
        onChange={(value) => onChange({ durationMin: value === EXAM_PACE ? null : Number(value) })}
      />
    </>
  );
}
