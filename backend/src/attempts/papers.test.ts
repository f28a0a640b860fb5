import { describe, expect, it } from 'vitest';

import {
  buildAnswers,
  createRunningAttempt,
  createSimpleTest,
  RIGHT,
  sitTest,
  startAttempt,
  submitAttempt,
  WRONG,
} from '../../test/attempt-factories.js';
import { createQuestion, createTest } from '../../test/content-factories.js';
import { createImage, uploadImage } from '../../test/image-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import { HOUR_MS } from '../common/durations.js';
import type { QuestionInput } from '../questions/questions.schemas.js';
import { paperSchema, solutionsSchema } from './papers.schemas.js';

const app = useTestApp();

async function startWithQuestion(editor: TestUser, overrides: Partial<QuestionInput> = {}) {
  const question = await createQuestion(editor, overrides);
  const questionIds = [question.id];
  const test = await createTest(editor, { sections: [{ questionIds }] });
  return {
    question,
    ...(await createRunningAttempt(app, { editor, testId: test.id, questionIds })),
  };
}

async function createImageUrl(editor: TestUser, color: string): Promise<string> {
  return (await uploadImage(editor, await createImage(8, 8, color).png().toBuffer())).body.url;
}

describe('GET /attempts/:id/paper', () => {
  it.each(['gzip', 'identity'])(
    'sends the documented paper with the encoding %s',
    async (encoding) => {
      const { student, path } = await createRunningAttempt(app, await createSimpleTest(app, 2));

      const { body, headers } = await student
        .get(`${path}/paper`)
        .set('accept-encoding', encoding)
        .expect(200);

      expect(headers['content-encoding'] ?? 'identity').toBe(encoding);
      expect(paperSchema.parse(body)).toEqual(body);
      expect(body).toMatchObject({
        maxScore: 8,
        phases: [{ startMs: 0, endMs: HOUR_MS }],
        sections: [
          {
            subject: 'Physics',
            marksCorrect: 4,
            marksWrong: -1,
            questions: [{ number: 1 }, { number: 2 }],
          },
        ],
      });
    },
  );

  it('lists the images of the questions, but not those of the explanations', async () => {
    const editor = await app.createUser('editor');
    const imageUrl = await createImageUrl(editor, 'red');
    const explanation = `![Working](${await createImageUrl(editor, 'blue')})`;
    const { student, path } = await startWithQuestion(editor, { imageUrl, explanation });

    expect((await student.get(`${path}/paper`)).body.imageUrls).toEqual([imageUrl]);
  });

  it('follows a correction of the wording', async () => {
    const { editor, student, path, question } = await startWithQuestion(
      await app.createUser('editor'),
    );
    await student.get(`${path}/paper`).expect(200);

    await editor
      .put(`/editor/questions/${question.id}`, { ...question, text: 'Corrected wording' })
      .expect(200);

    expect((await student.get(`${path}/paper`)).text).toContain('Corrected wording');
  });
});

describe('before the first submit', () => {
  /** Returns all that a student can fetch across a discarded attempt and the next, without ids. */
  async function readEverything(overrides: Partial<QuestionInput>): Promise<string> {
    const editor = await app.createUser('editor');
    const { student, path, testId, questionIds } = await startWithQuestion(editor, {
      text: 'Which?',
      ...overrides,
    });
    const readAttempt = async (attemptPath: string) => [
      await student.put(`${attemptPath}/answers`, { answers: buildAnswers(questionIds, [[0]]) }),
      await student.get(attemptPath),
      await student.get(`${attemptPath}/paper`),
      await student.get(`${attemptPath}/solutions`),
      await student.get('/home'),
    ];
    const responses = await readAttempt(path);
    responses.push(await student.post(`${path}/discard`), ...(await readAttempt(path)));
    const restart = await student.post('/attempts', { testId });
    responses.push(restart, ...(await readAttempt(`/attempts/${restart.body.id}`)));
    return responses
      .map(({ text }) => text)
      .join('\n')
      .replaceAll(/[\da-f-]{36}/g, 'ID');
  }

  it('no response depends on the key or the explanation', async () => {
    const first = await readEverything({ correctOptions: [0], explanation: 'Because $x^2$.' });
    const second = await readEverything({ correctOptions: [2], explanation: 'Since $\\pi$.' });

    expect(first).toBe(second);
  });
});

describe('GET /attempts/:id/solutions', () => {
  it('gives each question its key, explanation and graded response', async () => {
    const { student, attempt, path, questionIds } = await createRunningAttempt(
      app,
      await createSimpleTest(app, 2),
    );
    const [questionId] = questionIds;
    await submitAttempt(student, attempt.id, {
      answers: [{ questionId, value: WRONG, marked: true, changedAtMs: 1 }],
      visits: [{ questionId, startMs: 0, endMs: 42_000 }],
    });

    const { body, text } = await student.get(`${path}/solutions`).expect(200);

    expect(solutionsSchema.parse(body)).toEqual(body);
    expect(text).toContain('It follows from the definition.');
    expect(body).toMatchObject({
      questions: questionIds.map((id) => ({ id, correctOptions: RIGHT })),
      responses: [
        { value: WRONG, outcome: 'wrong', marks: -1, marked: true, visited: true, timeSec: 42 },
        { value: null, outcome: 'skipped', marks: 0, marked: false, visited: false, timeSec: 0 },
      ],
    });
  });

  it('keeps a numeric answer a string', async () => {
    const { student, path, ...test } = await startWithQuestion(await app.createUser('editor'), {
      type: 'numeric',
    });
    await sitTest(student, test, ['5.00']);

    expect((await student.get(`${path}/solutions`)).body.responses).toMatchObject([
      { value: '5.00', outcome: 'correct' },
    ]);
  });

  it('serves the submitted attempt during a retake, but not the retake', async () => {
    const { student, attempt, path, testId } = await createRunningAttempt(
      app,
      await createSimpleTest(app, 1),
    );
    await submitAttempt(student, attempt.id);
    const retake = await startAttempt(student, testId);

    await student.get(`${path}/solutions`).expect(200);
    await student.get(`/attempts/${retake.id}/solutions`).expect(409);
  });
});

describe('a retake of a submitted test', () => {
  it('carries the marks of each response, also after a discarded retake', async () => {
    const { student, attempt, testId, questionIds } = await createRunningAttempt(
      app,
      await createSimpleTest(app, 1),
    );
    await submitAttempt(student, attempt.id);
    await student.post(`/attempts/${(await startAttempt(student, testId)).id}/discard`).expect(200);

    expect((await startAttempt(student, testId)).responseMarks).toEqual([
      {
        questionId: questionIds[0],
        skippedMarks: 0,
        choices: [{ options: RIGHT, marks: 4 }],
        ranges: [],
        otherMarks: -1,
      },
    ]);
  });
});
