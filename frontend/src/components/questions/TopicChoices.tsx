import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getTopicListQueryOptions, type TopicFilter } from '@/api/topics';
import type { Schemas } from '@/api/types';
import { SearchField } from '@/components/ui/SearchField';

import { PagedChoices } from './PagedChoices';

type Props = {
  filter?: TopicFilter;
  topicId: string | undefined;
  excludedTopicId?: string;
  onSelect: (topic: Schemas['Topic']) => void;
};

/** A searchable list of topics, for a drawer. */
export function TopicChoices({ filter, topicId, excludedTopicId, onSelect }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const query = useInfiniteQuery(
    getTopicListQueryOptions({ ...filter, search: search || undefined }),
  );
  return (
    <>
      <SearchField placeholder="Search topics" onSearch={setSearch} />
      <PagedChoices
        query={query}
        toOption={({ id, name, subject, chapter }) => ({
          value: id,
          label: name,
          description: `${subject} · ${chapter}`,
        })}
        value={topicId}
        excludedValue={excludedTopicId}
        onSelect={onSelect}
        emptyMessage={search ? `No topic matches “${search}”.` : 'No topics here yet.'}
      />
    </>
  );
}
