import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createAccount, signIn } from './accounts';
import { createQuestions, publishTest } from './content';

/** Publishes a 3-minute JEE Main test in one new topic at +4/−1. Option A is always the key. */
export async function createShortTest(
  questionCount: number = 4,
  priceInr: number = 0,
): Promise<string> {
  const title = `Kinematics ${randomUUID()}`;
  const contents = Array.from({ length: questionCount }, (_item, index) => {
    const timeSec = index + 3;
    return {
      text: `${title}: how far does a body at $2\\,\\text{m/s}$ move in ${timeSec} s?`,
      options: [2, 3, 4, 5].map((speed) => `${speed * timeSec} m`),
      explanation: 'Distance is $vt$.',
    };
  });
  const questionIds = await createQuestions(contents, title);
  const sections = [{ name: 'Physics', questionIds, marksCorrect: 4, marksWrong: -1 }];
  return publishTest({ durationMin: 3, sections }, { title, priceInr });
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
