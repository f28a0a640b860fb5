import type { ReactElement } from 'react';
import { create } from 'zustand';

import { Avatar } from '@/components/ui/Avatar';
import { Drawer } from '@/components/ui/Drawer';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { GoogleSignIn } from '@/services/googleSignIn';

import { getTestLogin } from './testLogins';

const ACCOUNTS = [
  { name: 'Student', email: getTestLogin('student').email },
  { name: 'Mentor', email: getTestLogin('mentor').email },
  { name: 'Editor', email: getTestLogin('editor').email },
  { name: 'New user', email: 'new-user@example.com' },
];

interface ChooserState {
  /** Settles the pending `requestIdToken` call. Null while the chooser is closed. */
  resolveRequest: ((idToken: string | null) => void) | null;
}

const useChooserStore = create<ChooserState>(() => ({ resolveRequest: null }));

function closeChooser(idToken: string | null): void {
  useChooserStore.getState().resolveRequest?.(idToken);
  useChooserStore.setState({ resolveRequest: null });
}

/** Issues tokens that only the dev server accepts. `FakeGoogleChooser` must be mounted. */
export const fakeGoogleSignIn: GoogleSignIn = {
  requestIdToken: () =>
    new Promise((resolveRequest) => useChooserStore.setState({ resolveRequest })),
};

export function FakeGoogleChooser(): ReactElement {
  const isOpen = useChooserStore((state) => state.resolveRequest !== null);
  return (
    <Drawer isOpen={isOpen} onClose={() => closeChooser(null)} title="Choose an account">
      <Text color="textSecondary">Development only. Google is not contacted.</Text>
      <RowGroup>
        {ACCOUNTS.map(({ name, email }) => (
          <ListRow
            key={email}
            leading={<Avatar name={name} size={40} />}
            title={name}
            subtitle={email}
            onPress={() => closeChooser(`fake-google:${email}`)}
          />
        ))}
      </RowGroup>
    </Drawer>
  );
}
