import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { startImport, type ImportOptions, type QuestionImport } from '@/api/questionImports';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen, type ScreenScrollRef } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Tabs } from '@/components/ui/Tabs';
import { formatCount, formatNumber } from '@/lib/format';

import { DiscardImportButton } from './DiscardImportButton';
import { PreviewSamples } from './PreviewSamples';
import { PreviewSummary } from './PreviewSummary';
import { RejectionList } from './RejectionList';

type Props = { questionImport: QuestionImport };
type Tab = 'summary' | 'samples' | 'rejections';

export function ImportPreview({ questionImport }: Props): ReactElement {
  const { id, pendingCount, duplicateCount, rejectedCount } = questionImport;
  const [tab, setTab] = useState<Tab>('summary');
  const [options, setOptions] = useState<ImportOptions>({ publish: false, openForPractice: false });
  const start = useMutation({ mutationFn: () => startImport(id, options) });
  const scrollRef = useRef<ScreenScrollRef>(null);

  function changeTab(nextTab: Tab): void {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    setTab(nextTab);
  }

  const tabs: { value: Tab; label: string }[] = [
    { value: 'summary', label: 'Summary' },
    { value: 'samples', label: 'Samples' },
    { value: 'rejections', label: `To fix (${formatNumber(rejectedCount)})` },
  ];
  const header = (
    <>
      <ScreenHeader title="Preview" trailing={<DiscardImportButton importId={id} />} />
      <Tabs options={tabs} value={tab} onChange={changeTab} />
    </>
  );
  const footer = pendingCount + duplicateCount > 0 && (
    <>
      {start.error && (
        <Banner tone="error" title="Couldn’t start" message={getErrorMessage(start.error)} />
      )}
      <Button
        label={getStartLabel(pendingCount, options)}
        isLoading={start.isPending}
        onPress={() => start.mutate()}
      />
    </>
  );
  const isList = tab === 'rejections';
  return (
    <Screen
      scrollRef={scrollRef}
      header={header}
      footer={footer}
      isScrollable={!isList}
      isPadded={!isList}
    >
      {tab === 'summary' && (
        <PreviewSummary
          questionImport={questionImport}
          options={options}
          onChangeOptions={setOptions}
        />
      )}
      {tab === 'samples' && <PreviewSamples importId={id} />}
      {isList && <RejectionList questionImport={questionImport} />}
    </Screen>
  );
}

function getStartLabel(newCount: number, { publish }: ImportOptions): string {
  // The test builder can take a file of duplicates as a paper, in the order of its rows.
  if (newCount === 0) return 'Keep for the test builder';
  return publish ? 'Import and publish' : `Import ${formatCount(newCount, 'draft')}`;
}
