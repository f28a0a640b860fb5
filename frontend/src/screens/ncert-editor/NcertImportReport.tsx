import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import type { NcertReport } from '@/api/ncert';
import { RichText } from '@/components/rich-text/RichText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber } from '@/lib/format';
import { formatBook, formatExercise, formatQuestionNo } from '@/screens/ncert/ncertWording';
import { ColumnSummary } from '@/screens/question-import/ColumnSummary';
import { EmbeddedImagesBanner } from '@/screens/question-import/EmbeddedImagesBanner';
import { RejectionCard } from '@/screens/question-import/RejectionCard';

import { describeNcertRejection, ncertColumnLabels } from './importWording';

type Props = { report: NcertReport; fileName: string; isImported: boolean };

export function NcertImportReport({ report, fileName, isImported }: Props): ReactElement {
  const { newCount, duplicateCount, rejectedCount } = report;
  const rowCount = formatCount(newCount + duplicateCount + rejectedCount, 'row');
  const previewStatus = newCount > 0 ? 'nothing added yet' : 'nothing new to add';
  return (
    <>
      <Card>
        <ListRow
          icon={FileSpreadsheet}
          tone={isImported ? 'success' : undefined}
          title={fileName}
          subtitle={`${rowCount} · ${isImported ? 'import finished' : previewStatus}`}
        />
        <StatGrid>
          <StatTile
            label={isImported ? 'Added' : 'New'}
            value={formatNumber(newCount)}
            tone={newCount > 0 ? 'success' : undefined}
          />
          <StatTile label="Duplicates" value={formatNumber(duplicateCount)} />
          <StatTile
            label="To fix"
            value={formatNumber(rejectedCount)}
            tone={rejectedCount > 0 ? 'error' : undefined}
          />
        </StatGrid>
      </Card>
      {report.hasEmbeddedImages && <EmbeddedImagesBanner />}
      {!isImported && (
        <ColumnSummary
          labels={report.recognizedColumns.map((column) => ncertColumnLabels[column])}
          ignoredColumns={report.ignoredColumns}
        />
      )}
      {rejectedCount > 0 && <Rejections report={report} />}
      {!isImported && newCount > 0 && <Samples report={report} />}
    </>
  );
}

function Rejections({
  report: { rejections, rejectedCount },
}: Pick<Props, 'report'>): ReactElement {
  return (
    <>
      <SectionHeader title={`${formatCount(rejectedCount, 'row')} to fix`} />
      <Text variant="meta" color="textMuted">
        {rejectedCount > rejections.length && `These are the first ${rejections.length}. `}
        Fix them and choose the file again. Solutions that are already here are skipped.
      </Text>
      {rejections.map((rejection) => (
        <RejectionCard
          key={rejection.rowNumber}
          rowNumber={rejection.rowNumber}
          columnLabel={rejection.column && ncertColumnLabels[rejection.column]}
          wording={describeNcertRejection(rejection)}
        />
      ))}
    </>
  );
}

function Samples({ report: { samples, glyphs } }: Pick<Props, 'report'>): ReactElement {
  return (
    <>
      <SectionHeader title="What students will see" />
      {samples.map((sample) => (
        <Card key={sample.rowNumber}>
          <Text
            variant="caption"
            color="textMuted"
          >{`Row ${sample.rowNumber} · ${formatBook(sample)} · ${sample.chapter}`}</Text>
          <Text variant="row">{`${formatExercise(sample.exercise)} · ${formatQuestionNo(sample.questionNo)}`}</Text>
          <RichText document={sample.document} glyphs={glyphs} size="body" />
        </Card>
      ))}
    </>
  );
}
