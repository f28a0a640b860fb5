import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { ErrorBanner } from './ErrorBanner';

type Props = {
  noun: 'test' | 'series';
  isPublished: boolean;
  mutation: Pick<UseMutationResult<unknown, unknown, boolean>, 'mutate' | 'isPending' | 'error'>;
  /** Shown in the confirmation. */
  warning?: ReactNode;
};

/** Publishes at once, and unpublishes after a confirmation. */
export function PublicationSwitch({ noun, isPublished, mutation, warning }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function unpublishItem(): void {
    setIsConfirming(false);
    mutation.mutate(false);
  }

  return (
    <>
      <View>
        <RowGroup>
          <SwitchRow
            title="Published"
            subtitle={
              isPublished ? `Students can find this ${noun}` : 'Only editors can see this draft'
            }
            value={mutation.isPending ? !isPublished : isPublished}
            isDisabled={mutation.isPending}
            onChange={(isOn) => (isOn ? mutation.mutate(true) : setIsConfirming(true))}
          />
        </RowGroup>
        <ConfirmDrawer
          title={`Unpublish this ${noun}?`}
          message="Students will no longer find it. Their results stay, and running attempts can finish."
          confirmLabel="Unpublish"
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          onConfirm={unpublishItem}
        >
          {warning}
        </ConfirmDrawer>
      </View>
      <ErrorBanner error={mutation.error} />
    </>
  );
}
