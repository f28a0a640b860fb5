import { screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { buildKnowledgeReport, buildTopicReport } from '@test/fixtures/reports';
import { renderWithProviders } from '@test/renderWithProviders';

import { KnowledgeTab } from '../knowledge/KnowledgeTab';
import type { ReportTabProps } from '../reportTabProps';
import { TopicsTab } from '../topics/TopicsTab';

const MENTOR_PROPS: ReportTabProps = {
  filter: { period: 'all', studentId: 'student-1' },
  isReadOnly: true,
};

describe("a mentor's view of the reports", () => {
  it('shows a weak topic that does not open', async () => {
    fakeApi.on('get', '/reports/topics', () => buildTopicReport());
    renderWithProviders(<TopicsTab {...MENTOR_PROPS} />);
    await screen.findByText('Torque');

    expect(screen.queryByRole('button', { name: /Torque/ })).not.toBeOnTheScreen();
  });

  it('offers no review of mistakes', async () => {
    fakeApi.on('get', '/reports/knowledge', () => buildKnowledgeReport());
    renderWithProviders(<KnowledgeTab {...MENTOR_PROPS} />);
    await screen.findByText('Torque');

    expect(screen.queryByText('Review mistakes')).not.toBeOnTheScreen();
  });

  it.each([
    ['Topics', TopicsTab],
    ['Knowledge', KnowledgeTab],
  ])('offers no practice in %s', async (_name, Tab) => {
    fakeApi.on('get', '/reports/topics', () => buildTopicReport());
    fakeApi.on('get', '/reports/knowledge', () => buildKnowledgeReport());
    renderWithProviders(<Tab {...MENTOR_PROPS} />);
    await screen.findByText('Torque');

    expect(screen.queryByRole('button', { name: /practi[cs]e/i })).not.toBeOnTheScreen();
  });

  it('explains a refusal', async () => {
    fakeApi.fail('get', '/reports/topics', { status: 403, code: 'notLinked' });
    renderWithProviders(<TopicsTab {...MENTOR_PROPS} />);

    expect(await screen.findByText(/not linked to this student/)).toBeOnTheScreen();
  });
});
