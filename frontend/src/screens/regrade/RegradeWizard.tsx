import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { EMPTY_RANGE } from '@/components/questions/numericRanges';
import { RadioList } from '@/components/ui/RadioList';
import { Wizard } from '@/components/ui/Wizard';
import { playHaptic } from '@/lib/haptics';
import { navigateBack } from '@/lib/navigateBack';

import { KeyFields } from './KeyFields';
import { type DraftErrors, parseRegradeDraft, type RegradeDraft } from './regradeDraft';
import { CHANGE_KIND_OPTIONS, describeCurrentKey } from './regradeWording';
import { ReviewStep } from './ReviewStep';

type Props = { question: Schemas['QuestionDetail'] };
type Step = { name: 'kind' | 'key' } | { name: 'review'; change: Schemas['KeyChange'] };

const EMPTY_DRAFT: RegradeDraft = { kind: 'newKey', options: [], numericRanges: [EMPTY_RANGE] };

export function RegradeWizard({ question }: Props): ReactElement {
  const [step, setStep] = useState<Step>({ name: 'kind' });
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [errors, setErrors] = useState<DraftErrors>({});
  const hasKeyStep = draft.kind === 'newKey' || draft.kind === 'acceptedOptions';
  const stepCount = hasKeyStep ? 3 : 2;

  function changeDraft(changes: Partial<RegradeDraft>): void {
    setDraft({ ...draft, ...changes });
    setErrors({});
  }

  function openReview(): void {
    const result = parseRegradeDraft(draft, question.type);
    if ('change' in result) {
      setStep({ name: 'review', change: result.change });
    } else {
      playHaptic('error');
      setErrors(result.errors);
    }
  }

  if (step.name === 'review') {
    const onBack = (): void => setStep({ name: hasKeyStep ? 'key' : 'kind' });
    return (
      <ReviewStep question={question} change={step.change} stepCount={stepCount} onBack={onBack} />
    );
  }
  if (step.name === 'key') {
    return (
      <Wizard
        stepIndex={1}
        stepCount={stepCount}
        title={draft.kind === 'newKey' ? 'What is the answer?' : 'Which options count?'}
        description={`Current marking · ${describeCurrentKey(question)}`}
        onBack={() => setStep({ name: 'kind' })}
        onNext={openReview}
      >
        <KeyFields question={question} draft={draft} errors={errors} onChange={changeDraft} />
      </Wizard>
    );
  }
  return (
    <Wizard
      stepIndex={0}
      stepCount={stepCount}
      title="How should it be marked?"
      description="You see how many scores will change before anything does."
      onBack={navigateBack}
      onNext={hasKeyStep ? () => setStep({ name: 'key' }) : openReview}
    >
      <RadioList
        options={CHANGE_KIND_OPTIONS.filter(
          ({ value }) => value !== 'acceptedOptions' || question.type !== 'numeric',
        )}
        value={draft.kind}
        onChange={(kind) => changeDraft({ kind, options: [] })}
      />
    </Wizard>
  );
}
