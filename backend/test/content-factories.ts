import { randomUUID } from 'node:crypto';

import type { z } from 'zod';

import type { SeriesDetail } from '../src/catalog/catalog.schemas.js';
import type { SeriesInput } from '../src/catalog/series.schemas.js';
import type {
  EditorTest,
  SectionInput,
  TestInput,
  testInputSchema,
} from '../src/catalog/tests.schemas.js';
import type { QuestionType } from '../src/common/enums.js';
import { purchases } from '../src/purchases/purchases.tables.js';
import {
  type BulkInsertResult,
  QuestionBulkService,
} from '../src/questions/question-bulk.service.js';
import {
  type QuestionDetail,
  type QuestionInput,
  questionInputSchema,
} from '../src/questions/questions.schemas.js';
import type { Topic, TopicInput } from '../src/questions/topics.schemas.js';
import type { ApiClient } from './api-client.js';
import type { TestApp } from './test-app.js';

export type TestOverrides = Partial<Omit<TestInput, 'sections'>> & {
  sections?: (Partial<SectionInput> & Pick<SectionInput, 'questionIds'>)[];
};

const OPTIONS = ['First', 'Second', 'Third', 'Fourth'];

const ANSWER_FIELDS: Record<QuestionType, Partial<QuestionInput>> = {
  singleMCQ: { options: OPTIONS, correctOptions: [0] },
  multiMCQ: { options: OPTIONS, correctOptions: [0, 1, 3] },
  numeric: { numericRanges: [{ min: 5, max: 5 }] },
};

function buildQuestionFields(overrides: Partial<QuestionInput>): Partial<QuestionInput> {
  const type = overrides.type ?? 'singleMCQ';
  return {
    type,
    text: `Question ${randomUUID()}`,
    ...ANSWER_FIELDS[type],
    explanation: 'It follows from the definition.',
    status: 'published',
    ...overrides,
  };
}

async function createResource<Resource>(
  editor: ApiClient,
  path: string,
  body: object,
): Promise<Resource> {
  const response = await editor.post(path, body);
  if (response.status !== 201) {
    throw new Error(
      `POST ${path} expected status 201, received ${response.status}: ${response.text}`,
    );
  }
  return response.body;
}

export function createTopic(
  editor: ApiClient,
  overrides: Partial<TopicInput> = {},
): Promise<Topic> {
  const defaults = {
    exams: ['jeeMain'],
    subject: 'Physics',
    chapter: 'Kinematics',
    name: `Topic ${randomUUID()}`,
  };
  return createResource(editor, '/editor/topics', { ...defaults, ...overrides });
}

/** Published, in a new topic. The key is [0] for singleMCQ, [0, 1, 3] for multiMCQ and 5 for numeric. */
export async function createQuestion(
  editor: ApiClient,
  overrides: Partial<QuestionInput> = {},
): Promise<QuestionDetail> {
  const topicId =
    overrides.topicId === undefined ? (await createTopic(editor)).id : overrides.topicId;
  return createResource(
    editor,
    '/editor/questions',
    buildQuestionFields({ ...overrides, topicId }),
  );
}

/** The questions share one topic. */
export async function createQuestions(
  editor: ApiClient,
  count: number,
  overrides: Partial<QuestionInput> = {},
): Promise<QuestionDetail[]> {
  const topicId = overrides.topicId ?? (await createTopic(editor)).id;
  const questions: QuestionDetail[] = [];
  while (questions.length < count) {
    questions.push(await createQuestion(editor, { ...overrides, topicId }));
  }
  return questions;
}

/** Free and published. */
export function createSeries(
  editor: ApiClient,
  overrides: Partial<SeriesInput> = {},
): Promise<SeriesDetail> {
  const defaults = {
    title: 'Mechanics',
    exam: 'jeeMain',
    kind: 'chapter',
    priceInr: 0,
    published: true,
  };
  return createResource(editor, '/editor/series', { ...defaults, ...overrides });
}

/** A published 60-minute JEE Main test in a new series; by default it has one question. */
export async function buildTestInput(
  editor: ApiClient,
  overrides: TestOverrides = {},
): Promise<z.input<typeof testInputSchema>> {
  const sections = overrides.sections ?? [{ questionIds: [(await createQuestion(editor)).id] }];
  return {
    title: 'Kinematics 1',
    kind: 'chapter',
    exam: 'jeeMain',
    durationMin: 60,
    published: true,
    ...overrides,
    seriesId: overrides.seriesId ?? (await createSeries(editor)).id,
    sections: sections.map((section) => ({ name: 'Physics', ...section })),
  };
}

export async function createTest(
  editor: ApiClient,
  overrides: TestOverrides = {},
): Promise<EditorTest> {
  return createResource(editor, '/editor/tests', await buildTestInput(editor, overrides));
}

export async function createPaidPurchase(
  app: TestApp,
  userId: string,
  seriesId: string,
): Promise<void> {
  await app.database.insert(purchases).values({
    userId,
    seriesId,
    store: 'googlePlay',
    storeKey: randomUUID(),
    productId: 'paid_series',
    isVerified: true,
    amountInr: 199,
    status: 'paid',
    createdAt: app.clock.now(),
  });
}

/** Inserts questions as one import, in the order given. A row without `topicId` becomes a draft. */
export async function importQuestions(
  app: TestApp,
  rows: Partial<QuestionInput>[],
): Promise<{ importId: string; results: BulkInsertResult[] }> {
  const bulkService = app.nest.get(QuestionBulkService);
  const importId = randomUUID();
  const inputs = rows.map((row) => questionInputSchema.parse(buildQuestionFields(row)));
  const bulkQuestions = (await bulkService.typesetQuestions(inputs)).flatMap(
    ({ documents }, index) => {
      const input = inputs[index];
      return input ? [{ input, documents, importId, importRowNumber: index + 1 }] : [];
    },
  );
  const results = await app.database.transaction((transaction) =>
    bulkService.insertQuestions(transaction, bulkQuestions),
  );
  return { importId, results };
}
