import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCurrentUser } from '@/store/authStore';

import { SignOutRow } from './SignOutRow';

export function AccountRows(): ReactElement {
  const { role } = useCurrentUser();
  return (
    <RowGroup title="Account">
      {role === 'student' && (
        <ListRow
          icon={ReceiptIndianRupee}
          tone="success"
          title="Purchases"
          onPress={() => router.push('/purchases')}
        />
      )}
      <ListRow icon={KeyRound} title="Password" onPress={() => router.push('/password')} />
      {role !== 'editor' && (
        <ListRow icon={Ban} title="Blocked users" onPress={() => router.push('/blocked-users')} />
      )}
      <SignOutRow />
      <ListRow
        icon={Trash}
        title="Delete account"
        isDestructive
        onPress={() => router.push('/delete-account')}
      />
    </RowGroup>
  );
}
