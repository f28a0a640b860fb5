import type { ReactElement } from 'react';

import { NumericRangeInputs } from '@/components/questions/NumericRangeInputs';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Text } from '@/components/ui/Text';

import { formatRanges } from './questionValues';
import type { QuestionForm } from './useQuestionForm';

type Props = { form: QuestionForm; isKeyLocked: boolean };

export function NumericRangeFields({ form, isKeyLocked }: Props): ReactElement {
  const ranges = form.draft.values.numericRanges;
  if (isKeyLocked) {
    return (
      <FieldFrame label="Answer">
        <Text variant="row">{formatRanges(ranges)}</Text>
      </FieldFrame>
    );
  }
  return (
    <NumericRangeInputs
      ranges={ranges}
      fieldErrors={form.fieldErrors}
      onChange={(numericRanges) => form.changeValues({ numericRanges })}
    />
  );
}
