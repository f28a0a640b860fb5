import type { ReactElement } from 'react';

import { sendFriendRequest } from '@/api/friends';
import { CodeForm } from '@/components/people/CodeForm';
import { LinkCodeCard } from '@/components/people/LinkCodeCard';
import type { Action } from '@/components/ui/action';
import { Drawer } from '@/components/ui/Drawer';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/lib/toast';

type Props = { isOpen: boolean; onClose: () => void; headerAction?: Action };

export function AddFriendDrawer(props: Props): ReactElement {
  async function addFriend(code: string): Promise<void> {
    const { displayName, state } = await sendFriendRequest(code);
    props.onClose();
    showToast(
      state === 'accepted'
        ? `You and ${displayName} are friends`
        : `Request sent to ${displayName}`,
      'success',
    );
  }

  return (
    <Drawer {...props} title="Add a friend">
      <Text color="textSecondary">Once they accept, you can compare ranks with each other.</Text>
      <CodeForm
        label="Friend’s code"
        submitLabel="Send"
        unknownCodeWording="No student has this code. Check it with your friend."
        onSubmit={addFriend}
      />
      <LinkCodeCard />
    </Drawer>
  );
}
