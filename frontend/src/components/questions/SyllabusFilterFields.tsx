import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getChapterListQueryOptions } from '@/api/topics';
import { Drawer } from '@/components/ui/Drawer';
import { PickerTrigger } from '@/components/ui/PickerTrigger';
import { SearchField } from '@/components/ui/SearchField';
import { formatCount } from '@/lib/format';

import type { BankFilter } from './bankFilter';
import { PagedChoices } from './PagedChoices';
import { TopicChoices } from './TopicChoices';

type Props = { filter: BankFilter; onChange: (changes: BankFilter) => void };

/** The chapter and topic pickers. Each offers only what the broader filters allow. */
export function SyllabusFilterFields({ filter, onChange }: Props): ReactElement {
  const [openPicker, setOpenPicker] = useState<'chapter' | 'topic'>();
  const { exam, subject, chapter, topicId } = filter;

  function applyChoice(changes: BankFilter): void {
    onChange(changes);
    setOpenPicker(undefined);
  }

  return (
    <>
      <PickerTrigger
        label="Chapter"
        placeholder="Any chapter"
        selectedLabel={chapter}
        isOpen={openPicker === 'chapter'}
        onPress={() => setOpenPicker('chapter')}
      />
      <PickerTrigger
        label="Topic"
        placeholder="Any topic"
        selectedLabel={topicId && filter.topicName}
        isOpen={openPicker === 'topic'}
        onPress={() => setOpenPicker('topic')}
      />
      <Drawer
        title="Chapter"
        isOpen={openPicker === 'chapter'}
        onClose={() => setOpenPicker(undefined)}
        headerAction={{ label: 'Any chapter', onPress: () => applyChoice({ chapter: undefined }) }}
      >
        <ChapterChoices filter={filter} onChange={applyChoice} />
      </Drawer>
      <Drawer
        title="Topic"
        isOpen={openPicker === 'topic'}
        onClose={() => setOpenPicker(undefined)}
        headerAction={{ label: 'Any topic', onPress: () => applyChoice({ topicId: undefined }) }}
      >
        <TopicChoices
          filter={{ exam, subject, chapter }}
          topicId={topicId}
          onSelect={({ id, name }) => applyChoice({ topicId: id, topicName: name })}
        />
      </Drawer>
    </>
  );
}

function ChapterChoices({ filter, onChange }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const query = useInfiniteQuery(
    getChapterListQueryOptions({
      exam: filter.exam,
      subject: filter.subject,
      search: search || undefined,
    }),
  );
  return (
    <>
      <SearchField placeholder="Search chapters" onSearch={setSearch} />
      <PagedChoices
        query={query}
        toOption={({ subject, chapter, questionCount }) => ({
          // Two subjects can have a chapter of the same name.
          value: `${subject}/${chapter}`,
          label: chapter,
          description: `${subject} · ${formatCount(questionCount, 'question')}`,
        })}
        value={`${filter.subject}/${filter.chapter}`}
        onSelect={({ subject, chapter }) => onChange({ subject, chapter })}
        emptyMessage={search ? `No chapter matches “${search}”.` : 'No chapters here yet.'}
      />
    </>
  );
}
