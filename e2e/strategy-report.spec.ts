import { expect, test } from '@playwright/test';

import { chooseOption, pressButton, startShortTest, submitTest } from './support/player';

test('a result leads to its strategy report, and an action to its questions', async ({ page }) => {
  await startShortTest(page);
  await chooseOption(page, 'A');
  await pressButton(page, 'Save & Next');
  await chooseOption(page, 'A');
  await chooseOption(page, 'B');
  await pressButton(page, 'Save & Next');
  await chooseOption(page, 'A');
  await submitTest(page);

  await page.getByRole('button', { name: '5 marks were within reach' }).click();
  await expect(page.getByLabel('Attempt rate: 75%')).toBeVisible();
  await expect(page.getByLabel('Left without Save & Next: 1 answer, −4 marks')).toBeVisible();

  await page.getByRole('slider', { name: 'Timeline' }).click({ position: { x: 1, y: 30 } });
  await expect(page.getByText('Question 1', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Trust your first answer' }).click();
  await expect(page.getByText('1 of 4 questions')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Question 2' })).toBeVisible();
});
