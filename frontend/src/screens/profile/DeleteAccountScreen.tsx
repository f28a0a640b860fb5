import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/lib/toast';
import { useCurrentUser } from '@/store/authStore';
import type { Tone } from '@/theme';

import { deleteAccount, isOutcomeUnknown } from './deleteAccount';
import { type DeletionEffect, ERASED_DATA, KEPT_DATA } from './deletionEffects';

type EffectGroupProps = { title: string; tone: Tone; effects: DeletionEffect[] };

function EffectGroup({ title, tone, effects }: EffectGroupProps): ReactElement {
  const { role } = useCurrentUser();
  return (
    <RowGroup title={title}>
      {effects
        .filter(({ roles }) => roles?.includes(role) ?? true)
        .map(({ roles: _roles, ...row }) => (
          <ListRow key={row.title} tone={tone} {...row} />
        ))}
    </RowGroup>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { id, email } = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast('Your account has been deleted', 'success'),
  });

  function openConfirmation(): void {
    if (deletion.isError) deletion.reset();
    setIsConfirming(true);
  }

  return (
    <Screen
      header={<ScreenHeader title="Delete account" />}
      footer={<Button label="Delete my account" variant="danger" onPress={openConfirmation} />}
    >
      <Text variant="title">This cannot be undone</Text>
      <EffectGroup title="Erased for good" tone="error" effects={ERASED_DATA} />
      <EffectGroup title="Kept, without your name" tone="info" effects={KEPT_DATA} />
      <ConfirmDrawer
        isOpen={isConfirming}
        // The drawer stays open during the request, because it is where a failure is shown.
        onClose={() => setIsConfirming(deletion.isPending)}
        title="Delete your account?"
        message={`The account of ${email} will be erased now. Nobody can bring it back.`}
        confirmLabel="Yes, delete for good"
        cancelLabel="Keep my account"
        onConfirm={() => deletion.mutate(id)}
        isLoading={deletion.isPending}
        isDestructive
      >
        {deletion.isError && (
          <Banner
            tone="error"
            title={isOutcomeUnknown(deletion.error) ? 'Deletion not confirmed' : 'Not deleted'}
            message={getErrorMessage(deletion.error)}
          />
        )}
      </ConfirmDrawer>
    </Screen>
  );
}
