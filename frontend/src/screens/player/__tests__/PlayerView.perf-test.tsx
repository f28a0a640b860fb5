import { measureRenders } from 'reassure';

import { createPaperLayout } from '@/components/attempt/paperLayout';
import { AppProviders } from '@/components/navigation/AppProviders';
import { ATTEMPT_ID } from '@test/fakeAttemptApi';
import { beginAttempt, setUpAttemptRuntime } from '@test/attemptRuntime';
import { fakeDevice } from '@test/fakeDevice';
import { buildPaper } from '@test/fixtures/papers';
import { pressButton, pressOption } from '@test/playerDriver';

import { PlayerView } from '../PlayerView';

// reassure renders one component, outside the router.
jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const paper = buildPaper(
  [
    { questionCount: 45 },
    { name: 'Chemistry', questionCount: 45 },
    { name: 'Biology', questionCount: 90 },
  ],
  { durationMin: 180 },
);
const player = { attemptId: ATTEMPT_ID, layout: createPaperLayout(paper) };

function measurePlayer(scenario: () => Promise<void>): Promise<unknown> {
  return measureRenders(<PlayerView player={player} notice={null} />, {
    wrapper: AppProviders,
    scenario,
  });
}

setUpAttemptRuntime();
beforeEach(() => beginAttempt(paper.durationMin));

test('10 timer ticks in a 180-question paper', async () => {
  await measurePlayer(async () => {
    for (let count = 0; count < 10; count += 1) await fakeDevice.advanceTime(1000);
  });
});

test('4 answer taps in a 180-question paper', async () => {
  await measurePlayer(async () => {
    for (const letter of ['A', 'B', 'C', 'D']) await pressOption(letter);
  });
});

test('10 next questions in a 180-question paper', async () => {
  await measurePlayer(async () => {
    for (let count = 0; count < 10; count += 1) await pressButton('Save & Next');
  });
});
