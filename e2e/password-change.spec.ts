import { expect, test } from '@playwright/test';

import { createAccount, signIn, submitSignInForm } from './support/accounts';
import { pressButton } from './support/player';

test('a changed password signs the user in', async ({ page }) => {
  const account = await createAccount('Ishaan');
  const password = 'a different password';
  await signIn(page, account);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Password');
  await page.getByLabel('Current password').fill(account.credentials.password);
  await page.getByLabel('New password').fill(password);
  await pressButton(page, 'Change password');

  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await submitSignInForm(page, { ...account.credentials, password });

  await expect(page.getByRole('heading', { name: 'Ishaan' })).toBeVisible();
});
