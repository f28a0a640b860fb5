import { fireEvent, screen } from '@testing-library/react-native';
import { findChart, tapChart } from '@test/chartDriver';
import { fakeApi } from '@test/fakeApi';
import { buildKnowledgeReport } from '@test/fixtures/reports';
import { renderApp } from '@test/renderApp';

import type { Schemas } from '@/api/types';

async function renderKnowledge(overrides?: Partial<Schemas['KnowledgeReport']>): Promise<void> {
  fakeApi.on('get', '/reports/knowledge', () => buildKnowledgeReport(overrides));
  await renderApp({ url: '/reports?tab=knowledge' });
}

describe('the Knowledge tab', () => {
  it('summarizes the graph by quadrant', async () => {
    await renderKnowledge();

    expect(await findChart()).toHaveAccessibleName(
      'Knowledge graph. Quick wins: 1 topic. Effort paid off: 0 topics. Needs time: 0 topics. Change approach: 1 topic',
    );
  });

  it('starts with the weakest topic selected', async () => {
    await renderKnowledge();

    expect(await screen.findByText('32% mastery after 30 min')).toBeOnTheScreen();
  });

  it('selects the topic nearest to a tap', async () => {
    await renderKnowledge();

    await tapChart({ x: 70, y: 50 });

    expect(screen.getByRole('heading', { name: 'Moles' })).toBeOnTheScreen();
  });

  it('steps to the next topic', async () => {
    await renderKnowledge();

    fireEvent.press(await screen.findByRole('button', { name: 'Next topic' }));

    expect(screen.getByRole('heading', { name: 'Moles' })).toBeOnTheScreen();
  });

  it('explains an empty graph when every question was skipped', async () => {
    await renderKnowledge({ topics: [] });

    expect(await screen.findByText('No answers to plot yet')).toBeOnTheScreen();
  });
});
