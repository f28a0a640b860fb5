import { randomUUID } from 'node:crypto';

import { expect, type Page, test } from '@playwright/test';

import { createAccount, signIn } from './support/accounts';
import { API_URL } from './support/environment';

const BODY = 'Why does friction point up the slope?';

async function fillDoubtForm(page: Page, title: string, body: string): Promise<void> {
  await page.getByRole('tab', { name: 'Doubts' }).click();
  await page.getByRole('button', { name: 'Ask', exact: true }).click();
  await page.getByRole('radio', { name: 'Physics' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Details' }).fill(body);
}

test('acceptance check 9: a 9-character doubt is rejected, a valid one is listed, and 3 reports hide it', async ({
  page,
  browser,
}) => {
  const title = `Friction ${randomUUID()}`;
  await signIn(page, await createAccount('Asha'));
  await fillDoubtForm(page, title, 'Why this?');
  await page.getByRole('button', { name: 'Post doubt' }).click();
  await expect(page.getByText('Write at least 10 characters.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Details' }).fill(BODY);
  await page.getByRole('button', { name: 'Post doubt' }).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  const id = new URL(page.url()).pathname.replace('/doubts/', '');

  for (const name of ['Kabir', 'Zoya']) {
    const { api } = await createAccount(name);
    await api.POST('/doubts/posts/{id}/reports', {
      params: { path: { id } },
      body: { reason: 'spam' },
    });
  }
  const readerPage = await browser.newPage();
  await signIn(readerPage, await createAccount('Meera'));
  await readerPage.getByRole('tab', { name: 'Doubts' }).click();
  await readerPage.getByRole('button', { name: title }).click();
  await readerPage.getByRole('button', { name: 'Options for the post by Asha' }).click();
  await readerPage.getByRole('button', { name: 'Report', exact: true }).click();
  await readerPage.getByRole('button', { name: 'Send report' }).click();

  await expect(readerPage.getByRole('heading', { name: title })).toHaveCount(0);
  await readerPage.goBack();
  await expect(readerPage.getByRole('heading', { name: 'Doubts', exact: true })).toBeVisible();
  await expect(readerPage.getByText(title)).toHaveCount(0);
  await page.reload();
  await expect(page.getByText('Hidden after reports')).toBeVisible();
  await readerPage.close();
});

test('a doubt whose response was lost is posted once after a restart', async ({ page }) => {
  const account = await createAccount();
  await signIn(page, account);
  await fillDoubtForm(page, 'Lost response', BODY);
  await page.route(
    `${API_URL}/doubts`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.getByRole('button', { name: 'Post doubt' }).click();
  await expect(page.getByText('Couldn’t post. Your draft is saved.')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Details' })).toHaveValue(BODY);
  await page.getByRole('button', { name: 'Post doubt' }).click();

  await expect(page.getByRole('heading', { name: 'Lost response' })).toBeVisible();
  const { data } = await account.api.GET('/doubts', { params: { query: { filter: 'mine' } } });
  expect(data?.items).toHaveLength(1);
});
