import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getChapterListQueryOptions } from '@/api/topics';
import { ChipGroup } from '@/components/questions/ChipGroup';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { examLabels, type Exam, type Subject } from '@/lib/labels';

import type { Chapter } from './fillPlan';
import type { SectionDraft } from './testDraft';

type SelectionProps = { exam: Exam; chapters: Chapter[]; onChange: (chapters: Chapter[]) => void };

/** One group of chapters for each subject that `sections` draw on. */
export function ChapterField({
  sections,
  ...selectionProps
}: SelectionProps & { sections: SectionDraft[] }): ReactElement {
  const subjects = [...new Set(sections.map(({ subject }) => subject))];
  return (
    <>
      {(subjects.includes(null) ? [null] : subjects).map((subject) => (
        <SubjectChapters key={subject} subject={subject} {...selectionProps} />
      ))}
    </>
  );
}

function getChapterKey({ subject, chapter }: Chapter): string {
  return `${subject}/${chapter}`;
}

function SubjectChapters({
  exam,
  subject,
  chapters,
  onChange,
}: SelectionProps & { subject: Subject | null }): ReactElement {
  const query = useInfiniteQuery(
    getChapterListQueryOptions({ exam, subject: subject ?? undefined }),
  );
  const choices = query.data?.pages.flatMap((page) => page.items) ?? [];
  const chosenKeys = chapters.map(getChapterKey);
  const chosenCount = choices.filter((choice) => chosenKeys.includes(getChapterKey(choice))).length;
  const title = subject ? `${subject} chapters` : 'Chapters';

  function toggleChapter(key: string): void {
    if (chosenKeys.includes(key)) onChange(chapters.filter((item) => getChapterKey(item) !== key));
    else onChange([...chapters, ...choices.filter((item) => getChapterKey(item) === key)]);
  }

  return (
    <QueryView
      query={query}
      skeleton={<SkeletonList rowCount={2} rowHeight={38} />}
      isEmpty={() => choices.length === 0}
      empty={
        <Text color="textSecondary">
          The bank has no {subject ? `${subject} ` : ''}chapters for {examLabels[exam]} yet.
        </Text>
      }
    >
      {() => (
        <>
          <ChipGroup
            label={`${title} · ${chosenCount === 0 ? 'all' : `${chosenCount} chosen`}`}
            labels={Object.fromEntries(choices.map((item) => [getChapterKey(item), item.chapter]))}
            isSelected={(key) => chosenKeys.includes(key)}
            onPress={toggleChapter}
          />
          {query.hasNextPage && (
            <Button
              variant="ghost"
              size="small"
              label="More chapters"
              onPress={query.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
