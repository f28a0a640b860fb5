import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { getChapterListQueryOptions } from '@/api/topics';
import type { Schemas } from '@/api/types';
import { ChipGroup } from '@/components/questions/ChipGroup';
import { subjectLabels } from '@/components/questions/questionWording';
import { ChipRow } from '@/components/ui/ChipRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { examLabels, type Subject } from '@/lib/labels';

export function TopicFields({
  control,
}: {
  control: Control<Schemas['TopicInput']>;
}): ReactElement {
  const { field: subject } = useController({ control, name: 'subject' });
  const { field: chapter } = useController({ control, name: 'chapter' });
  const { field: exams, fieldState: examsState } = useController({ control, name: 'exams' });
  return (
    <>
      <ChipGroup
        label="Subject"
        role="radio"
        labels={subjectLabels}
        isSelected={(value) => value === subject.value}
        onPress={subject.onChange}
      />
      <FormTextField control={control} name="chapter" label="Chapter" placeholder="Kinematics" />
      <ChapterSuggestions
        subject={subject.value}
        text={chapter.value}
        onSelect={chapter.onChange}
      />
      <FormTextField
        control={control}
        name="name"
        label="Topic name"
        placeholder="Projectile motion"
      />
      <ChipGroup
        label="Exams"
        error={examsState.error?.message}
        labels={examLabels}
        isSelected={(exam) => exams.value.includes(exam)}
        onPress={(exam) =>
          exams.onChange(
            exams.value.includes(exam)
              ? exams.value.filter((item) => item !== exam)
              : [...exams.value, exam],
          )
        }
      />
    </>
  );
}

type SuggestionProps = { subject: Subject; text: string; onSelect: (chapter: string) => void };

/** Offers the subject's existing chapters, so that one chapter does not get two spellings. */
function ChapterSuggestions({ subject, text, onSelect }: SuggestionProps): ReactElement | null {
  const { data } = useInfiniteQuery(getChapterListQueryOptions({ subject }));
  const searchText = text.trim().toLowerCase();
  const options = (data?.pages[0]?.items ?? [])
    .filter(({ chapter }) => chapter !== text && chapter.toLowerCase().includes(searchText))
    .map(({ chapter }) => ({ value: chapter, label: chapter }));
  if (options.length === 0) return null;
  return <ChipRow isInsideGutter options={options} value={text} onChange={onSelect} />;
}
