import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Drawer } from '@/components/ui/Drawer';
import { Text } from '@/components/ui/Text';
import { formatBook, formatExercise, formatQuestionNo } from '@/screens/ncert/ncertWording';

import type { SolutionValues } from './solutionValues';
import type { SolutionForm } from './useSolutionForm';

type Props = { form: SolutionForm; serverValues: SolutionValues };

export function SolutionConflictDrawer({ form, serverValues }: Props): ReactElement {
  const { chapter, exercise, questionNo, body, version } = serverValues;

  function discardChanges(): void {
    form.dismissSaveError();
    form.draft.discardDraft();
  }

  return (
    <Drawer
      title="Another editor saved this solution"
      isOpen={hasErrorCode(form.saveError, 'versionConflict')}
      onClose={form.dismissSaveError}
      footer={
        <>
          <Button label="Replace it with mine" onPress={() => form.saveValues({ version })} />
          <Button variant="outline" label="Discard mine" onPress={discardChanges} />
        </>
      }
    >
      <Text color="textSecondary">This is their version. Close this to keep working on yours.</Text>
      <Card>
        <Text variant="label" color="textMuted">
          {[
            formatBook(serverValues),
            chapter,
            formatExercise(exercise),
            formatQuestionNo(questionNo),
          ].join(' · ')}
        </Text>
        <Text selectable>{body}</Text>
      </Card>
    </Drawer>
  );
}
