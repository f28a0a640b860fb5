import { expect, type Page, test } from '@playwright/test';

import { chooseOption, pressButton, startShortTest, submitTest } from './support/player';

const WEAK_TOPIC_NAME = /^Kinematics .*: 0% mastery, weak topic$/;

/** Answers every question of a new one-topic test wrongly, and opens Reports from its result. */
async function openReportsAfterWrongAnswers(page: Page, answerCount: number): Promise<void> {
  await startShortTest(page, answerCount);
  for (let number = 1; number <= answerCount; number += 1) {
    await expect(page.getByRole('heading', { name: `Question ${number}` })).toBeVisible();
    await chooseOption(page, 'B');
    if (number < answerCount) await pressButton(page, 'Save & Next');
  }
  await submitTest(page);
  await pressButton(page, 'Reports');
}

test('acceptance check 7: after 10 wrong answers in one topic, Reports lists it as weak', async ({
  page,
}) => {
  await openReportsAfterWrongAnswers(page, 10);

  await page.getByRole('tab', { name: 'Topics' }).click();

  await expect(page.getByRole('button', { name: WEAK_TOPIC_NAME })).toBeVisible();
});

test('a submitted test appears in the score trend and starts a streak on Home', async ({
  page,
}) => {
  await openReportsAfterWrongAnswers(page, 2);
  await expect(page.getByRole('slider', { name: 'Score trend: −25% in 1 test' })).toBeVisible();

  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByText('1-day streak')).toBeVisible();
});
