import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { revisionCards } from '../../../src/revision/revision.tables.js';
import { RIGHT } from '../../attempt-factories.js';
import { createQuestion } from '../../content-factories.js';
import {
  allowOwner,
  allowStudents,
  type RouteCases,
  type RouteContext,
  type RouteInput,
  withBody,
} from '../route-case.js';
import { createMistake } from './attempt-cases.js';

/** The card is due. */
async function createCardInput(context: RouteContext): Promise<RouteInput> {
  const { questionId, attemptId } = await createMistake(context);
  await context.app.database
    .update(revisionCards)
    .set({ dueAt: context.app.clock.now() })
    .where(eq(revisionCards.questionId, questionId));
  return { params: { questionId, attemptId } };
}

export const STUDY_CASES: RouteCases = {
  'GET /revision/summary': [allowStudents(200), createCardInput],
  'GET /revision/topics': [allowStudents(200), createCardInput],
  'GET /revision/queue': [allowStudents(200), createCardInput],
  'GET /revision/cards': [allowStudents(200), createCardInput],
  'GET /revision/cards/{questionId}': [allowOwner(200), createCardInput],
  'PATCH /revision/cards/{questionId}': [
    allowOwner(200),
    withBody(createCardInput, { note: 'Check the sign' }),
  ],
  'POST /revision/cards/{questionId}/reviews': [
    allowOwner(200),
    withBody(createCardInput, { value: RIGHT, reviewCount: 0 }),
  ],
  // Another student gets an empty list.
  'GET /revision/attempts/{attemptId}/annotations': [allowStudents(200), createCardInput],

  'GET /practice': [allowStudents(200), () => ({ query: { exam: 'jeeMain' } })],
  'POST /practice/tests': [
    allowStudents(200),
    async ({ editor }) => {
      const { topicId } = await createQuestion(editor, { isOpenForPractice: true });
      return { body: { id: randomUUID(), topicIds: [topicId] } };
    },
  ],
};
