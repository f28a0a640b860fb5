import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { setServerErrors } from '@/api/formErrors';
import { updateAnnotation } from '@/api/revision';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { FormTextField } from '@/components/ui/FormTextField';
import { formatNumber } from '@/lib/format';
import { zodResolver } from '@/lib/zodResolver';

import type { AnnotationProps } from './useAnnotationChange';

const MAX_NOTE_LENGTH = 1000;
const NOTE_ERROR = `Shorten this to ${formatNumber(MAX_NOTE_LENGTH)} characters.`;

const noteFormSchema = z.object({
  note: z
    .string()
    .trim()
    .refine((note) => Array.from(note).length <= MAX_NOTE_LENGTH, NOTE_ERROR),
});

/** The note and its drawer. Closing the drawer keeps what was typed. */
export function NoteEditor({ annotation, onSaved }: AnnotationProps): ReactElement {
  const { questionId, note } = annotation;
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(noteFormSchema), values: { note } });
  const { errors, isSubmitting } = form.formState;

  const saveNote = form.handleSubmit(async (change) => {
    try {
      const saved = await updateAnnotation(questionId, change);
      onSaved?.(saved);
      setIsOpen(false);
    } catch (error) {
      setServerErrors(form, error, { note: NOTE_ERROR });
    }
  });

  const failure = errors.root?.server?.message;
  return (
    <>
      {note ? (
        <Banner
          tone="warning"
          icon={NotebookPen}
          title="Your note"
          message={note}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Button
          variant="outline"
          size="small"
          icon={NotebookPen}
          label="Add a note"
          onPress={() => setIsOpen(true)}
        />
      )}
      <Drawer
        title="Note to yourself"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            {failure ? <Banner tone="error" title={failure} /> : null}
            <Button label="Save note" isLoading={isSubmitting} onPress={() => saveNote()} />
          </>
        }
      >
        <FormTextField
          control={form.control}
          name="note"
          label="What should you remember next time?"
          hint="Only you can see this."
          multiline
          maxCharacterCount={MAX_NOTE_LENGTH}
        />
      </Drawer>
    </>
  );
}
