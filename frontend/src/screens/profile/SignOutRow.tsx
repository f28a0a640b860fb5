import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';

import { signOut } from '@/api/auth';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { ListRow } from '@/components/ui/ListRow';

export function SignOutRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow icon={LogOut} title="Sign out" isDestructive onPress={() => setIsConfirming(true)} />
      <ConfirmDrawer
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out?"
        message="You will need a connection to sign in again. Any unsent answers stay on this phone and are sent when you do."
        confirmLabel="Yes, sign out"
        onConfirm={signOut}
        isDestructive
      />
    </>
  );
}
