import { create } from 'zustand';

interface CredentialsDraft {
  email: string;
  password: string;
}

/** Carries what was typed from Sign-in to the next screen. A route parameter would expose it. */
export const useCredentialsDraftStore = create<CredentialsDraft>(() => ({
  email: '',
  password: '',
}));

export function clearCredentialsDraft(): void {
  useCredentialsDraftStore.setState(useCredentialsDraftStore.getInitialState());
}
