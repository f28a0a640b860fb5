import { expect, type Page, test } from '@playwright/test';

import { createAccount, signIn } from './support/accounts';
import { readData } from './support/api';
import { API_URL } from './support/environment';
import { createShortTest, pressButton } from './support/player';

/** Signs in as a new student and taps the locked test of a new ₹149 series. */
async function tapLockedTest(page: Page): Promise<{ testId: string; title: string }> {
  const testId = await createShortTest(1, 149);
  const student = await createAccount();
  const { seriesId, title } = await readData(
    student.api.GET('/tests/{id}', { params: { path: { id: testId } } }),
  );
  await signIn(page, student);
  await page.goto(`/series/${seriesId}`);
  await page.getByRole('button', { name: title }).click();
  return { testId, title };
}

async function payWithChoice(page: Page, choice: string): Promise<void> {
  await page.getByRole('button', { name: /^(Pay|Try again ·) ₹149$/ }).click();
  await page.getByRole('button', { name: choice }).click();
}

test('acceptance check 6: a locked test opens Checkout, and a payment unlocks it', async ({
  page,
}) => {
  const { title } = await tapLockedTest(page);
  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();

  await payWithChoice(page, 'Pay successfully');
  await pressButton(page, 'Start practising');

  await page.getByRole('button', { name: title }).click();
  await page.getByRole('checkbox', { name: 'I have read the instructions' }).click();
  await pressButton(page, 'Start test');
  await expect(page.getByRole('heading', { name: 'Question 1' })).toBeVisible();
});

test('a declined payment succeeds on retry', async ({ page }) => {
  await tapLockedTest(page);
  await payWithChoice(page, 'Decline');
  await expect(page.getByText('The payment didn’t go through')).toBeVisible();

  await payWithChoice(page, 'Pay successfully');

  await expect(page.getByRole('heading', { name: 'Series unlocked' })).toBeVisible();
});

test('a payment whose verification fails is picked up at the next launch', async ({ page }) => {
  const { testId } = await tapLockedTest(page);
  await page.route(`${API_URL}/purchases/verify`, (route) => route.abort());
  await payWithChoice(page, 'Pay successfully');
  await expect(page.getByText('We couldn’t confirm it yet')).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll();

  await page.goto(`/tests/${testId}`);

  await expect(page.getByRole('button', { name: 'Start test' })).toBeVisible();
});
