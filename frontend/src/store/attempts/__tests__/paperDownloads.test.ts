import { queryClient } from '@/api/queryClient';
import { getServices } from '@/services';
import { killRuntime, launchRuntime, setUpAttemptRuntime } from '@test/attemptRuntime';
import { fakeApi } from '@test/fakeApi';
import { ATTEMPT_ID, serveAttempt } from '@test/fakeAttemptApi';
import { fakeDevice } from '@test/fakeDevice';
import { buildPaper } from '@test/fixtures/papers';
import { buildUser } from '@test/fixtures/users';
import { signInAs } from '@test/session';

import { startLocalAttempt } from '../attemptLifecycle';
import { getImageUri } from '../paperFiles';

const IMAGE_URL = '/uploads/a';
const paper = buildPaper([{}], { imageUrls: [IMAGE_URL] });

async function startAttempt(): Promise<void> {
  await startLocalAttempt('test-1');
  await fakeDevice.advanceTime(0);
}

function findStoredPaper(): Promise<string | null> {
  return getServices().fileStorage.readText(`attempts/${ATTEMPT_ID}/paper.v1.json`);
}

setUpAttemptRuntime();
beforeEach(async () => {
  await signInAs(buildUser());
  await launchRuntime();
  serveAttempt(paper);
});

it('stores the paper and its images with no player open', async () => {
  await startAttempt();

  expect(await findStoredPaper()).toBe(JSON.stringify(paper));
  expect(await getImageUri(ATTEMPT_ID, IMAGE_URL)).not.toBeNull();
});

it('downloads a missing image at the next launch', async () => {
  jest.spyOn(getServices().fileStorage, 'download').mockRejectedValueOnce(new Error('Reset'));
  await startAttempt();
  await killRuntime();
  queryClient.clear();
  await launchRuntime();

  expect(await getImageUri(ATTEMPT_ID, IMAGE_URL)).not.toBeNull();
});

it('fetches the paper again after server errors, without a tap', async () => {
  fakeApi.fail('get', '/attempts/{id}/paper', { status: 503, code: 'unavailable' });
  await startAttempt();
  await fakeDevice.advanceTime(5000);
  fakeApi.on('get', '/attempts/{id}/paper', () => paper);
  await fakeDevice.advanceTime(20_000);

  expect(await findStoredPaper()).not.toBeNull();
});

it('receives a paper that takes 40 s on a slow connection', async () => {
  fakeApi.on(
    'get',
    '/attempts/{id}/paper',
    () => new Promise((resolve) => setTimeout(() => resolve(paper), 40_000)),
  );
  await startAttempt();
  await fakeDevice.advanceTime(40_000);

  expect(await findStoredPaper()).not.toBeNull();
});
