import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '../Button';

function renderPendingButton(): { onPress: jest.Mock; finishAction: () => Promise<void> } {
  let resolveAction = (): void => undefined;
  const onPress = jest.fn(() => new Promise<void>((resolve) => (resolveAction = resolve)));
  render(<Button label="Pay" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Pay' }));
  return { onPress, finishAction: () => act(async () => resolveAction()) };
}

describe('Button', () => {
  it('is busy while its action is pending', () => {
    renderPendingButton();
    expect(screen.getByRole('button', { name: 'Pay' })).toBeBusy();
  });

  it('ignores a second press while its action is pending', () => {
    const { onPress } = renderPendingButton();
    fireEvent.press(screen.getByRole('button', { name: 'Pay' }));
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('accepts a press after its action has finished', async () => {
    const { onPress, finishAction } = renderPendingButton();
    await finishAction();
    fireEvent.press(screen.getByRole('button', { name: 'Pay' }));
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it('ignores a press when disabled', () => {
    const onPress = jest.fn();
    render(<Button label="Start" onPress={onPress} isDisabled />);
    fireEvent.press(screen.getByRole('button', { name: 'Start' }));
    expect(onPress).not.toHaveBeenCalled();
  });
});
