import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { discardImport } from '@/api/questionImports';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { IconButton } from '@/components/ui/IconButton';

export function DiscardImportButton({ importId }: { importId: string }): ReactElement {
  const [isConfirming, setConfirming] = useState(false);
  const discard = useMutation({
    mutationFn: () => discardImport(importId),
    onSuccess: () => {
      setConfirming(false);
      router.dismissTo('/editor/imports');
    },
  });
  return (
    <>
      <IconButton icon={Trash2} label="Discard this file" onPress={() => setConfirming(true)} />
      <ConfirmDrawer
        isOpen={isConfirming}
        onClose={() => setConfirming(false)}
        title="Discard this file?"
        message="Nothing from it has been added to the bank. You can upload it again later."
        confirmLabel="Discard"
        isDestructive
        isLoading={discard.isPending}
        onConfirm={() => discard.mutate()}
      >
        {discard.error && (
          <Banner tone="error" title="Couldn’t discard" message={getErrorMessage(discard.error)} />
        )}
      </ConfirmDrawer>
    </>
  );
}
