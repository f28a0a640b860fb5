import X from 'lucide-react-native/icons/x';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { Drawer } from '@/components/ui/Drawer';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Wizard } from '@/components/ui/Wizard';
import { navigateBack } from '@/lib/navigateBack';
import type { Draft } from '@/store/draftStore';

type Props = Omit<ComponentProps<typeof Wizard>, 'onBack' | 'isWide' | 'trailing'> & {
  draft: Pick<Draft<unknown>, 'isEdited' | 'setStepIndex' | 'discardDraft'>;
};

/** A wizard over a persisted draft, which the editor can leave, resume or discard. */
export function BuilderWizard({ draft, children, ...wizardProps }: Props): ReactElement {
  const { stepIndex } = wizardProps;
  const [isExitOpen, setIsExitOpen] = useState(false);
  const [resumedStepIndex, setResumedStepIndex] = useState(
    draft.isEdited && stepIndex > 0 ? stepIndex : null,
  );
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  if (resumedStepIndex !== null && resumedStepIndex !== stepIndex) setResumedStepIndex(null);

  function exitWizard(): void {
    setIsExitOpen(false);
    navigateBack();
  }

  function requestExit(): void {
    if (draft.isEdited) setIsExitOpen(true);
    else exitWizard();
  }

  function discardAndExit(): void {
    draft.discardDraft();
    exitWizard();
  }

  function restartDraft(): void {
    setIsDiscardOpen(false);
    setResumedStepIndex(null);
    draft.discardDraft();
  }

  return (
    <>
      <Wizard
        {...wizardProps}
        isWide
        onBack={stepIndex === 0 ? requestExit : () => draft.setStepIndex(stepIndex - 1)}
        trailing={<IconButton icon={X} label="Close the builder" onPress={requestExit} />}
      >
        {resumedStepIndex !== null && (
          <Banner
            title="Continuing your unsaved work"
            action={{ label: 'Start over', onPress: () => setIsDiscardOpen(true) }}
          />
        )}
        {children}
      </Wizard>
      <Drawer
        title="Leave the builder?"
        isOpen={isExitOpen}
        onClose={() => setIsExitOpen(false)}
        footer={
          <>
            <Button label="Keep for later" onPress={exitWizard} />
            <Button variant="outline" label="Discard my changes" onPress={discardAndExit} />
          </>
        }
      >
        <Text color="textSecondary">
          Your changes can stay on this device. Nobody else sees them until you save.
        </Text>
      </Drawer>
      <ConfirmDrawer
        title="Start over?"
        message="Your unsaved changes will be lost."
        confirmLabel="Discard my changes"
        isDestructive
        isOpen={isDiscardOpen}
        onClose={() => setIsDiscardOpen(false)}
        onConfirm={restartDraft}
      />
    </>
  );
}
