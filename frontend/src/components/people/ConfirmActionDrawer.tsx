import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { showToast } from '@/lib/toast';

type Props = Omit<ComponentProps<typeof ConfirmDrawer>, 'onConfirm' | 'isLoading'> & {
  action: () => Promise<void>;
  successMessage: string;
};

/** Runs `action` on confirmation. It closes on success, and stays open to show a failure. */
export function ConfirmActionDrawer({
  action,
  successMessage,
  onClose,
  children,
  ...drawerProps
}: Props): ReactElement {
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: action,
    onSuccess: () => {
      onClose();
      showToast(successMessage, 'success');
    },
  });

  function closeDrawer(): void {
    reset();
    onClose();
  }

  return (
    <ConfirmDrawer
      {...drawerProps}
      onClose={closeDrawer}
      onConfirm={() => mutate()}
      isLoading={isPending}
    >
      {children}
      {error && <Banner tone="error" title={getErrorMessage(error)} />}
    </ConfirmDrawer>
  );
}
