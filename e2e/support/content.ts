import { randomUUID } from 'node:crypto';

import { getEditorAccount } from './accounts';
import { readData, type Schemas } from './api';

type QuestionContent = Pick<Schemas['QuestionInput'], 'text' | 'options' | 'explanation'>;
type TestStructure = Pick<Schemas['TestInput'], 'durationMin' | 'phaseDurationsMin' | 'sections'>;

/** Publishes single-correct questions in one new topic. Option A is always the key. */
export async function createQuestions(
  contents: QuestionContent[],
  topicName: string = `Kinematics ${randomUUID()}`,
): Promise<string[]> {
  const { api } = await getEditorAccount();
  const topic = await readData(
    api.POST('/editor/topics', {
      body: { exams: ['jeeMain'], subject: 'Physics', chapter: 'Kinematics', name: topicName },
    }),
  );
  const questionIds: string[] = [];
  for (const content of contents) {
    const question = await readData(
      api.POST('/editor/questions', {
        body: {
          ...content,
          type: 'singleMCQ',
          correctOptions: [0],
          topicId: topic.id,
          difficulty: 'simple',
          status: 'published',
        },
      }),
    );
    questionIds.push(question.id);
  }
  return questionIds;
}

/** Publishes a JEE Main test in a new series of the same title, and returns the test's id. */
export async function publishTest(
  structure: TestStructure,
  { title = `Test ${randomUUID()}`, priceInr = 0 } = {},
): Promise<string> {
  const { api } = await getEditorAccount();
  const facts = { title, exam: 'jeeMain', kind: 'chapter', published: true } as const;
  const series = await readData(api.POST('/editor/series', { body: { ...facts, priceInr } }));
  const test = await readData(
    api.POST('/editor/tests', { body: { ...facts, ...structure, seriesId: series.id } }),
  );
  return test.id;
}
