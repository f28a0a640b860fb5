import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createAccount, getEditorAccount, signIn } from './accounts';
import { readData } from './api';

/** Publishes a 3-minute JEE Main test in one new topic at +4/−1. Option A is always the key. */
export async function createShortTest(
  questionCount: number = 4,
  priceInr: number = 0,
): Promise<string> {
  const { api } = await getEditorAccount();
  const name = `Kinematics ${randomUUID()}`;
  const topic = await readData(
    api.POST('/editor/topics', {
      body: { exams: ['jeeMain'], subject: 'Physics', chapter: 'Kinematics', name },
    }),
  );
  const questionIds: string[] = [];
  for (let timeSec = 3; questionIds.length < questionCount; timeSec += 1) {
    const question = await readData(
      api.POST('/editor/questions', {
        body: {
          type: 'singleMCQ',
          text: `${name}: how far does a body at $2\\,\\text{m/s}$ move in ${timeSec} s?`,
          options: [2, 3, 4, 5].map((speed) => `${speed * timeSec} m`),
          correctOptions: [0],
          explanation: 'Distance is $vt$.',
          topicId: topic.id,
          difficulty: 'simple',
          status: 'published',
        },
      }),
    );
    questionIds.push(question.id);
  }
  const facts = { title: name, exam: 'jeeMain', kind: 'chapter', published: true } as const;
  const series = await readData(api.POST('/editor/series', { body: { ...facts, priceInr } }));
  const sections = [{ name: 'Physics', questionIds, marksCorrect: 4, marksWrong: -1 }];
  const test = await readData(
    api.POST('/editor/tests', {
      body: { ...facts, seriesId: series.id, durationMin: 3, sections },
    }),
  );
  return test.id;
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function chooseOption(page: Page, letter: string): Promise<void> {
  return page.getByRole('radio', { name: `Option ${letter}:` }).click();
}

/** Signs in as a new student and starts a new short test from its instructions. */
export async function startShortTest(page: Page, questionCount?: number): Promise<void> {
  const testId = await createShortTest(questionCount);
  await signIn(page, await createAccount());
  await startTest(page, testId);
}

/** Starts a test from its instructions as the signed-in user. */
export async function startTest(page: Page, testId: string): Promise<void> {
  await page.goto(`/tests/${testId}`);
  await page.getByRole('checkbox', { name: 'I have read the instructions' }).click();
  await pressButton(page, 'Start test');
  await expect(page.getByRole('heading', { name: 'Question 1' })).toBeVisible();
}

export async function submitTest(page: Page): Promise<void> {
  await pressButton(page, 'Question palette');
  await pressButton(page, 'Submit test');
  await pressButton(page, 'Submit');
}
