import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { saveQuestionExport, type ExportFormat } from '@/api/questionImports';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { IconButton } from '@/components/ui/IconButton';
import { RadioList } from '@/components/ui/RadioList';
import type { SelectOption } from '@/components/ui/selectOption';

const FORMAT_OPTIONS: SelectOption<ExportFormat>[] = [
  {
    value: 'zip',
    label: 'ZIP with images',
    description: 'A complete copy, to keep or to import elsewhere',
  },
  {
    value: 'csv',
    label: 'Spreadsheet only',
    description: 'A CSV file that opens in Excel or Sheets',
  },
];

type Props = { filter: Schemas['QuestionFilter'] };

/** A header button that exports the questions which match `filter`. */
export function ExportQuestionsButton({ filter }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const [format, setFormat] = useState<ExportFormat>('zip');
  const download = useMutation({
    mutationFn: () => saveQuestionExport(filter, format),
    onSuccess: () => setOpen(false),
  });
  const isFiltered = Object.values(filter).some((value) => value !== undefined && value !== '');
  return (
    <>
      <IconButton icon={Download} label="Export questions" onPress={() => setOpen(true)} />
      <ConfirmDrawer
        isOpen={isOpen}
        onClose={() => setOpen(false)}
        title="Export questions"
        message={`${isFiltered ? 'The questions that match your search and filters' : 'Every question in the bank'}, with answers and explanations.`}
        confirmLabel="Export"
        isLoading={download.isPending}
        onConfirm={() => download.mutate()}
      >
        <RadioList options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
        {download.error && (
          <Banner tone="error" title="Couldn’t export" message={getErrorMessage(download.error)} />
        )}
      </ConfirmDrawer>
    </>
  );
}
