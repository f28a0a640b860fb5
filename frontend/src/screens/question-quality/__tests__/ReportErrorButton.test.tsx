import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '@test/editorApp';
import { fakeApi } from '@test/fakeApi';
import { buildSolutions } from '@test/fixtures/solutions';
import { renderApp } from '@test/renderApp';

const REPORTS_PATH = '/questions/{id}/reports';
const solutions = buildSolutions([{}]);

async function openDrawer(): Promise<void> {
  fakeApi.on('get', '/attempts/{id}/solutions', () => solutions);
  await renderApp({ url: '/attempts/attempt-1/solutions' });
  await pressControl('Report an error');
}

async function sendReport(comment: string): Promise<void> {
  await pressControl('The answer is wrong', 'radio');
  await fillField('Details (optional)', comment);
  await pressControl('Send report');
}

describe('reporting an error from Solutions', () => {
  it('sends the reason and details for the question on screen', async () => {
    fakeApi.on('post', REPORTS_PATH, () => undefined);
    await openDrawer();

    await sendReport('It should be B.');

    await screen.findByText('Thanks. An editor will check this question.');
    expect(fakeApi.getRequests('post', REPORTS_PATH)).toMatchObject([
      {
        params: { id: solutions.questions[0]?.id },
        body: { reason: 'wrongKey', comment: 'It should be B.' },
      },
    ]);
  });

  it('asks for a reason', async () => {
    await openDrawer();
    await pressControl('Send report');
    expect(await screen.findByText('Choose what is wrong.')).toBeOnTheScreen();
  });

  it('refuses details past the limit', async () => {
    await openDrawer();
    await sendReport('x'.repeat(1001));
    expect(await screen.findByText('Shorten this to 1,000 characters.')).toBeOnTheScreen();
  });

  it('says that the question has been reported already', async () => {
    fakeApi.fail('post', REPORTS_PATH, { status: 409, code: 'questionAlreadyReported' });
    await openDrawer();
    await sendReport('');
    expect(await screen.findByText(/already reported this question/)).toBeOnTheScreen();
  });

  it('keeps the details when the connection fails', async () => {
    await openDrawer();
    fakeApi.setOffline(true);

    await sendReport('It should be B.');

    await screen.findByText(/We could not reach Kasoti/);
    expect(screen.getByDisplayValue('It should be B.')).toBeOnTheScreen();
  });
});
