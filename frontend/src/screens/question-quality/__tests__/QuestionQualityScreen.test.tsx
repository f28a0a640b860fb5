import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { pressControl, renderEditorApp } from '@test/editorApp';
import { fakeApi } from '@test/fakeApi';
import {
  buildAttentionItem,
  buildQuality,
  buildQuestionReport,
  buildRegrade,
} from '@test/fixtures/questionQuality';
import { buildOverview, buildQuestionDetail } from '@test/fixtures/questions';

const URL = '/editor/questions/question-1/quality';
const QUALITY_PATH = '/editor/questions/{id}/quality';
const RESOLVE_PATH = '/editor/questions/{id}/reports/resolve';
const KEY_FLAG = { testTitle: 'Mock 1', value: [2], chosenCount: 9, answeredCount: 11 };

function toPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

function serveReports(reports: Schemas['QuestionReport'][]): void {
  fakeApi.on('get', QUALITY_PATH, () => buildQuality({ openReportCount: reports.length }));
  fakeApi.on('get', '/editor/questions/{id}/reports', () => toPage(reports));
}

async function openTab(name: RegExp): Promise<void> {
  await renderEditorApp(URL);
  fireEvent.press(await screen.findByRole('tab', { name }));
}

beforeEach(() => {
  fakeApi.on('get', '/editor/questions/{id}', () => buildQuestionDetail());
  fakeApi.on('get', '/editor/questions/{id}/regrades', () => toPage([]));
  serveReports([]);
});

describe('the statistics of a question', () => {
  it('shows the share correct and the median time', async () => {
    await renderEditorApp(URL);
    expect(await screen.findByLabelText('Correct: 25%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Median time: 1:15')).toBeOnTheScreen();
  });

  it('shows how many chose each option, and the key', async () => {
    await renderEditorApp(URL);
    expect(await screen.findByLabelText('Option C: 60°, chosen by 24 students')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Option B.*10 students\. Correct answer/)).toBeOnTheScreen();
  });

  it('shows the commonest values of a numeric question', async () => {
    const numericRanges = [{ min: 5, max: 5 }];
    fakeApi.on('get', '/editor/questions/{id}', () =>
      buildQuestionDetail({ type: 'numeric', options: [], numericRanges }),
    );
    const commonValues = [{ value: '-2.5', count: 30, isInKey: false }];
    fakeApi.on('get', QUALITY_PATH, () => buildQuality({}, { commonValues }));
    await renderEditorApp(URL);
    expect(await screen.findByLabelText('−2.5, given by 30 students')).toBeOnTheScreen();
  });

  it('shows no figures before the first attempt', async () => {
    fakeApi.on('get', QUALITY_PATH, () => buildQuality({}, { attemptCount: 0, answeredCount: 0 }));
    await renderEditorApp(URL);
    expect(await screen.findByText(/Figures appear once/)).toBeOnTheScreen();
  });

  it('lists earlier regrades', async () => {
    const regrade = buildRegrade({ status: 'completed' });
    fakeApi.on('get', '/editor/questions/{id}/regrades', () => toPage([regrade]));
    await openTab(/^Regrades/);
    expect(await screen.findByText(/4 scores changed/)).toBeOnTheScreen();
  });
});

describe('a flagged key', () => {
  beforeEach(() => {
    fakeApi.on('get', QUALITY_PATH, () => buildQuality({ keyFlag: KEY_FLAG }));
  });

  it('names the answer of the high scorers', async () => {
    await renderEditorApp(URL);
    expect(await screen.findByText(/9 of 11 high scorers in Mock 1 answered C/)).toBeOnTheScreen();
  });

  it('disappears when the editor confirms the key', async () => {
    fakeApi.on('post', '/editor/questions/{id}/confirm-key', () => {
      fakeApi.on('get', QUALITY_PATH, () => buildQuality());
    });
    await renderEditorApp(URL);

    await pressControl('Keep the current answer');
    await pressControl('Yes, it is right');

    await waitFor(() => expect(screen.queryByText('The answer may be wrong')).toBeNull());
  });
});

describe('the reports of a question', () => {
  it('removes a report that is marked fixed', async () => {
    serveReports([buildQuestionReport()]);
    fakeApi.on('post', RESOLVE_PATH, () => serveReports([]));
    await openTab(/^Reports/);

    await pressControl('Mark fixed');

    await screen.findByText(/No open reports/);
    expect(fakeApi.getRequests('post', RESOLVE_PATH)).toMatchObject([
      { body: { status: 'fixed', reportId: 'report-1' } },
    ]);
  });

  it('dismisses all reports after a confirmation', async () => {
    serveReports([buildQuestionReport(), buildQuestionReport({ id: 'report-2' })]);
    fakeApi.on('post', RESOLVE_PATH, () => serveReports([]));
    await openTab(/^Reports/);

    await pressControl('Resolve all');
    await pressControl(/^Dismissed/, 'radio');
    await pressControl('Resolve reports');

    await screen.findByText(/No open reports/);
    expect(fakeApi.getRequests('post', RESOLVE_PATH)[0]?.body).toEqual({ status: 'dismissed' });
  });

  it('says when a report could not be resolved', async () => {
    serveReports([buildQuestionReport()]);
    fakeApi.fail('post', RESOLVE_PATH, { status: 500, code: 'internalError' });
    await openTab(/^Reports/);
    await pressControl('Dismiss');
    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  });
});

describe('questions that need attention', () => {
  it('lead from the Console to their quality', async () => {
    fakeApi.on('get', '/editor/overview', () => buildOverview({ visibleTestCount: 1 }));
    fakeApi.on('get', '/editor/question-imports', () => toPage([]));
    fakeApi.on('get', '/editor/needs-attention', () => toPage([buildAttentionItem()]));
    await renderEditorApp('/console');

    await pressControl(/2 reports/);

    expect(await screen.findByRole('heading', { name: 'Question quality' })).toBeOnTheScreen();
  });

  it('are marked when their key is flagged', async () => {
    const item = buildAttentionItem({ isKeyFlagged: true });
    fakeApi.on('get', '/editor/needs-attention', () => toPage([item]));
    await renderEditorApp('/editor/needs-attention');
    expect(await screen.findByText('Answer may be wrong')).toBeOnTheScreen();
  });

  it('have an empty state', async () => {
    fakeApi.on('get', '/editor/needs-attention', () => toPage([]));
    await renderEditorApp('/editor/needs-attention');
    expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
  });
});
