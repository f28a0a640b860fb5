import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { setServerErrors } from '@/api/formErrors';
import { invalidateQuestions } from '@/api/questions';
import { createTopic, updateTopic } from '@/api/topics';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { zodResolver } from '@/lib/zodResolver';

import { TopicFields } from './TopicFields';
import { EMPTY_TOPIC, topicFormSchema } from './topicForm';

type Props = {
  isOpen: boolean;
  onClose: () => void;
  /** The topic to edit; without it the form creates one. It is read once, at mount. */
  topic?: Schemas['Topic'];
  onSaved: (topic: Schemas['Topic']) => void;
};

/** Closing the drawer keeps what was typed. */
export function TopicFormDrawer({ topic, onSaved, ...drawerProps }: Props): ReactElement {
  const form = useForm({
    resolver: zodResolver(topicFormSchema),
    defaultValues: topic ?? EMPTY_TOPIC,
  });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (input) => {
    try {
      const savedTopic = await (topic ? updateTopic(topic.id, input) : createTopic(input));
      invalidateQuestions();
      // The next new topic is usually in the same chapter.
      if (!topic) form.setValue('name', '');
      onSaved(savedTopic);
    } catch (error) {
      setServerErrors(form, error);
    }
  });

  return (
    <Drawer
      {...drawerProps}
      title={topic ? 'Edit topic' : 'New topic'}
      footer={
        <>
          {errors.root?.server?.message && (
            <Banner tone="error" title={errors.root.server.message} />
          )}
          <Button
            label={topic ? 'Save topic' : 'Create topic'}
            isLoading={isSubmitting}
            onPress={() => submit()}
          />
        </>
      }
    >
      <TopicFields control={form.control} />
    </Drawer>
  );
}
