import { renderWithProviders } from '@test/renderWithProviders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { getServices } from '@/services';

import { ExportQuestionsButton } from '../ExportQuestionsButton';

async function exportSpreadsheet(): Promise<void> {
  renderWithProviders(<ExportQuestionsButton filter={{ subject: 'Physics', search: 'a&b' }} />);
  fireEvent.press(screen.getByRole('button', { name: 'Export questions' }));
  fireEvent.press(await screen.findByRole('radio', { name: /Spreadsheet only/ }));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Export' })));
}

beforeEach(() => jest.useFakeTimers());

it('saves the filtered questions in the chosen format', async () => {
  const saveDownload = jest.spyOn(getServices().documentTransfer, 'saveDownload');
  await exportSpreadsheet();
  expect(saveDownload).toHaveBeenCalledWith(
    'questions.csv',
    expect.objectContaining({
      url: expect.stringContaining('?subject=Physics&search=a%26b&format=csv'),
    }),
  );
});

it('shows a failed download', async () => {
  jest.spyOn(getServices().documentTransfer, 'saveDownload').mockRejectedValue(new Error('lost'));
  await exportSpreadsheet();
  expect(await screen.findByText('Couldn’t export')).toBeOnTheScreen();
});
