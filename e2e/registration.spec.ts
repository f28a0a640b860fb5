import { expect, test } from '@playwright/test';

import {
  createAccount,
  createCredentials,
  getEditorAccount,
  signIn,
  submitSignInForm,
} from './support/accounts';
import { API_URL } from './support/environment';

test('a new student registers after a failed sign-in, onboards and reaches Home', async ({
  page,
}) => {
  await page.goto('/');
  await submitSignInForm(page, createCredentials());
  await page.getByRole('button', { name: 'Create an account with this email' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Meera');
  await page.getByRole('button', { name: 'Create account', exact: true }).click();

  for (const choice of ['Student', 'NEET', 'Dropper']) {
    await page.getByRole('radio', { name: choice }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
  }
  await page.getByRole('button', { name: 'Get started' }).click();

  await expect(page.getByRole('heading', { name: 'Meera' })).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: /Target exam.*NEET/ })).toBeVisible();
});

test('a stored session opens without the server', async ({ page }) => {
  await signIn(page, await createAccount('Kabir'));

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Kabir' })).toBeVisible();
});

test('a changed name is still there after signing out and in', async ({ page }) => {
  const account = await createAccount('Zoya');
  await signIn(page, account);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Name/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Zoya K');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await submitSignInForm(page, account.credentials);

  await expect(page.getByRole('heading', { name: 'Zoya K' })).toBeVisible();
});

test("an editor has no student's Home tab", async ({ page }) => {
  await signIn(page, await getEditorAccount());

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveCount(0);
});
