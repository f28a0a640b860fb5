import { fakeApi } from '@test/fakeApi';
import { buildCard } from '@test/fixtures/revision';
import { buildSolutions } from '@test/fixtures/solutions';
import { buildUser } from '@test/fixtures/users';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const CARD_PATH = '/revision/cards/{questionId}';
const SOLUTIONS_URL = '/attempts/attempt-1/solutions';

beforeEach(() => {
  fakeApi.on('get', '/attempts/{id}/solutions', () =>
    buildSolutions([{ response: { value: [1], outcome: 'wrong' } }, {}]),
  );
  fakeApi.on('get', '/revision/attempts/{attemptId}/annotations', () => ({ items: [] }));
  fakeApi.on('patch', CARD_PATH, ({ params, body }) => buildCard({ ...params, ...body }));
});

async function saveNote(note: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: 'Add a note' }));
  fireEvent.changeText(await screen.findByLabelText('What should you remember next time?'), note);
  fireEvent.press(screen.getByRole('button', { name: 'Save note' }));
}

describe('a solution', () => {
  it('can be bookmarked', async () => {
    await renderApp({ url: SOLUTIONS_URL });
    fireEvent.press(await screen.findByRole('button', { name: 'Bookmark' }));
    expect(await screen.findByRole('button', { name: 'Remove bookmark' })).toBeOnTheScreen();
  });

  it('withdraws a bookmark that could not be saved', async () => {
    fakeApi.fail('patch', CARD_PATH, { status: 500, code: 'internalError' });
    await renderApp({ url: SOLUTIONS_URL });
    fireEvent.press(await screen.findByRole('button', { name: 'Bookmark' }));
    await screen.findByText(/^Not saved/);
    expect(await screen.findByRole('button', { name: 'Bookmark' })).toBeOnTheScreen();
  });

  it('saves the cause of a wrong answer', async () => {
    await renderApp({ url: SOLUTIONS_URL });
    fireEvent.press(await screen.findByRole('radio', { name: 'Calculation' }));
    await waitFor(() =>
      expect(fakeApi.getRequests('patch', CARD_PATH)).toMatchObject([
        { body: { cause: 'calculation' } },
      ]),
    );
  });

  it('asks for no cause of a correct answer', async () => {
    await renderApp({ url: `${SOLUTIONS_URL}?questionId=question-2` });
    await screen.findByRole('button', { name: 'Add a note' });
    expect(screen.queryByText('What went wrong in the test?')).not.toBeOnTheScreen();
  });

  it('shows a saved note', async () => {
    await renderApp({ url: SOLUTIONS_URL });
    await saveNote('Draw the forces first');
    expect(await screen.findByText('Draw the forces first')).toBeOnTheScreen();
  });

  it('keeps a note that could not be saved', async () => {
    fakeApi.fail('patch', CARD_PATH, { status: 500, code: 'internalError' });
    await renderApp({ url: SOLUTIONS_URL });
    await saveNote('Draw the forces first');
    await screen.findByRole('alert');
    expect(screen.getByDisplayValue('Draw the forces first')).toBeOnTheScreen();
  });

  it('has no bookmark for an editor', async () => {
    await renderApp({ url: SOLUTIONS_URL, user: buildUser({ role: 'editor' }) });
    await screen.findByText('Explanation');
    expect(screen.queryByRole('button', { name: 'Bookmark' })).not.toBeOnTheScreen();
  });
});
