import { randomUUID } from 'node:crypto';

import { createQuestion, createTopic } from '../../content-factories.js';
import { buildQuestionCsv, stageFile } from '../../question-import-factories.js';
import { KEY_B, startRegrade } from '../../regrade-factories.js';
import {
  allowEditor,
  type RouteCases,
  type RouteContext,
  type RouteInput,
  withBody,
} from '../route-case.js';
import { createMistake } from './attempt-cases.js';

/** The second row has no key among its options, so the import rejects it. */
const QUESTION_CSV = buildQuestionCsv([{}, { answer: 'Z' }]);
const REGRADE_BODY = { change: KEY_B, version: 1 };

function buildTopicBody(): object {
  return { exams: ['neet'], subject: 'Biology', chapter: 'Cells', name: randomUUID() };
}

async function createTopicInput({ editor }: RouteContext): Promise<RouteInput> {
  return { params: { id: (await createTopic(editor)).id } };
}

async function createQuestionInput({ editor }: RouteContext): Promise<RouteInput> {
  const question = await createQuestion(editor);
  return { params: { id: question.id } };
}

/** A question's detail is a valid body for creating or replacing a question. */
async function createQuestionBodyInput({ editor }: RouteContext): Promise<RouteInput> {
  const question = await createQuestion(editor);
  return { params: { id: question.id }, body: question };
}

async function createAttemptedInput(context: RouteContext): Promise<RouteInput> {
  return { params: { id: (await createMistake(context)).questionId } };
}

async function createImportInput({ editor }: RouteContext): Promise<RouteInput> {
  return { params: { id: (await stageFile(editor, QUESTION_CSV)).id } };
}

export const QUESTION_CASES: RouteCases = {
  'GET /editor/chapters': [allowEditor(200)],
  'GET /editor/topics': [allowEditor(200)],
  'POST /editor/topics': [allowEditor(201), () => ({ body: buildTopicBody() })],
  'PUT /editor/topics/{id}': [
    allowEditor(200),
    async (context) => ({ ...(await createTopicInput(context)), body: buildTopicBody() }),
  ],
  'POST /editor/topics/{id}/merge': [
    allowEditor(200),
    async (context) => ({
      ...(await createTopicInput(context)),
      body: { targetTopicId: (await createTopic(context.editor)).id },
    }),
  ],
  'DELETE /editor/topics/{id}': [allowEditor(204), createTopicInput],

  'GET /editor/questions': [allowEditor(200)],
  'GET /editor/questions/count': [allowEditor(200)],
  'POST /editor/questions': [allowEditor(201), createQuestionBodyInput],
  'GET /editor/questions/{id}': [allowEditor(200), createQuestionInput],
  'PUT /editor/questions/{id}': [allowEditor(200), createQuestionBodyInput],
  'DELETE /editor/questions/{id}': [allowEditor(204), createQuestionInput],
  'POST /editor/questions/bulk': [
    allowEditor(200),
    () => ({ body: { action: 'publish', filter: { status: 'draft' } } }),
  ],
  'POST /editor/rich-text/preview': [allowEditor(200), () => ({ body: { sources: ['Speed'] } })],

  'GET /editor/question-files/template': [allowEditor(200)],
  'GET /editor/question-files/export': [allowEditor(200), () => ({ query: { status: 'draft' } })],
  'POST /editor/question-imports': [allowEditor(201), () => ({ file: Buffer.from(QUESTION_CSV) })],
  'GET /editor/question-imports': [allowEditor(200)],
  'GET /editor/question-imports/{id}': [allowEditor(200), createImportInput],
  'GET /editor/question-imports/{id}/preview': [allowEditor(200), createImportInput],
  'GET /editor/question-imports/{id}/rejections': [allowEditor(200), createImportInput],
  'GET /editor/question-imports/{id}/rejections/file': [allowEditor(200), createImportInput],
  'POST /editor/question-imports/{id}/start': [allowEditor(200), withBody(createImportInput, {})],
  'DELETE /editor/question-imports/{id}': [allowEditor(204), createImportInput],

  // Only a user who has submitted the question may report it.
  'POST /questions/{id}/reports': [
    [401, 204, 404, 403, 403, 404],
    withBody(createAttemptedInput, { reason: 'wrongKey' }),
  ],
  'GET /editor/needs-attention': [allowEditor(200)],
  'GET /editor/questions/{id}/quality': [allowEditor(200), createAttemptedInput],
  'POST /editor/questions/{id}/confirm-key': [allowEditor(204), createAttemptedInput],
  'GET /editor/questions/{id}/reports': [allowEditor(200), createQuestionInput],
  'POST /editor/questions/{id}/reports/resolve': [
    allowEditor(204),
    withBody(createQuestionInput, { status: 'dismissed' }),
  ],

  'POST /editor/questions/{id}/regrades/preview': [
    allowEditor(200),
    withBody(createAttemptedInput, REGRADE_BODY),
  ],
  'POST /editor/questions/{id}/regrades': [
    allowEditor(201),
    withBody(createAttemptedInput, REGRADE_BODY),
  ],
  'GET /editor/questions/{id}/regrades': [allowEditor(200), createQuestionInput],
  'GET /editor/regrades/{id}': [
    allowEditor(200),
    async (context) => {
      const { id } = await startRegrade(await createMistake(context), KEY_B);
      return { params: { id } };
    },
  ],
};
