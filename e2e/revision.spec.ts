import { expect, test } from '@playwright/test';

import { chooseOption, pressButton, startShortTest, submitTest } from './support/player';

test('a wrong answer is tagged, falls due, and is scheduled by a correct review', async ({
  page,
}) => {
  await startShortTest(page);
  await chooseOption(page, 'B');
  await submitTest(page);
  await pressButton(page, 'Solutions');
  await page.getByRole('radio', { name: 'Calculation' }).click();
  await pressButton(page, 'Bookmark');
  await pressButton(page, 'Add a note');
  await page.getByLabel('What should you remember next time?').fill('Multiply speed by time.');
  await pressButton(page, 'Save note');
  await expect(page.getByText('Your note')).toBeVisible();

  await page.goto('/');
  await pressButton(page, 'Due for revision: 1 mistake');
  await page.getByRole('radio', { name: 'Bookmarked' }).click();
  await expect(page.getByText('Multiply speed by time.')).toBeVisible();
  await pressButton(page, 'Revise');
  await chooseOption(page, 'A');
  await pressButton(page, 'Check');
  await expect(page.getByText('Correct · 1 of 3 to fix it')).toBeVisible();
  await pressButton(page, 'Finish');
  await expect(page.getByText('You are all caught up')).toBeVisible();
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Due for revision: 0 mistakes' })).toBeVisible();

  await page.goto('/reports?tab=strategy');
  await expect(page.getByLabel('Calculation: 5 marks lost in 1 answer')).toBeVisible();
});
