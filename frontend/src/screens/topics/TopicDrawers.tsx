import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { invalidateQuestions } from '@/api/questions';
import { deleteTopic, mergeTopic } from '@/api/topics';
import type { Schemas } from '@/api/types';
import { TopicChoices } from '@/components/questions/TopicChoices';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { Drawer } from '@/components/ui/Drawer';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatCount } from '@/lib/format';
import { showToast } from '@/lib/toast';

import { TopicFormDrawer } from './TopicFormDrawer';

export type TopicDrawerName = 'actions' | 'edit' | 'mergeTarget' | 'merge' | 'delete';

type Props = {
  topic: Schemas['TopicSummary'];
  openDrawer: TopicDrawerName | undefined;
  onOpenDrawer: (name: TopicDrawerName | undefined) => void;
};

/** The actions on one topic, each in its drawer. */
export function TopicDrawers(props: Props): ReactElement {
  const { topic, openDrawer, onOpenDrawer } = props;
  const [target, setTarget] = useState<Schemas['Topic']>();
  const removal = useMutation({
    mutationFn: async (targetId: string | undefined) => {
      await (targetId ? mergeTopic(topic.id, targetId) : deleteTopic(topic.id));
    },
    onSuccess: (_, targetId) => {
      invalidateQuestions();
      closeWithToast(targetId ? 'Topics merged' : 'Topic deleted');
    },
  });

  function closeDrawer(): void {
    onOpenDrawer(undefined);
    removal.reset();
  }

  function closeWithToast(message: string): void {
    onOpenDrawer(undefined);
    showToast(message, 'success');
  }

  const removalProps = {
    onClose: closeDrawer,
    isDestructive: true,
    isLoading: removal.isPending,
    children: removal.isError && <Banner tone="error" title={getErrorMessage(removal.error)} />,
  };
  return (
    <>
      <Drawer title={topic.name} isOpen={openDrawer === 'actions'} onClose={closeDrawer}>
        <TopicActions {...props} />
      </Drawer>
      <TopicFormDrawer
        topic={topic}
        isOpen={openDrawer === 'edit'}
        onClose={closeDrawer}
        onSaved={() => closeWithToast('Topic saved')}
      />
      <Drawer title="Merge into" isOpen={openDrawer === 'mergeTarget'} onClose={closeDrawer}>
        <TopicChoices
          topicId={undefined}
          excludedTopicId={topic.id}
          onSelect={(selectedTopic) => {
            setTarget(selectedTopic);
            onOpenDrawer('merge');
          }}
        />
      </Drawer>
      {target && (
        <ConfirmDrawer
          {...removalProps}
          isOpen={openDrawer === 'merge'}
          title={`Merge into “${target.name}”?`}
          message={`“${topic.name}” is removed, and its ${formatCount(topic.questionCount, 'question')} and students’ results move to “${target.name}”. This cannot be undone.`}
          confirmLabel="Yes, merge"
          onConfirm={() => removal.mutate(target.id)}
        />
      )}
      <ConfirmDrawer
        {...removalProps}
        isOpen={openDrawer === 'delete'}
        title={`Delete “${topic.name}”?`}
        message="It has no questions, so nothing else changes."
        confirmLabel="Yes, delete"
        onConfirm={() => removal.mutate(undefined)}
      />
    </>
  );
}

function TopicActions({ topic, onOpenDrawer }: Props): ReactElement {
  const hasQuestions = topic.questionCount > 0;

  function openQuestions(): void {
    onOpenDrawer(undefined);
    const params = { topicId: topic.id, topicName: topic.name };
    router.push({ pathname: '/editor/questions', params });
  }

  return (
    <RowGroup>
      {hasQuestions && (
        <ListRow
          icon={Library}
          title={`See ${formatCount(topic.questionCount, 'question')}`}
          onPress={openQuestions}
        />
      )}
      <ListRow icon={Pencil} title="Edit topic" onPress={() => onOpenDrawer('edit')} />
      <ListRow
        icon={Merge}
        title="Merge into another topic"
        subtitle={hasQuestions ? 'A topic with questions is removed by merging it.' : undefined}
        onPress={() => onOpenDrawer('mergeTarget')}
      />
      {!hasQuestions && (
        <ListRow
          icon={Trash}
          title="Delete topic"
          isDestructive
          onPress={() => onOpenDrawer('delete')}
        />
      )}
    </RowGroup>
  );
}
