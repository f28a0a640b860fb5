import { expect, type Page, test } from '@playwright/test';

import { createAccount, signIn, submitSignInForm } from './support/accounts';
import {
  chooseOption,
  createShortTest,
  pressButton,
  startTest,
  submitTest,
} from './support/player';

async function sitTest(page: Page): Promise<void> {
  await startTest(page, await createShortTest());
  await chooseOption(page, 'A');
  await submitTest(page);
  await expect(page.getByLabel('Score: 4 of 16')).toBeVisible();
}

async function deleteAccount(page: Page): Promise<void> {
  await page.goto('/profile');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Yes, delete for good');
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
}

async function continueWithGoogle(page: Page): Promise<void> {
  await pressButton(page, 'Continue with Google');
  await page.getByRole('button', { name: 'New user' }).click();
}

async function completeOnboarding(page: Page): Promise<void> {
  for (const choice of ['Student', 'JEE Main', 'Dropper']) {
    await page.getByRole('radio', { name: choice }).click();
    await pressButton(page, 'Continue');
  }
  await pressButton(page, 'Get started');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

test('acceptance check 11: after deletion, Google sign-in starts onboarding with no attempts', async ({
  page,
}) => {
  await page.goto('/');
  await continueWithGoogle(page);
  await completeOnboarding(page);
  await sitTest(page);

  await deleteAccount(page);
  await continueWithGoogle(page);
  await completeOnboarding(page);

  await expect(page.getByText('No tests taken yet – start a chapter test.')).toBeVisible();
});

test('acceptance check 11: after deletion, the same email starts onboarding with no attempts', async ({
  page,
}) => {
  const account = await createAccount();
  await signIn(page, account);
  await sitTest(page);

  await deleteAccount(page);
  await submitSignInForm(page, account.credentials);
  await pressButton(page, 'Create an account with this email');
  await page.getByLabel('Name', { exact: true }).fill('Asha');
  await pressButton(page, 'Create account');
  await completeOnboarding(page);

  await expect(page.getByText('No tests taken yet – start a chapter test.')).toBeVisible();
});
