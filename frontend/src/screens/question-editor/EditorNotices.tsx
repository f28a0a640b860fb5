import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { describeKeyChange } from '@/screens/regrade/regradeWording';

import type { QuestionForm } from './useQuestionForm';

type Props = { form: QuestionForm; question: Schemas['QuestionDetail'] | undefined };

export function EditorNotices({ form, question }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft(): void {
    form.replaceDraft(null);
    setIsConfirming(false);
  }

  return (
    <>
      {form.isRestored && (
        <Banner
          icon={RotateCcw}
          title="Unsaved changes restored"
          action={{ label: 'Discard', onPress: () => setIsConfirming(true) }}
        />
      )}
      {question?.isAttempted && (
        <Banner
          tone="warning"
          icon={Lock}
          title="Students have attempted this"
          message="Correct its wording here, with the options in the same order. Tap for reports and to regrade."
          onPress={() => router.navigate(`/editor/questions/${question.id}/quality`)}
        />
      )}
      {question?.gradingOverride && (
        <Banner
          icon={Scale}
          title={describeKeyChange(question.gradingOverride)}
          message="A regrade set this. It applies in place of the answer shown below."
        />
      )}
      <ConfirmDrawer
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Discard your changes?"
        message="Everything that you have not saved in this question will be lost."
        confirmLabel="Discard changes"
        isDestructive
        onConfirm={discardDraft}
      />
    </>
  );
}
