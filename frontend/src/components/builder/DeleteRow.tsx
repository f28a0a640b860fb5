import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { ListRow } from '@/components/ui/ListRow';
import { navigateBack } from '@/lib/navigateBack';
import { showToast } from '@/lib/toast';

import { ErrorBanner } from './ErrorBanner';

type Props = { noun: string; message: string; onDelete: () => Promise<void> };

/** Deletes the item of the current screen after a confirmation, and goes back. */
export function DeleteRow({ noun, message, onDelete }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const deletion = useMutation({
    mutationFn: onDelete,
    onSuccess: () => {
      setIsOpen(false);
      showToast(`The ${noun} was deleted`, 'success');
      navigateBack();
    },
  });

  function openDrawer(): void {
    deletion.reset();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow icon={Trash} title={`Delete ${noun}`} isDestructive onPress={openDrawer} />
      <ConfirmDrawer
        title={`Delete this ${noun}?`}
        message={message}
        confirmLabel="Yes, delete"
        isDestructive
        isOpen={isOpen}
        isLoading={deletion.isPending}
        onClose={() => setIsOpen(false)}
        onConfirm={() => deletion.mutate()}
      >
        <ErrorBanner error={deletion.error} />
      </ConfirmDrawer>
    </>
  );
}
