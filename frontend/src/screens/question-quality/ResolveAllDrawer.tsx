import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { resolveReports } from '@/api/questionQuality';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { RadioList } from '@/components/ui/RadioList';
import type { SelectOption } from '@/components/ui/selectOption';

type Props = { questionId: string; isOpen: boolean; onClose: () => void };
type Status = Schemas['QuestionReportResolution']['status'];

const STATUS_OPTIONS: SelectOption<Status>[] = [
  { value: 'fixed', label: 'Fixed', description: 'You corrected the question.' },
  { value: 'dismissed', label: 'Dismissed', description: 'The question is right as it is.' },
];

export function ResolveAllDrawer({ questionId, isOpen, onClose }: Props): ReactElement {
  const [status, setStatus] = useState<Status>('fixed');
  const resolution = useMutation({ mutationFn: () => resolveReports(questionId, { status }) });

  function closeDrawer(): void {
    onClose();
    resolution.reset();
  }

  return (
    <ConfirmDrawer
      isOpen={isOpen}
      onClose={closeDrawer}
      title="Resolve all reports?"
      message="This closes every open report of this question. Scores stay as they are."
      confirmLabel="Resolve reports"
      isLoading={resolution.isPending}
      onConfirm={() => resolution.mutate(undefined, { onSuccess: closeDrawer })}
    >
      <RadioList options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      {resolution.isError && <Banner tone="error" title={getErrorMessage(resolution.error)} />}
    </ConfirmDrawer>
  );
}
