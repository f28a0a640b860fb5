import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { RadioList } from '@/components/ui/RadioList';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/lib/toast';

import { type ConflictSide, listRemoteChanges, mergeVersions } from './conflictResolution';
import { toQuestionValues } from './questionValues';
import type { QuestionForm } from './useQuestionForm';

type Props = {
  isOpen: boolean;
  form: QuestionForm;
  /** The version that the other editor saved. */
  question: Schemas['QuestionDetail'];
  onSaveCopy: () => void;
};

export function ConflictDrawer({ isOpen, form, question, onSaveCopy }: Props): ReactElement {
  const [sidesByLabel, setSidesByLabel] = useState<Partial<Record<string, ConflictSide>>>({});
  const remote = toQuestionValues(question);
  const versions = { base: form.draft.baseValues, local: form.draft.values, remote };
  const changes = listRemoteChanges(versions);
  const conflicts = changes.filter((change) => change.isConflicting);
  const keptLabels = changes.filter((change) => !change.isConflicting).map(({ label }) => label);

  function combineVersions(): void {
    const values = mergeVersions(versions, sidesByLabel);
    form.replaceDraft({ values, baseValues: remote, baseVersion: question.version });
    showToast('Changes combined. Check them, then save.');
  }

  return (
    <Drawer
      title="Another editor saved this question"
      isOpen={isOpen}
      onClose={form.dismissSaveError}
      footer={
        <>
          <Button
            label="Combine and review"
            isDisabled={conflicts.some(({ label }) => !sidesByLabel[label])}
            onPress={combineVersions}
          />
          <Button variant="outline" label="Save mine as a new draft" onPress={onSaveCopy} />
        </>
      }
    >
      <Text color="textSecondary">
        {conflicts.length > 0
          ? 'You both changed the parts below. Choose which to keep.'
          : 'You changed different parts, so both sets of changes can be kept.'}
      </Text>
      {conflicts.map(({ label, localText, remoteText }) => (
        <FieldFrame key={label} label={label}>
          <RadioList
            options={[
              { value: 'local', label: 'Yours', description: localText || 'Empty' },
              { value: 'remote', label: 'Theirs', description: remoteText || 'Empty' },
            ]}
            value={sidesByLabel[label]}
            onChange={(side) => setSidesByLabel({ ...sidesByLabel, [label]: side })}
          />
        </FieldFrame>
      ))}
      {keptLabels.length > 0 && (
        <Text variant="meta" color="textMuted">
          Also kept from their version: {keptLabels.join(', ')}.
        </Text>
      )}
    </Drawer>
  );
}
