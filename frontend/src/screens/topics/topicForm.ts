import { z } from 'zod/v3';

import type { Schemas } from '@/api/types';
import type { Exam, Subject } from '@/lib/labels';

const MAX_LABEL_LENGTH = 200;

function createLabelSchema(emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(MAX_LABEL_LENGTH, `Shorten this to ${MAX_LABEL_LENGTH} characters.`);
}

export const topicFormSchema = z.object({
  subject: z.custom<Subject>(),
  chapter: createLabelSchema('Enter the chapter.'),
  name: createLabelSchema('Enter the name of the topic.'),
  exams: z.array(z.custom<Exam>()).min(1, 'Choose at least one exam.'),
});

export const EMPTY_TOPIC: Schemas['TopicInput'] = {
  subject: 'Physics',
  chapter: '',
  name: '',
  exams: [],
};
