import { useQuery } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import {
  getImportPreviewQueryOptions,
  type ImportOptions,
  type QuestionImport,
} from '@/api/questionImports';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber } from '@/lib/format';

import { ColumnSummary } from './ColumnSummary';
import { EmbeddedImagesBanner } from './EmbeddedImagesBanner';
import { NewTopicList } from './NewTopicList';
import { columnLabels } from './rejectionWording';

type Props = {
  questionImport: QuestionImport;
  options: ImportOptions;
  onChangeOptions: (options: ImportOptions) => void;
};

export function PreviewSummary({ questionImport, options, onChangeOptions }: Props): ReactElement {
  const { id, fileName, rowCount, pendingCount, duplicateCount, rejectedCount } = questionImport;
  const previewQuery = useQuery(getImportPreviewQueryOptions(id));
  return (
    <>
      <Card>
        <ListRow
          icon={FileSpreadsheet}
          title={fileName}
          subtitle={`${formatCount(rowCount, 'row')} · nothing added yet`}
        />
        <StatGrid>
          <StatTile
            label="New"
            value={formatNumber(pendingCount)}
            tone={pendingCount > 0 ? 'success' : undefined}
          />
          <StatTile label="Duplicates" value={formatNumber(duplicateCount)} />
          <StatTile
            label="To fix"
            value={formatNumber(rejectedCount)}
            tone={rejectedCount > 0 ? 'error' : undefined}
          />
        </StatGrid>
        <Text variant="caption" color="textMuted">
          Formulas and images are checked during the import.
        </Text>
      </Card>
      {pendingCount === 0 ? (
        <Banner
          title="Nothing new in this file"
          message="Each row is in the bank already or needs fixing."
        />
      ) : (
        <RowGroup>
          <SwitchRow
            title="Publish"
            subtitle="Ready to use in tests straight away"
            value={options.publish}
            onChange={(publish) => onChangeOptions({ ...options, publish })}
          />
          <SwitchRow
            title="Open for practice"
            subtitle="Once published, students can practise them and read the answers"
            value={options.openForPractice}
            onChange={(openForPractice) => onChangeOptions({ ...options, openForPractice })}
          />
        </RowGroup>
      )}
      <QueryView query={previewQuery} skeleton={<SkeletonList rowCount={2} rowHeight={120} />}>
        {(preview) => (
          <>
            {options.publish && preview.draftOnlyCount > 0 && (
              <Banner
                tone="warning"
                title={`${formatCount(preview.draftOnlyCount, 'question')} will stay unpublished`}
                message="A row stays a draft when it has no explanation or is marked as one."
              />
            )}
            {preview.hasEmbeddedImages && <EmbeddedImagesBanner />}
            <ColumnSummary
              labels={preview.recognizedColumns.map(({ column }) => columnLabels[column])}
              ignoredColumns={preview.ignoredColumns}
            />
            {preview.newTopicCount > 0 && <NewTopicList preview={preview} />}
          </>
        )}
      </QueryView>
    </>
  );
}
