import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import { showToast } from '@/lib/toast';

import { Drawer } from '../Drawer';
import { Text } from '../Text';
import { ToastHost } from '../ToastHost';

function TwoDrawers({
  openTitle,
  onClose = jest.fn(),
}: {
  openTitle: string;
  onClose?: () => void;
}): ReactElement[] {
  return ['Submit', 'Palette'].map((title) => (
    <Drawer key={title} title={title} isOpen={title === openTitle} onClose={onClose}>
      <Text>{title} content</Text>
    </Drawer>
  ));
}

describe('Drawer', () => {
  beforeEach(() => jest.useFakeTimers());

  it('shows its content only while open', () => {
    render(<TwoDrawers openTitle="Palette" />);
    expect(screen.getByText('Palette content')).toBeOnTheScreen();
    expect(screen.queryByText('Submit content')).toBeNull();
  });

  it('asks to close on a press outside it', () => {
    const onClose = jest.fn();
    render(<TwoDrawers openTitle="Palette" onClose={onClose} />);
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('asks to close on the Android back button', () => {
    const onClose = jest.fn();
    render(<TwoDrawers openTitle="Palette" onClose={onClose} />);
    fireEvent(screen.getByText('Palette content'), 'requestClose');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('draws a toast inside its modal, and only there', () => {
    render(
      <>
        <TwoDrawers openTitle="Palette" />
        <ToastHost />
      </>,
    );
    act(() => showToast('Saved'));
    expect(screen.getAllByText('Saved')).toHaveLength(1);
    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
  });

  it('opens only after a closing drawer has left the screen', () => {
    render(<TwoDrawers openTitle="Palette" />);
    screen.rerender(<TwoDrawers openTitle="Submit" />);
    expect(screen.queryByText('Submit content')).toBeNull();
    act(() => jest.runOnlyPendingTimers());
    expect(screen.getByText('Submit content')).toBeOnTheScreen();
  });
});
