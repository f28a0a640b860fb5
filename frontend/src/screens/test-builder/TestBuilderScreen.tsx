import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/errors';
import { BuilderWizard } from '@/components/builder/BuilderWizard';
import { useDrawerItem } from '@/components/builder/useDrawerItem';
import { useWizardSteps } from '@/components/builder/useWizardSteps';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { formatCount } from '@/lib/format';

import { DetailsStep } from './DetailsStep';
import { PatternStep } from './PatternStep';
import { QuestionsStep } from './QuestionsStep';
import { ReviewStep } from './ReviewStep';
import { StructureStep } from './StructureStep';
import { TestDraftLoader, type BuilderProps } from './TestDraftLoader';
import { isStepValid, listStepProblems, listSteps, stepHeadings } from './testSteps';
import { getSaveErrorMessage, useSaveTest, type SaveRequest, type TestSave } from './useSaveTest';
import type { WarningCode } from './warningWording';

export function TestBuilderScreen(): ReactElement {
  return <TestDraftLoader title="Test builder" component={TestWizard} />;
}

function TestWizard({ builder }: BuilderProps): ReactElement {
  const steps = listSteps(builder.savedTest);
  const { step, stepIndex, isErrorShown, validateSteps, goToNextStep } = useWizardSteps(
    steps,
    builder,
    (name) => isStepValid(name, builder.values),
  );
  const warningDrawer = useDrawerItem<WarningCode>();
  const save = useSaveTest(builder, () => warningDrawer.openDrawer('draft'));
  const isPublished = builder.savedTest?.published ?? false;

  function submitTest(request: SaveRequest): void {
    if (!save.isPending && validateSteps()) save.mutate(request);
  }

  const stepProps =
    step === 'review'
      ? {
          nextLabel: isPublished ? 'Save changes' : 'Publish',
          isNextLoading: save.isPending && save.variables.published,
          onNext: () => submitTest({ published: true }),
          footer: <SaveActions save={save} isPublished={isPublished} onSubmit={submitTest} />,
        }
      : {
          onNext: () => {
            save.reset();
            goToNextStep();
          },
          footer: isErrorShown && <Problems problems={listStepProblems(step, builder.values)} />,
        };

  return (
    <BuilderWizard
      draft={builder}
      stepIndex={stepIndex}
      stepCount={steps.length}
      {...stepHeadings[step]}
      {...stepProps}
    >
      {step === 'pattern' && <PatternStep builder={builder} />}
      {step === 'structure' && <StructureStep builder={builder} />}
      {step === 'questions' && <QuestionsStep builder={builder} />}
      {step === 'details' && <DetailsStep builder={builder} isErrorShown={isErrorShown} />}
      {step === 'review' && <ReviewStep builder={builder} warningDrawer={warningDrawer} />}
    </BuilderWizard>
  );
}

function Problems({ problems }: { problems: string[] }): ReactElement | null {
  const [firstProblem, ...otherProblems] = problems;
  if (!firstProblem) return null;
  const remainder = `${formatCount(otherProblems.length, 'more problem')} after this one.`;
  return (
    <Banner
      tone="error"
      title={firstProblem}
      message={otherProblems.length > 0 ? remainder : undefined}
    />
  );
}

type SaveActionsProps = {
  save: TestSave;
  isPublished: boolean;
  onSubmit: (request: SaveRequest) => void;
};

function SaveActions({ save, isPublished, onSubmit }: SaveActionsProps): ReactElement {
  const isCopy = ['versionConflict', 'testAttempted'].some((code) =>
    hasErrorCode(save.error, code),
  );
  // Draft questions are reported by their own list and warning, which follow later corrections.
  const isErrorShown = save.isError && !hasErrorCode(save.error, 'testHasDraftQuestions');
  return (
    <>
      {isErrorShown && <Banner tone="error" title={getSaveErrorMessage(save.error)} />}
      {(isCopy || !isPublished) && (
        <Button
          variant="secondary"
          label={isCopy ? 'Save as a new test' : 'Save as draft'}
          isLoading={save.isPending && !save.variables.published}
          onPress={() => onSubmit({ published: false, isCopy })}
        />
      )}
    </>
  );
}
