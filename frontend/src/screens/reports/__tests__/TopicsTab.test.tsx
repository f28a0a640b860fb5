import { fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { buildTopicMastery, buildTopicReport } from '@test/fixtures/reports';
import { renderApp } from '@test/renderApp';

import type { Schemas } from '@/api/types';

function renderTopics(overrides?: Partial<Schemas['TopicReport']>): ReturnType<typeof renderApp> {
  fakeApi.on('get', '/reports/topics', () => buildTopicReport(overrides));
  return renderApp({ url: '/reports?tab=topics' });
}

async function expandChapter(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: /^Physics: 30%/ }));
  fireEvent.press(screen.getByRole('button', { name: /^Rotational motion: 30%/ }));
}

describe('the Topics tab', () => {
  it('flags a weak topic inside its subject and chapter', async () => {
    await renderTopics();

    await expandChapter();

    expect(screen.getByLabelText('Torque: 30%, 6 of 20 correct, Weak')).toBeOnTheScreen();
  });

  it('shows no accuracy for an unanswered topic', async () => {
    await renderTopics();

    await expandChapter();

    expect(screen.getByLabelText('Rolling: –, No answers')).toBeOnTheScreen();
  });

  it('shows accuracy by difficulty', async () => {
    await renderTopics();

    expect(await screen.findByLabelText('Simple: 30%, 6 of 20 correct')).toBeOnTheScreen();
  });

  it('shows the covered share of the syllabus', async () => {
    await renderTopics();

    expect(await screen.findByLabelText('Covered: 50%')).toBeOnTheScreen();
  });

  it('says so when no topic is weak', async () => {
    await renderTopics({ weakTopics: [] });

    expect(await screen.findByRole('heading', { name: 'No weak topics' })).toBeOnTheScreen();
  });

  it('shows the weak topics beyond the first five on request', async () => {
    const weakTopics = [...'ABCDEF'].map((id) => buildTopicMastery({ id, name: `Topic ${id}` }));
    await renderTopics({ weakTopics });

    fireEvent.press(await screen.findByRole('button', { name: 'Show all 6' }));

    expect(screen.getByText('Topic F')).toBeOnTheScreen();
  });

  it("opens the solutions to a weak topic's mistakes", async () => {
    const attempt = { attemptId: 'attempt-1', testTitle: 'Mock 3', questionIds: ['a', 'b'] };
    fakeApi.on('get', '/reports/topics/{id}/mistakes', () => ({
      attempts: [{ ...attempt, submittedAt: '2027-01-09T10:00:00.000Z' }],
    }));
    const app = await renderTopics();
    fireEvent.press(await screen.findByRole('button', { name: /^Torque: 32% mastery/ }));

    fireEvent.press(await screen.findByRole('button', { name: /Mock 3/ }));

    expect(app.getSearchParams()).toEqual({ attemptId: 'attempt-1', questionIds: 'a,b' });
  });
});
