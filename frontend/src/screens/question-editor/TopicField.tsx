import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { TopicChoices } from '@/components/questions/TopicChoices';
import { Drawer } from '@/components/ui/Drawer';
import { PickerTrigger } from '@/components/ui/PickerTrigger';
import { TopicFormDrawer } from '@/screens/topics/TopicFormDrawer';

type Props = {
  topic: Schemas['Topic'] | null;
  onChange: (topic: Schemas['Topic']) => void;
  error: string | undefined;
};

/** Chooses a topic, or creates one without leaving the question. */
export function TopicField({ topic, onChange, error }: Props): ReactElement {
  const [openDrawer, setOpenDrawer] = useState<'choices' | 'form'>();
  const newTopicAction = { label: 'New topic', onPress: () => setOpenDrawer('form') };

  function selectTopic({ id, exams, subject, chapter, name }: Schemas['Topic']): void {
    onChange({ id, exams, subject, chapter, name });
    setOpenDrawer(undefined);
  }

  return (
    <>
      <PickerTrigger
        label="Topic"
        labelAction={newTopicAction}
        placeholder="Choose a topic"
        selectedLabel={topic?.name}
        hint={topic ? `${topic.subject} · ${topic.chapter}` : undefined}
        error={error}
        isOpen={openDrawer === 'choices'}
        onPress={() => setOpenDrawer('choices')}
      />
      <Drawer
        title="Topic"
        headerAction={newTopicAction}
        isOpen={openDrawer === 'choices'}
        onClose={() => setOpenDrawer(undefined)}
      >
        <TopicChoices topicId={topic?.id} onSelect={selectTopic} />
      </Drawer>
      <TopicFormDrawer
        isOpen={openDrawer === 'form'}
        onClose={() => setOpenDrawer(undefined)}
        onSaved={selectTopic}
      />
    </>
  );
}
