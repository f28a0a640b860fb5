import type { ReactElement } from 'react';

import { removeFriendship } from '@/api/friends';
import type { Schemas } from '@/api/types';
import { ConfirmActionDrawer } from '@/components/people/ConfirmActionDrawer';

type Props = { friendship: Schemas['Friendship']; isOpen: boolean; onClose: () => void };

export function RemoveFriendDrawer({ friendship, ...drawerProps }: Props): ReactElement {
  const { id, displayName, state } = friendship;
  const wording =
    state === 'sent'
      ? {
          title: 'Withdraw your request?',
          message: `${displayName} will no longer see it. You can send it again with their code.`,
          confirmLabel: 'Withdraw request',
          successMessage: 'Request withdrawn',
        }
      : {
          title: `Remove ${displayName}?`,
          message: 'You will leave each other’s Friends leaderboards. They are not told.',
          confirmLabel: 'Remove friend',
          successMessage: `${displayName} removed`,
        };
  return (
    <ConfirmActionDrawer
      {...drawerProps}
      {...wording}
      action={() => removeFriendship(id)}
      isDestructive
    />
  );
}
