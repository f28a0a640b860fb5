import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Drawer } from './Drawer';
import { Text } from './Text';

type Props = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** May return a promise. The owner closes the drawer, or shows a failure in `children`. */
  onConfirm: () => unknown;
  isLoading?: boolean;
  isDestructive?: boolean;
  children?: ReactNode;
};

export function ConfirmDrawer({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isLoading,
  isDestructive = false,
  children,
  ...drawerProps
}: Props): ReactElement {
  return (
    <Drawer
      {...drawerProps}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button variant="outline" label={cancelLabel} onPress={drawerProps.onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
    </Drawer>
  );
}
