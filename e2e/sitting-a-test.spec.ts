import { expect, test } from '@playwright/test';

import { chooseOption, pressButton, startShortTest, submitTest } from './support/player';

test('acceptance check 2: a 3-minute test submits itself at zero and Result opens', async ({
  page,
}) => {
  await page.clock.install();
  await startShortTest(page);
  // A response would correct the fast-forwarded clock, so the save has to be over first.
  const saved = page.waitForResponse((response) => response.request().method() === 'PUT');
  await chooseOption(page, 'A');
  await saved;
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await page.clock.fastForward('02:00');
  await expect(page.getByRole('timer')).toHaveText(/^0:\d\d$/);
  await page.clock.fastForward('01:00');

  await expect(page.getByRole('heading', { name: 'Result' })).toBeVisible();
  await expect(page.getByLabel('Score: 4 of 16')).toBeVisible();
});

test('acceptance check 3: 2 correct, 1 wrong and 1 skipped give 7 marks and 66.7%', async ({
  page,
}) => {
  await startShortTest(page);
  for (const letter of ['A', 'A', 'B']) {
    await chooseOption(page, letter);
    await pressButton(page, 'Save & Next');
  }
  await submitTest(page);

  await expect(page.getByLabel('Score: 7 of 16')).toBeVisible();
  await expect(page.getByLabel('Accuracy: 66.7%')).toBeVisible();
});

test('acceptance check 4: an answered question marked for review shows as answered & marked', async ({
  page,
}) => {
  await startShortTest(page);
  await chooseOption(page, 'B');
  await pressButton(page, 'Mark for Review & Next');
  await pressButton(page, 'Question palette');

  await expect(page.getByRole('button', { name: 'Question 1, answered & marked' })).toBeVisible();
});
