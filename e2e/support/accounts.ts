import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { getTestLogin } from '../../frontend/dev/testLogins';
import { type ApiClient, createApiClient, readData, type Schemas } from './api';

export interface Account {
  credentials: Schemas['Credentials'];
  user: Schemas['User'];
  /** Authenticated as this account. */
  api: ApiClient;
}

export function createCredentials(): Schemas['Credentials'] {
  return { email: `${randomUUID()}@example.com`, password: 'correct horse battery' };
}

/** Registers and onboards an account that no other test uses. */
export async function createAccount(
  displayName: string = 'Asha',
  onboarding: Schemas['Onboarding'] = { role: 'student', targetExam: 'jeeMain', classLevel: 'XII' },
): Promise<Account> {
  const credentials = createCredentials();
  const body = { ...credentials, displayName };
  const { token } = await readData(createApiClient().POST('/auth/register', { body }));
  const api = createApiClient(token);
  const user = await readData(api.PUT('/me/onboarding', { body: onboarding }));
  return { credentials, user, api };
}

/** Returns the editor's test login, which all tests share: no request can grant that role. */
export async function getEditorAccount(): Promise<Account> {
  const credentials = getTestLogin('editor');
  const { token, user } = await readData(
    createApiClient().POST('/auth/login', { body: credentials }),
  );
  return { credentials, user, api: createApiClient(token) };
}

export async function submitSignInForm(
  page: Page,
  { email, password }: Schemas['Credentials'],
): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Opens the app, signs in through the form and waits for the account's first tab. */
export async function signIn(page: Page, account: Account): Promise<void> {
  await page.goto('/');
  await submitSignInForm(page, account.credentials);
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
}
