import { useState } from 'react';

import { playHaptic } from '@/lib/haptics';
import type { Draft } from '@/store/draftStore';

interface WizardSteps<Step> {
  step: Step;
  stepIndex: number;
  /** True once the editor has tried to leave this step while it was invalid. */
  isErrorShown: boolean;
  /** Returns true when every step up to the current one is valid, else opens the first invalid one. */
  validateSteps: () => boolean;
  goToNextStep: () => void;
}

/** Moves a draft through `steps`, never past an invalid one. */
export function useWizardSteps<Step>(
  steps: readonly [Step, ...Step[]],
  draft: Pick<Draft<unknown>, 'stepIndex' | 'setStepIndex'>,
  isStepValid: (step: Step) => boolean,
): WizardSteps<Step> {
  const [refusedStepIndex, setRefusedStepIndex] = useState<number | null>(null);
  // A stored index is out of range when the list of steps has become shorter.
  const stepIndex = Math.min(draft.stepIndex, steps.length - 1);

  function validateSteps(): boolean {
    const invalidIndex = steps.slice(0, stepIndex + 1).findIndex((step) => !isStepValid(step));
    setRefusedStepIndex(invalidIndex === -1 ? null : invalidIndex);
    if (invalidIndex === -1) return true;
    playHaptic('error');
    draft.setStepIndex(invalidIndex);
    return false;
  }

  return {
    step: steps[stepIndex] ?? steps[0],
    stepIndex,
    isErrorShown: refusedStepIndex === stepIndex,
    validateSteps,
    goToNextStep: () => {
      if (validateSteps()) draft.setStepIndex(stepIndex + 1);
    },
  };
}
