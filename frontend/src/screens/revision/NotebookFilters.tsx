import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { notebookTopicsQueryOptions } from '@/api/revision';
import { ChipRow } from '@/components/ui/ChipRow';
import { PickerPill } from '@/components/ui/PickerPill';
import { toSelectOptions } from '@/lib/labels';
import { layout, spacing } from '@/theme';

import { causeLabels } from './revisionLabels';
import { type NotebookFilter, viewLabels } from './useNotebookFilter';

export function NotebookFilters({ view, filter, update }: NotebookFilter): ReactElement {
  const topics = useQuery(notebookTopicsQueryOptions).data?.topics ?? [];
  const subjects = [...new Set(topics.map(({ subject }) => subject))];
  const topicOptions = topics
    .filter(({ subject }) => !filter.subject || subject === filter.subject)
    .map(({ id, name, subject }) => ({ value: id, label: name, description: subject }));

  return (
    <>
      <ChipRow
        options={toSelectOptions(viewLabels)}
        value={view}
        onChange={(value) => update({ view: value })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pills}
      >
        <PickerPill
          title="Subject"
          options={[
            { value: 'all', label: 'All subjects' },
            ...subjects.map((subject) => ({ value: subject, label: subject })),
          ]}
          value={filter.subject ?? 'all'}
          onChange={(subject) => update({ subject, topicId: 'all' })}
        />
        <PickerPill
          title="Topic"
          options={[{ value: 'all', label: 'All topics' }, ...topicOptions]}
          value={filter.topicId ?? 'all'}
          onChange={(topicId) => update({ topicId })}
        />
        <PickerPill
          title="Cause"
          options={toSelectOptions({ all: 'Any cause', ...causeLabels })}
          value={filter.cause ?? 'all'}
          onChange={(cause) => update({ cause })}
        />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  pills: { gap: spacing.sm, paddingHorizontal: layout.gutter, paddingVertical: spacing.xs },
});
