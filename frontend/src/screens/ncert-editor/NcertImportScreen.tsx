import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import {
  importNcertFile,
  type NcertReport,
  previewNcertFile,
  saveNcertTemplate,
} from '@/api/ncert';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatCount } from '@/lib/format';
import { FileHelp } from '@/screens/question-import/FileHelp';
import { UploadCard, UploadFailure, UploadProgress } from '@/screens/question-import/UploadCard';
import { useFileUpload } from '@/screens/question-import/useFileUpload';
import type { PickedDocument } from '@/services/documentTransfer';

import { NCERT_FILE_GUIDE } from './importWording';
import { NcertImportReport } from './NcertImportReport';

type Preview = { report: NcertReport; document: PickedDocument };

const HEADER = <ScreenHeader title="NCERT import" />;

export function NcertImportScreen(): ReactElement {
  const [preview, setPreview] = useState<Preview>();
  const upload = useFileUpload(previewNcertFile, (report, document) =>
    setPreview({ report, document }),
  );
  if (preview) return <ImportReview {...preview} onClose={() => setPreview(undefined)} />;
  return (
    <Screen header={HEADER}>
      <UploadCard title="Add solutions from a spreadsheet" upload={upload} />
      <FileHelp columnGroups={NCERT_FILE_GUIDE} saveTemplate={saveNcertTemplate} />
    </Screen>
  );
}

/** The server keeps nothing of a preview, so the import sends `document` again. */
function ImportReview({
  report,
  document,
  onClose,
}: Preview & { onClose: () => void }): ReactElement {
  const [outcome, setOutcome] = useState<NcertReport>();
  const upload = useFileUpload(importNcertFile, setOutcome);
  if (upload.isUploading)
    return (
      <Screen header={HEADER}>
        <UploadProgress upload={upload} />
      </Screen>
    );

  const footer = (
    <>
      <UploadFailure upload={upload} />
      {outcome && <Button label="Browse solutions" onPress={() => router.replace('/ncert')} />}
      {!outcome && report.newCount > 0 && (
        <Button
          label={`Import ${formatCount(report.newCount, 'solution')}`}
          onPress={() => upload.startUpload(document)}
        />
      )}
      <Button variant="ghost" label="Choose another file" onPress={onClose} />
    </>
  );
  return (
    <Screen header={HEADER} footer={footer}>
      <NcertImportReport
        report={outcome ?? report}
        fileName={document.name}
        isImported={outcome !== undefined}
      />
    </Screen>
  );
}
