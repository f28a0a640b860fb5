import { expect, type Page, test } from '@playwright/test';

import { createAccount, signIn } from './support/accounts';
import { sitShortTest } from './support/attempts';
import { createShortTest, pressButton } from './support/player';

async function openMentors(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Mentors/ }).click();
}

function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('acceptance check 8: a mentor sees a student’s score trend until the student unlinks', async ({
  page: studentPage,
  browser,
}) => {
  const student = await createAccount('Kavya');
  await sitShortTest(student, await createShortTest(), 1);
  await sitShortTest(student, await createShortTest(), 3);
  await signIn(studentPage, student);
  await openMentors(studentPage);
  await pressButton(studentPage, 'Invite a mentor');
  const code = await studentPage.getByLabel(/^Invite code:/).innerText();

  const mentorPage = await browser.newPage();
  await signIn(mentorPage, await createAccount('Mrs Rao', { role: 'mentor' }));
  await mentorPage.getByLabel('Student’s invite code').fill(code);
  await pressButton(mentorPage, 'Link');
  await expect(mentorPage.getByLabel('Average score: 50%')).toBeVisible();
  await mentorPage.getByRole('button', { name: /^Kavya/ }).click();
  await expect(mentorPage.getByLabel(/^Score trend/)).toBeVisible();
  await expect.poll(() => readDeviceStorage(mentorPage)).toContain('Kinematics');

  await studentPage.keyboard.press('Escape');
  await pressButton(studentPage, 'Unlink Mrs Rao');
  await pressButton(studentPage, 'Unlink mentor');
  await expect(studentPage.getByText('No mentors linked')).toBeVisible();

  await mentorPage.reload();
  await expect(mentorPage.getByText('You are not linked to this student')).toBeVisible();
  await expect.poll(() => readDeviceStorage(mentorPage)).not.toMatch(/Kavya|Kinematics/);
  await mentorPage.close();
});

test('a student links a mentor by the mentor’s code, after confirming the name', async ({
  page,
}) => {
  const mentor = await createAccount('Mrs Rao', { role: 'mentor' });
  await signIn(page, await createAccount());
  await openMentors(page);

  await pressButton(page, 'Enter a mentor’s code');
  await page.getByLabel('Mentor’s code', { exact: true }).fill(mentor.user.linkCode);
  await pressButton(page, 'Next');
  await expect(page.getByRole('heading', { name: 'Link Mrs Rao?' })).toBeVisible();
  await pressButton(page, 'Link mentor');

  await expect(page.getByRole('button', { name: 'Unlink Mrs Rao' })).toBeVisible();
});
