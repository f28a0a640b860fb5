import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTopicMistakesQueryOptions } from '@/api/reports';
import { Drawer } from '@/components/ui/Drawer';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDate } from '@/lib/format';

type Props = { topic: { id: string; name: string }; isOpen: boolean; onClose: () => void };

/** The student's latest tests with wrong answers in a topic. Each opens those solutions. */
export function MistakesDrawer({ topic, isOpen, onClose }: Props): ReactElement {
  return (
    <Drawer isOpen={isOpen} onClose={onClose} title={topic.name}>
      <MistakeList topicId={topic.id} onNavigate={onClose} />
    </Drawer>
  );
}

type ListProps = { topicId: string; onNavigate: () => void };

function MistakeList({ topicId, onNavigate }: ListProps): ReactElement {
  const query = useQuery(getTopicMistakesQueryOptions(topicId));

  function openSolutions(attemptId: string, questionIds: string[]): void {
    onNavigate();
    router.push(`/attempts/${attemptId}/solutions?questionIds=${questionIds.join(',')}`);
  }

  return (
    <QueryView
      query={query}
      skeleton={<SkeletonList rowCount={2} />}
      isEmpty={({ attempts }) => attempts.length === 0}
      empty={<EmptyState illustration="done" title="No wrong answers in this topic" />}
    >
      {({ attempts }) => (
        <View>
          <Text color="textSecondary">Pick a test to read the solutions to your mistakes.</Text>
          {attempts.map(({ attemptId, testTitle, submittedAt, questionIds }) => (
            <ListRow
              key={attemptId}
              title={testTitle}
              subtitle={`${formatDate(submittedAt)} · ${formatCount(questionIds.length, 'wrong answer')}`}
              onPress={() => openSolutions(attemptId, questionIds)}
            />
          ))}
        </View>
      )}
    </QueryView>
  );
}
