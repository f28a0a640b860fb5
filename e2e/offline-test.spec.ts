import { expect, test } from '@playwright/test';

import { API_URL } from './support/environment';
import { chooseOption, pressButton, startShortTest, submitTest } from './support/player';

test('acceptance check 5: an offline submission is provisional until a reconnect brings the rank', async ({
  page,
  context,
}) => {
  await startShortTest(page);
  await chooseOption(page, 'A');
  await pressButton(page, 'Save & Next');

  await context.setOffline(true);
  await chooseOption(page, 'B');
  await submitTest(page);
  await expect(page.getByText('Provisional: up to 8 of 16')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByLabel('Rank: 1 of 1')).toBeVisible();
  await expect(page.getByLabel('Score: 3 of 16')).toBeVisible();
});

test('case 1: answers given across an offline restart are all graded', async ({ page }) => {
  await startShortTest(page);
  await chooseOption(page, 'A');
  await pressButton(page, 'Save & Next');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await chooseOption(page, 'A');
  await pressButton(page, 'Save & Next');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Question 3' })).toBeVisible();
  await chooseOption(page, 'A');
  await submitTest(page);
  await expect(page.getByText('Provisional: up to 12 of 16')).toBeVisible();
  await page.goto('about:blank');

  await page.unrouteAll();
  await page.goto('/');
  await expect(page.getByText('12 / 16')).toBeVisible();
});

test('case 8: a submission whose response is lost is counted once', async ({ page }) => {
  await startShortTest(page);
  await chooseOption(page, 'A');
  await page.route(
    `${API_URL}/attempts/*/submit`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await submitTest(page);

  await expect(page.getByLabel('Score: 4 of 16')).toBeVisible();
  await expect(page.getByLabel('Rank: 1 of 1')).toBeVisible();
});

test('a retake submitted offline shows its exact score', async ({ page, context }) => {
  await startShortTest(page);
  await submitTest(page);
  await pressButton(page, 'Retake');
  await page.getByRole('checkbox', { name: 'I have read the instructions' }).click();
  await pressButton(page, 'Start test');
  await chooseOption(page, 'A');

  await context.setOffline(true);
  await pressButton(page, 'Save & Next');
  await chooseOption(page, 'B');
  await submitTest(page);

  await expect(page.getByText('Provisional: 3 of 16')).toBeVisible();
});
