import { type ReactElement, useState } from 'react';

import { navigateBack } from '@/lib/navigateBack';

import { NEW_QUESTION_KEY } from './questionDraftStore';
import { QuestionEditor } from './QuestionEditor';
import { EMPTY_VALUES, getNextValues } from './questionValues';

export function NewQuestionScreen(): ReactElement {
  const [{ savedCount, initialValues }, setProgress] = useState({
    savedCount: 0,
    initialValues: EMPTY_VALUES,
  });
  return (
    <QuestionEditor
      // Each further question starts at the top, with no errors and no cursor positions.
      key={savedCount}
      title="New question"
      draftKey={NEW_QUESTION_KEY}
      question={undefined}
      initialValues={initialValues}
      onSaved={navigateBack}
      onAddAnother={(values) =>
        setProgress({ savedCount: savedCount + 1, initialValues: getNextValues(values) })
      }
    />
  );
}
