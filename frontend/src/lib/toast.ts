import { create } from 'zustand';

import { playHaptic } from './haptics';

export type Toast = { message: string; tone: 'success' | 'error' | 'info' };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `message` for a few seconds, in place of any visible toast. */
export function showToast(message: string, tone: Toast['tone'] = 'info'): void {
  if (tone !== 'info') playHaptic(tone);
  useToastStore.setState({ toast: { message, tone } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
