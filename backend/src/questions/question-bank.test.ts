import { beforeAll, describe, expect, it } from 'vitest';

import {
  createQuestion,
  createQuestions,
  createTest,
  createTopic,
  importQuestions,
} from '../../test/content-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';

const app = useTestApp();
let editor: TestUser;

beforeAll(async () => {
  editor = await app.createUser('editor');
});

async function listIds(query: object): Promise<string[]> {
  const { body } = await editor.get('/editor/questions').query(query).expect(200);
  return body.items.map((item: { id: string }) => item.id);
}

describe('GET /editor/questions', () => {
  it('finds every search word in the text or options, in any case and order', async () => {
    const question = await createQuestion(editor, {
      text: 'A Pendulum swings',
      options: ['a', 'b', 'c', 'Damped'],
    });
    await createQuestion(editor, { text: 'A pendulum rests' });

    expect(await listIds({ search: 'damped PENDULUM' })).toEqual([question.id]);
  });

  it('matches a two-letter search at the start of a word only', async () => {
    const first = await createQuestion(editor, { text: 'Zr is a metal' });
    const bracketed = await createQuestion(editor, { text: 'Zirconium (Zr)' });
    const later = await createQuestion(editor, { text: 'The oxide of Zr' });
    await createQuestion(editor, { text: 'Ezra weighs a block' });

    expect(await listIds({ search: 'zr' })).toEqual([later.id, bracketed.id, first.id]);
  });

  it('takes % in a search literally', async () => {
    const question = await createQuestion(editor, { text: 'A yield of 50%' });

    expect(await listIds({ search: '%' })).toEqual([question.id]);
  });

  it.each([
    [{ difficulty: 'difficult' }],
    [{ type: 'numeric' }],
    [{ status: 'draft' }],
    [{ sourceYear: 2019 }],
    [{ isOpenForPractice: true }],
  ] as const)('filters by %j', async (fields) => {
    const { topicId } = await createQuestion(editor);
    const question = await createQuestion(editor, { topicId, ...fields });

    expect(await listIds({ topicId, ...fields })).toEqual([question.id]);
  });

  it('filters by the exam, subject and chapter of the topic', async () => {
    const topic = await createTopic(editor, {
      exams: ['neet', 'boards'],
      subject: 'Biology',
      chapter: 'Cells',
    });
    const { id } = await createQuestion(editor, { topicId: topic.id });

    const results = await Promise.all(
      [{ exam: 'boards' }, { subject: 'Biology' }, { chapter: 'cells' }].map(listIds),
    );

    expect(results).toEqual([[id], [id], [id]]);
  });

  it('filters the questions that no test contains', async () => {
    const { topicId } = (await createTest(editor)).questions[0]!;
    const unused = await createQuestion(editor, { topicId });

    expect(await listIds({ topicId, isUnused: true })).toEqual([unused.id]);
  });

  it('pages from the newest question to the oldest', async () => {
    const [first, second, third] = await createQuestions(editor, 3);
    const topicId = first!.topicId;

    const { body } = await editor.get('/editor/questions').query({ topicId, limit: 2 });

    expect(body.items).toMatchObject([{ id: third!.id }, { id: second!.id }]);
    expect(await listIds({ topicId, cursor: body.nextCursor })).toEqual([first!.id]);
  });

  it('counts the questions that match a filter', async () => {
    const [question] = await createQuestions(editor, 2);

    const { body } = await editor
      .get('/editor/questions/count')
      .query({ topicId: question!.topicId })
      .expect(200);

    expect(body).toEqual({ count: 2, isCapped: false });
  });
});

describe('POST /editor/questions/bulk', () => {
  it('publishes the complete drafts of a filter and says what the others lack', async () => {
    const { id, topicId } = await createQuestion(editor, { status: 'draft' });
    const incomplete = await createQuestion(editor, { topicId, status: 'draft', explanation: '' });

    const { body } = await editor
      .post('/editor/questions/bulk', { action: 'publish', filter: { topicId } })
      .expect(200);

    expect(body).toMatchObject({
      changedCount: 1,
      hasMore: false,
      blockedCount: 1,
      blocked: [{ id: incomplete.id, missingFields: ['explanation'] }],
    });
    expect(await listIds({ topicId, status: 'published' })).toEqual([id]);
  });

  it('opens only the listed questions for practice', async () => {
    const [question] = await createQuestions(editor, 2);

    await editor
      .post('/editor/questions/bulk', { action: 'openForPractice', questionIds: [question!.id] })
      .expect(200);

    expect(await listIds({ topicId: question!.topicId, isOpenForPractice: true })).toEqual([
      question!.id,
    ]);
  });

  it('works through a large selection in repeated requests', async () => {
    const { importId } = await importQuestions(
      app,
      Array.from({ length: 2001 }, () => ({})),
    );
    const request = { action: 'openForPractice', filter: { importId } };

    const first = await editor.post('/editor/questions/bulk', request);
    const second = await editor.post('/editor/questions/bulk', request);

    expect([first.body, second.body]).toMatchObject([
      { changedCount: 2000, hasMore: true },
      { changedCount: 1, hasMore: false },
    ]);
  });

  it.each([[{}], [{ filter: { topic: 'Friction' } }]])(
    'refuses the unclear selection %j',
    async (selection) => {
      await editor.post('/editor/questions/bulk', { action: 'publish', ...selection }).expect(400);
    },
  );
});

describe('bulk insert', () => {
  it('skips a question that differs from one in the bank only by white space', async () => {
    const { id } = await createQuestion(editor, { text: 'Which is a vector?' });

    const { results } = await importQuestions(app, [{ text: 'Which  is a\r\nvector?' }]);

    expect(results).toEqual([{ id, isDuplicate: true }]);
  });

  it('keeps questions that differ only in an option', async () => {
    const text = 'Which is a gas?';

    const { results } = await importQuestions(app, [
      { text, options: ['CO'] },
      { text, options: ['Co'] },
      { text, options: ['CO'] },
    ]);

    expect(results.map((result) => result.isDuplicate)).toEqual([false, false, true]);
  });

  it('inserts a question once when two imports run together', async () => {
    await Promise.all([1, 2].map(() => importQuestions(app, [{ text: 'Concurrent' }])));

    expect(await listIds({ search: 'concurrent' })).toHaveLength(1);
  });
});
