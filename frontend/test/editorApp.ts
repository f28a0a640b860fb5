import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from './fixtures/users';
import { renderApp } from './renderApp';

export function renderEditorApp(url: string): ReturnType<typeof renderApp> {
  return renderApp({ url, user: buildUser({ role: 'editor' }) });
}

/** Waits for the control with this accessible name, then presses it. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'checkbox' | 'radio' = 'button',
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
