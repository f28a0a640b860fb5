import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { getErrorMessage, isOfflineError } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { Drawer } from '@/components/ui/Drawer';
import { Text } from '@/components/ui/Text';
import { navigateBack } from '@/lib/navigateBack';
import { discardLocalAttempt } from '@/store/attempts/attemptLifecycle';

type Props = { attemptId: string; isOpen: boolean; onClose: () => void };

export function ExitDrawer({ attemptId, isOpen, onClose }: Props): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const discard = useMutation({ mutationFn: () => discardLocalAttempt(attemptId) });

  function closeDrawers(): void {
    setIsConfirmingDiscard(false);
    discard.reset();
    onClose();
  }

  return (
    <>
      <Drawer
        isOpen={isOpen && !isConfirmingDiscard}
        onClose={closeDrawers}
        title="Leave the test?"
        footer={
          <>
            <Button label="Keep going" onPress={closeDrawers} />
            <Button variant="outline" label="Leave and continue later" onPress={navigateBack} />
            <Button
              variant="ghost"
              label="Discard this attempt"
              onPress={() => setIsConfirmingDiscard(true)}
            />
          </>
        }
      >
        <Text color="textSecondary">
          Your answers are saved, but the timer keeps running. The test is submitted for you when
          the time is up.
        </Text>
      </Drawer>
      <ConfirmDrawer
        isOpen={isOpen && isConfirmingDiscard}
        onClose={closeDrawers}
        title="Discard this attempt?"
        message="You will get no score or solutions for it. You can take the test again, unranked."
        confirmLabel="Discard"
        cancelLabel="Keep going"
        isDestructive
        isLoading={discard.isPending}
        onConfirm={() => discard.mutate()}
      >
        {discard.error && (
          <Banner
            tone="error"
            title={
              isOfflineError(discard.error) ? 'Discarding needs a connection' : 'Not discarded'
            }
            message={getErrorMessage(discard.error)}
          />
        )}
      </ConfirmDrawer>
    </>
  );
}
