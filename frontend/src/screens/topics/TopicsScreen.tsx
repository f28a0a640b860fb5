import { useInfiniteQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTopicListQueryOptions } from '@/api/topics';
import type { Schemas } from '@/api/types';
import { subjectLabels } from '@/components/questions/questionWording';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { type Subject, toSelectOptions } from '@/lib/labels';
import { showToast } from '@/lib/toast';
import { layout, spacing } from '@/theme';

import { type TopicDrawerName, TopicDrawers } from './TopicDrawers';
import { TopicFormDrawer } from './TopicFormDrawer';
import { TopicRow } from './TopicRow';

const SUBJECT_OPTIONS = toSelectOptions({ all: 'All', ...subjectLabels });

export function TopicsScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const [subject, setSubject] = useState<Subject | 'all'>('all');
  const [selectedTopic, setSelectedTopic] = useState<Schemas['TopicSummary']>();
  const [openDrawer, setOpenDrawer] = useState<TopicDrawerName | 'new'>();
  const filter = { search: search || undefined, subject: subject === 'all' ? undefined : subject };
  const query = useInfiniteQuery(getTopicListQueryOptions(filter));
  const topics = query.data?.pages.flatMap((page) => page.items) ?? [];
  const newTopicAction = { label: 'New topic', onPress: () => setOpenDrawer('new') };

  function openTopic(topic: Schemas['TopicSummary']): void {
    setSelectedTopic(topic);
    setOpenDrawer('actions');
  }

  const header = (
    <>
      <ScreenHeader
        title="Topics"
        trailing={<IconButton variant="primary" icon={Plus} {...newTopicAction} />}
      />
      <View style={styles.search}>
        <SearchField placeholder="Search topics and chapters" onSearch={setSearch} />
      </View>
      <ChipRow options={SUBJECT_OPTIONS} value={subject} onChange={setSubject} />
    </>
  );
  const empty =
    filter.search || filter.subject ? (
      <EmptyState
        illustration="search"
        title="No topics match"
        message="Try another word or subject."
      />
    ) : (
      <EmptyState
        illustration="book"
        title="No topics yet"
        message="Every question belongs to a topic, and students’ reports are built on them."
        action={{ ...newTopicAction, label: 'Create the first topic' }}
      />
    );

  return (
    <Screen header={header} isScrollable={false} isPadded={false} isWide>
      <PagedList
        key={JSON.stringify(filter)}
        query={query}
        gap={spacing.sm}
        getKey={(topic) => topic.id}
        renderItem={(topic, index) => (
          <TopicRow
            topic={topic}
            previousTopic={topics[index - 1]}
            onPress={() => openTopic(topic)}
          />
        )}
        skeleton={<SkeletonList rowCount={6} rowHeight={68} />}
        empty={empty}
      />
      <TopicFormDrawer
        isOpen={openDrawer === 'new'}
        onClose={() => setOpenDrawer(undefined)}
        onSaved={() => {
          setOpenDrawer(undefined);
          showToast('Topic created', 'success');
        }}
      />
      {selectedTopic && (
        <TopicDrawers
          // The edit form reads the topic at mount, so a changed topic needs a new one.
          key={JSON.stringify(selectedTopic)}
          topic={selectedTopic}
          openDrawer={openDrawer === 'new' ? undefined : openDrawer}
          onOpenDrawer={setOpenDrawer}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.gutter, paddingBottom: spacing.sm },
});
