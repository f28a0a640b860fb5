import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { setServerErrors } from '@/api/formErrors';
import { getImportListQueryOptions } from '@/api/questionImports';
import { splitImport } from '@/api/testBuilder';
import type { Schemas } from '@/api/types';
import { createIntegerSchema, allowEmpty } from '@/components/builder/builderFields';
import { FieldRow } from '@/components/builder/FieldRow';
import { PagedChoices } from '@/components/questions/PagedChoices';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { FormTextField } from '@/components/ui/FormTextField';
import type { SelectOption } from '@/components/ui/selectOption';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDate } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { zodResolver } from '@/lib/zodResolver';

import { MAX_QUESTION_COUNT } from './draftProblems';
import { arrangeInOrder } from './sectionEdits';
import { listQuestionIds } from './testDraft';
import type { BuilderProps } from './TestDraftLoader';

type Props = BuilderProps & { isOpen: boolean; onClose: () => void };

const MAX_ROW_NUMBER = 10_000_000;
const rowNumberSchema = allowEmpty(createIntegerSchema(1, MAX_ROW_NUMBER, 'Enter a row number.'));
const importFormSchema = z.object({
  importId: z.string().min(1, 'Choose a file.'),
  firstRowNumber: rowNumberSchema,
  lastRowNumber: rowNumberSchema,
});

const WORDING_BY_FIELD = {
  importId: 'This file has no imported questions in these rows.',
  lastRowNumber: `Choose rows that hold up to ${MAX_QUESTION_COUNT} questions.`,
};

/** Replaces the draft's questions with those of an imported file. */
export function ImportDrawer({ builder, isOpen, onClose }: Props): ReactElement {
  const { exam, sections } = builder.values;
  const form = useForm({
    resolver: zodResolver(importFormSchema),
    defaultValues: { importId: '', firstRowNumber: '', lastRowNumber: '' },
  });
  const { control, formState } = form;
  const importId = useWatch({ control, name: 'importId' });
  const errorMessage = (formState.errors.importId ?? formState.errors.root?.server)?.message;
  const questionCount = listQuestionIds(sections).length;

  const takeImport = form.handleSubmit(async (fields) => {
    try {
      const result = await splitImport({ ...fields, exam });
      const arranged = arrangeInOrder(sections, listInOrder(result), builder.getDefaultMarks);
      builder.updateValues({ sections: arranged });
      onClose();
      showToast(describeOutcome(result, listQuestionIds(arranged)), 'success');
    } catch (error) {
      setServerErrors(form, error, WORDING_BY_FIELD);
    }
  });

  const rowProps = { control, inputMode: 'numeric' } as const;
  const footer = importId !== '' && (
    <>
      <FieldRow>
        <FormTextField {...rowProps} name="firstRowNumber" label="From row" placeholder="First" />
        <FormTextField {...rowProps} name="lastRowNumber" label="To row" placeholder="Last" />
      </FieldRow>
      <Text variant="meta" color="textMuted">
        Row numbers as in the spreadsheet. Leave them empty for the whole file.
      </Text>
      {errorMessage && <Banner tone="error" title={errorMessage} />}
      <Button
        label={
          questionCount > 0
            ? `Replace my ${formatCount(questionCount, 'question')}`
            : 'Take these questions'
        }
        onPress={() => takeImport()}
      />
    </>
  );

  return (
    <Drawer title="Take an import" isOpen={isOpen} onClose={onClose} footer={footer}>
      <ImportChoices
        importId={importId}
        onSelect={({ id }) => form.setValue('importId', id, { shouldValidate: true })}
      />
    </Drawer>
  );
}

function describeOutcome({ questions }: Schemas['SplitResult'], arrangedIds: string[]): string {
  const isOrderKept = questions.every(({ id }, index) => id === arrangedIds[index]);
  const order = isOrderKept ? 'in file order' : 'regrouped to fit the sections';
  return `Added ${formatCount(questions.length, 'question')}, ${order}`;
}

/** The server's sections regroup a file whose order would need too many sections. */
function listInOrder({ sections, questions }: Schemas['SplitResult']): Schemas['Question'][] {
  const ids = listQuestionIds(sections);
  return [...questions].sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id));
}

function toOption(item: Schemas['QuestionImport']): SelectOption<string> {
  const contents =
    item.status === 'completed'
      ? formatCount(item.rowCount - item.rejectedCount, 'question')
      : 'Not finished';
  return {
    value: item.id,
    label: item.fileName,
    description: `${contents} · ${formatDate(item.createdAt)}`,
  };
}

type ChoicesProps = { importId: string; onSelect: (item: Schemas['QuestionImport']) => void };

function ImportChoices({ importId, onSelect }: ChoicesProps): ReactElement {
  const query = useInfiniteQuery(getImportListQueryOptions());
  return (
    <PagedChoices
      query={query}
      toOption={toOption}
      value={importId}
      onSelect={onSelect}
      emptyMessage="No file has been imported yet. Import one from the Console, then take it here."
    />
  );
}
