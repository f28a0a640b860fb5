import { expect, test } from '@playwright/test';

import { createAccount, signIn } from './support/accounts';
import { sitShortTest } from './support/attempts';
import { createShortTest, pressButton } from './support/player';

test('acceptance check 10: the Friends toggle shows only the user and accepted friends', async ({
  page,
}) => {
  const testId = await createShortTest();
  const [asha, friend, invitee, stranger] = await Promise.all([
    createAccount('Asha'),
    createAccount('Kabir'),
    createAccount('Tanvi'),
    createAccount('Meera'),
  ]);
  await sitShortTest(stranger, testId, 4);
  await sitShortTest(invitee, testId, 3);
  await sitShortTest(friend, testId, 3);
  const attemptId = await sitShortTest(asha, testId, 1);
  await friend.api.POST('/friends', { body: { code: asha.user.linkCode } });

  await signIn(page, asha);
  await page.goto(`/attempts/${attemptId}/result`);
  await page.getByRole('button', { name: 'Leaderboard' }).click();
  await expect(page.getByLabel('Rank 1, Meera, score 16')).toBeVisible();
  await expect(page.getByLabel('Your position: Rank 4, You, score 4')).toBeVisible();

  await pressButton(page, 'Add a friend');
  await page.getByLabel('Friend’s code').fill(invitee.user.linkCode.toLowerCase());
  await pressButton(page, 'Send');
  await expect(page.getByText('Request sent to Tanvi')).toBeVisible();

  await page.getByRole('radio', { name: 'Friends' }).click();
  await expect(page.getByText('No friends here yet')).toBeVisible();
  await pressButton(page, '1 friend request');
  await pressButton(page, 'Accept Kabir');
  await expect(page.getByRole('heading', { name: 'Your friends' })).toBeVisible();
  await page.goBack();

  await expect(page.getByLabel('Rank 1, Kabir, score 12')).toBeVisible();
  await expect(page.getByLabel('Your position: Rank 2, You, score 4')).toBeVisible();
  await expect(page.getByLabel(/^Rank \d+, /)).toHaveCount(2);
});
