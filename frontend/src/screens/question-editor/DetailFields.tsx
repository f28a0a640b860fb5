import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { ChipGroup } from '@/components/questions/ChipGroup';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { difficultyLabels } from '@/lib/labels';

import { TopicField } from './TopicField';
import type { QuestionForm } from './useQuestionForm';

type Props = { form: QuestionForm; question: Schemas['QuestionDetail'] | undefined };

export function DetailFields({ form, question }: Props): ReactElement {
  const { fieldErrors, changeValues } = form;
  const { values } = form.draft;
  const isPublished = values.status === 'published';
  const mustStayPublished = isPublished && question?.tests.some((test) => test.published);

  return (
    <>
      <SectionHeader title="Details" />
      <TopicField
        topic={values.topic}
        onChange={(topic) => changeValues({ topic })}
        error={fieldErrors.topicId}
      />
      <ChipGroup
        label="Difficulty"
        role="radio"
        labels={difficultyLabels}
        isSelected={(difficulty) => difficulty === values.difficulty}
        onPress={(difficulty) => changeValues({ difficulty })}
      />
      <TextField
        label="Exam year"
        placeholder="Only for a previous-year question"
        inputMode="numeric"
        maxLength={4}
        value={values.sourceYear}
        onChangeText={(sourceYear) => changeValues({ sourceYear })}
        error={fieldErrors.sourceYear}
      />
      <RowGroup>
        <SwitchRow
          title="Published"
          subtitle={
            mustStayPublished
              ? 'Stays on while a published test uses it.'
              : 'Ready for tests. Turn off to keep a draft.'
          }
          value={isPublished}
          isDisabled={mustStayPublished}
          onChange={(isOn) => changeValues({ status: isOn ? 'published' : 'draft' })}
        />
        <SwitchRow
          title="Open for practice"
          subtitle="Once it is published, any student can practise it and read its solution."
          value={values.isOpenForPractice}
          onChange={(isOpenForPractice) => changeValues({ isOpenForPractice })}
        />
      </RowGroup>
    </>
  );
}
