import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { signOut } from '@/api/auth';
import { getErrorMessage } from '@/api/errors';
import { completeOnboarding } from '@/api/me';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Wizard } from '@/components/ui/Wizard';
import { EXAM_CHOICES } from '@/lib/examChoices';
import { playHaptic } from '@/lib/haptics';
import { useCurrentUser } from '@/store/authStore';

import { ChoiceList } from './ChoiceList';
import { CLASS_CHOICES, ROLE_CHOICES } from './onboardingChoices';
import { useOnboardingDraft } from './onboardingDraftStore';
import { OnboardingReview } from './OnboardingReview';
import { canLeaveStep, getNextLabel, getStepWording, STEPS, toOnboarding } from './onboardingSteps';

export function OnboardingScreen(): ReactElement {
  const [draft, updateDraft] = useOnboardingDraft(useCurrentUser().id);
  const { stepIndex, role, targetExam, classLevel } = draft;
  const step = STEPS[stepIndex] ?? 'role';
  const onboarding = useMutation({
    mutationFn: completeOnboarding,
    onSuccess: () => playHaptic('success'),
  });

  function goForward(): void {
    if (step === 'review') onboarding.mutate(toOnboarding(draft));
    else updateDraft({ stepIndex: stepIndex + 1 });
  }

  return (
    <Wizard
      {...getStepWording(step, draft)}
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      nextLabel={getNextLabel(step, draft)}
      isNextDisabled={!canLeaveStep(step, draft)}
      isNextLoading={onboarding.isPending}
      onNext={goForward}
      onBack={stepIndex > 0 ? () => updateDraft({ stepIndex: stepIndex - 1 }) : undefined}
    >
      {step === 'role' && (
        <>
          <ChoiceList
            choices={ROLE_CHOICES}
            value={role}
            onChange={(value) => updateDraft({ role: value })}
          />
          <Button label="Use another account" variant="ghost" onPress={signOut} />
        </>
      )}
      {step === 'targetExam' && (
        <ChoiceList
          choices={EXAM_CHOICES}
          value={targetExam}
          onChange={(value) => updateDraft({ targetExam: value })}
        />
      )}
      {step === 'classLevel' && (
        <ChoiceList
          choices={CLASS_CHOICES}
          value={classLevel}
          onChange={(value) => updateDraft({ classLevel: value })}
        />
      )}
      {step === 'review' && (
        <>
          <OnboardingReview
            draft={draft}
            onEdit={(editedStep) => updateDraft({ stepIndex: STEPS.indexOf(editedStep) })}
          />
          {onboarding.isError && <Banner tone="error" title={getErrorMessage(onboarding.error)} />}
        </>
      )}
    </Wizard>
  );
}
