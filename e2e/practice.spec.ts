import { expect, type Page, test } from '@playwright/test';

import { createAccount, signIn } from './support/accounts';
import { sitShortTest } from './support/attempts';
import {
  chooseOption,
  createShortTest,
  pressButton,
  startShortTest,
  submitTest,
} from './support/player';

const QUESTION_COUNT = 10;

/** Option A is the key. Answers A to the first `correctCount` questions and B to the rest. */
async function answerAndSubmit(page: Page, correctCount: number): Promise<void> {
  for (let number = 1; number <= QUESTION_COUNT; number += 1) {
    await expect(page.getByRole('heading', { name: `Question ${number}` })).toBeVisible();
    await chooseOption(page, number <= correctCount ? 'A' : 'B');
    if (number < QUESTION_COUNT) await pressButton(page, 'Save & Next');
  }
  await submitTest(page);
}

test('practising a weak topic clears its flag', async ({ page }) => {
  const weakTopic = page.getByRole('button', { name: /^Kinematics .*, weak topic$/ });
  await startShortTest(page, QUESTION_COUNT);
  await answerAndSubmit(page, 2);
  await expect(page.getByLabel('Score: 0 of 40')).toBeVisible();
  await page.goto('/');
  await expect(weakTopic).toBeVisible();

  await page.getByRole('button', { name: /^Practise Kinematics/ }).click();
  await answerAndSubmit(page, QUESTION_COUNT);
  await expect(page.getByLabel('Score: 40 of 40')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByText(/^None so far/)).toBeVisible();
  await expect(weakTopic).toBeHidden();
});

test('custom practice that is submitted offline shows its exact score', async ({
  page,
  context,
}) => {
  const student = await createAccount();
  await sitShortTest(student, await createShortTest(QUESTION_COUNT), 0);
  await signIn(page, student);
  await page.goto('/');
  await pressButton(page, 'Custom practice');
  await pressButton(page, 'Start 10 questions · 24 min');
  await expect(page.getByRole('heading', { name: 'Question 1' })).toBeVisible();
  await context.setOffline(true);

  await answerAndSubmit(page, 7);

  await expect(page.getByText('Provisional: 25 of 40')).toBeVisible();
});
