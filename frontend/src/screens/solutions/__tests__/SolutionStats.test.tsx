import { fakeApi } from '@test/fakeApi';
import { buildSolutions } from '@test/fixtures/solutions';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';

async function openSecondSolution(cohort: Schemas['Solutions']['cohort']): Promise<void> {
  fakeApi.on('get', '/attempts/{id}/solutions', () => ({ ...buildSolutions([{}, {}]), cohort }));
  await renderApp({ url: '/attempts/attempt-1/solutions?questionIds=question-2' });
  await screen.findByText('Explanation');
}

describe('the figures of a solution', () => {
  it('include the time and the share correct of other students', async () => {
    await openSecondSolution({
      studentCount: 10,
      correctShares: [0.1, 0.71],
      medianTimesSec: [10, 75],
    });
    expect(screen.getByLabelText('Others’ time: 1:15')).toBeOnTheScreen();
    expect(screen.getByLabelText('Got it right: 71%')).toBeOnTheScreen();
  });

  it('leave out other students while they are too few', async () => {
    await openSecondSolution(null);
    expect(screen.queryByText('Got it right')).toBeNull();
  });
});
