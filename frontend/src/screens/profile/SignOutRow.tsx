import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';

import { signOut } from '@/api/auth';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { ListRow } from '@/components/ui/ListRow';
import { useHasUnsentWork } from '@/store/attempts/attemptHooks';

export function SignOutRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentWork = useHasUnsentWork();
  return (
    <>
      <ListRow icon={LogOut} title="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmDrawer
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out?"
        message="You will need a connection to sign in again."
        confirmLabel="Yes, sign out"
        onConfirm={signOut}
        isDestructive
      >
        {hasUnsentWork && (
          <Banner
            tone="warning"
            title="Some answers are only on this phone"
            message="They will be sent when you sign in here again."
          />
        )}
      </ConfirmDrawer>
    </>
  );
}
