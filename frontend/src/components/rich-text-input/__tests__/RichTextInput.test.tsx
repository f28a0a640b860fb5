import { act, fireEvent, screen } from '@testing-library/react-native';
import { type ReactElement, useState } from 'react';

import { fakeApi } from '@test/fakeApi';
import { fakePhotoLibrary } from '@test/fakePhotoLibrary';
import { buildPreview } from '@test/fixtures/questions';
import { renderWithProviders } from '@test/renderWithProviders';

import { RichTextInput } from '../RichTextInput';

const IMAGE = { id: '1', url: '/uploads/1', width: 10, height: 10 };

function Form(): ReactElement {
  const [value, setValue] = useState('');
  return <RichTextInput label="Question" value={value} onChange={setValue} />;
}

function typeSource(source: string): void {
  fireEvent.changeText(screen.getByLabelText('Question'), source);
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(async () => {
  jest.useFakeTimers();
  fakeApi.on('post', '/editor/rich-text/preview', () => buildPreview('Typeset'));
  fakeApi.on('post', '/uploads', () => IMAGE);
  renderWithProviders(<Form />);
  await screen.findByLabelText('Question');
});

describe('RichTextInput', () => {
  it('inserts a symbol at the cursor', () => {
    typeSource('Take  as 3');
    fireEvent(screen.getByLabelText('Question'), 'selectionChange', {
      nativeEvent: { selection: { start: 5, end: 5 } },
    });

    pressButton('Pi');

    expect(screen.getByDisplayValue('Take $\\pi$ as 3')).toBeOnTheScreen();
  });

  it('requests one preview after typing pauses', async () => {
    ['$x', '$x^', '$x^2$'].forEach(typeSource);

    expect(await screen.findByText('Typeset')).toBeOnTheScreen();
    const requests = fakeApi.getRequests('post', '/editor/rich-text/preview');
    expect(requests.map(({ body }) => body.sources)).toEqual([['$x^2$']]);
  });

  it('says how to fix an invalid formula', async () => {
    fakeApi.on('post', '/editor/rich-text/preview', () =>
      buildPreview('', ['Invalid formula "$x^{2$": Missing close brace']),
    );

    typeSource('$x^{2$');

    expect(await screen.findByText('Add the missing } in "$x^{2$".')).toBeOnTheScreen();
  });

  it('asks for no photo until an image is attached', () => {
    typeSource('Text only');

    expect(fakePhotoLibrary.pickPhoto).not.toHaveBeenCalled();
  });

  it('keeps text that is typed while an image uploads', async () => {
    let finishUpload = (): void => undefined;
    const upload = new Promise<typeof IMAGE>((resolve) => {
      finishUpload = () => resolve(IMAGE);
    });
    fakeApi.on('post', '/uploads', () => upload);
    pressButton('Add image to Question');
    await screen.findByText('Uploading image…');

    typeSource('See');
    await act(async () => finishUpload());

    expect(await screen.findByDisplayValue('See ![](/uploads/1) ')).toBeOnTheScreen();
  });

  it('keeps the text after photo access is refused', async () => {
    fakePhotoLibrary.pickPhoto.mockResolvedValueOnce({ status: 'denied' });
    typeSource('Text only');

    pressButton('Add image to Question');

    expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Text only')).toBeOnTheScreen();
  });

  it('retries a failed upload without opening the picker again', async () => {
    fakeApi.setOffline(true);
    pressButton('Add image to Question');
    await screen.findByText('Image not added');
    fakeApi.setOffline(false);

    pressButton('Retry');

    expect(await screen.findByDisplayValue('![](/uploads/1) ')).toBeOnTheScreen();
    expect(fakePhotoLibrary.pickPhoto).toHaveBeenCalledTimes(1);
  });

  it('offers no retry for an image that the server refuses', async () => {
    fakeApi.fail('post', '/uploads', { status: 413, code: 'imageTooLarge' });

    pressButton('Add image to Question');

    expect(await screen.findByText(/That image is too large/)).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });
});
