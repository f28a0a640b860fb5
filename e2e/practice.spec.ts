import { expect, type Page, test } from '@playwright/test';

import { chooseOption, pressButton, startShortTest, submitTest } from './support/player';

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
