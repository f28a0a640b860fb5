import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { subjectLabels } from '@/components/questions/questionWording';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Tabs } from '@/components/ui/Tabs';
import { toSelectOptions } from '@/lib/labels';
import { useCurrentUser } from '@/store/authStore';
import { layout, spacing } from '@/theme';

import { QueueEntry } from './QueueEntry';
import { ThreadList } from './ThreadList';

const filterLabels = { all: 'Recent', unanswered: 'Unanswered', mine: 'Mine' };
const subjectFilterLabels = { all: 'All', ...subjectLabels };

const emptyStates = {
  all: {
    illustration: 'chat',
    title: 'No doubts here yet',
    message: 'Stuck on something? Be the first to ask.',
  },
  unanswered: {
    illustration: 'done',
    title: 'Nothing is waiting for an answer',
    message: 'Have a doubt of your own?',
  },
  mine: {
    illustration: 'chat',
    title: 'You have no doubts here',
    message: 'Ask one, and its replies will be kept here.',
  },
  search: {
    illustration: 'search',
    title: 'No doubt matches that',
    message: 'Try fewer words, or ask it yourself.',
  },
} as const;

export function DoubtsScreen(): ReactElement {
  const { role } = useCurrentUser();
  const [filter, setFilter] = useState<keyof typeof filterLabels>('all');
  const [subjectFilter, setSubjectFilter] = useState<keyof typeof subjectFilterLabels>('all');
  const [searchText, setSearchText] = useState('');
  const subject = subjectFilter === 'all' ? undefined : subjectFilter;
  const search = searchText === '' ? undefined : searchText;

  function openForm(): void {
    router.push({ pathname: '/doubts/new', params: subject && { subject } });
  }

  const header = (
    <>
      <PageTitle
        title="Doubts"
        trailing={<Button size="small" icon={Plus} label="Ask" onPress={openForm} />}
      />
      <View style={styles.search}>
        <SearchField placeholder="Search doubts" onSearch={setSearchText} />
      </View>
      <Tabs options={toSelectOptions(filterLabels)} value={filter} onChange={setFilter} />
      <View style={styles.subjects}>
        <ChipRow
          options={toSelectOptions(subjectFilterLabels)}
          value={subjectFilter}
          onChange={setSubjectFilter}
        />
      </View>
    </>
  );

  return (
    <Screen header={header} isScrollable={false} isPadded={false} hasTabBar>
      <ThreadList
        filter={{ filter, subject, search }}
        header={role === 'editor' && <QueueEntry />}
        empty={
          <EmptyState
            {...emptyStates[search ? 'search' : filter]}
            action={{ label: 'Ask a doubt', onPress: openForm }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.gutter },
  subjects: { paddingTop: spacing.xs },
});
