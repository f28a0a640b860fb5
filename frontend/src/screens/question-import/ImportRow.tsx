import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import type { QuestionImport } from '@/api/questionImports';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount, formatDate, formatNumber } from '@/lib/format';
import type { Tone } from '@/theme';

import { formatProgress, getAddedCount } from './importProgress';

type Props = { questionImport: QuestionImport };

export function ImportRow({ questionImport }: Props): ReactElement {
  const { label, tone } = getStatusBadge(questionImport);
  return (
    <ListRow
      icon={FileSpreadsheet}
      tone={tone}
      title={questionImport.fileName}
      subtitle={`${formatDate(questionImport.createdAt)} · ${describeCounts(questionImport)}`}
      trailing={<Badge label={label} tone={tone} />}
      onPress={() => router.push(`/editor/imports/${questionImport.id}`)}
    />
  );
}

function getStatusBadge(questionImport: QuestionImport): { label: string; tone: Tone } {
  switch (questionImport.status) {
    case 'running':
      return { label: formatProgress(questionImport), tone: 'accent' };
    case 'failed':
      return { label: 'Stopped', tone: 'error' };
    case 'completed':
      return { label: 'Done', tone: 'success' };
    default:
      return { label: 'Review', tone: 'warning' };
  }
}

function describeCounts(questionImport: QuestionImport): string {
  const { status, rowCount, rejectedCount } = questionImport;
  if (status !== 'completed') return formatCount(rowCount, 'row');
  const added = `${formatNumber(getAddedCount(questionImport))} added`;
  return rejectedCount > 0 ? `${added} · ${formatNumber(rejectedCount)} to fix` : added;
}
