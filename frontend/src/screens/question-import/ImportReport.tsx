import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { invalidateImportedContent, startImport, type QuestionImport } from '@/api/questionImports';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { QueryState } from '@/components/ui/queryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { formatCount } from '@/lib/format';

import { ImportOutcome } from './ImportOutcome';
import { getAddedCount } from './importProgress';
import { RejectionList } from './RejectionList';

type Props = { questionImport: QuestionImport; query: QueryState<QuestionImport> };

/** A started import: its progress while it runs, then its counts and rejected rows. */
export function ImportReport({ questionImport, query }: Props): ReactElement {
  const { status } = questionImport;
  const isRunning = status === 'running';

  useEffect(() => {
    if (!isRunning) void invalidateImportedContent();
  }, [isRunning]);

  const header = <ScreenHeader title={isRunning ? 'Importing' : 'Import report'} />;
  if (isRunning) {
    return (
      <Screen header={header}>
        {query.error ? <StaleDataBanner query={query} /> : null}
        <ImportOutcome questionImport={questionImport} />
        <Banner
          title="You can leave this screen"
          message="The import carries on, even if you close the app."
        />
      </Screen>
    );
  }
  const viewButton = getAddedCount(questionImport) > 0 && (
    <Button
      label="View questions"
      onPress={() => router.push(`/editor/questions?importId=${questionImport.id}`)}
    />
  );
  const footer =
    status === 'failed' ? <ResumePrompt questionImport={questionImport} /> : viewButton;
  return (
    <Screen header={header} footer={footer} isScrollable={false} isPadded={false}>
      <RejectionList
        questionImport={questionImport}
        header={<ImportOutcome questionImport={questionImport} />}
      />
    </Screen>
  );
}

function ResumePrompt({ questionImport }: Pick<Props, 'questionImport'>): ReactElement {
  const { id, publish, openForPractice, pendingCount } = questionImport;
  const resume = useMutation({ mutationFn: () => startImport(id, { publish, openForPractice }) });
  return (
    <>
      <Banner
        tone="error"
        title={`Stopped with ${formatCount(pendingCount, 'row')} left`}
        message={
          resume.error
            ? getErrorMessage(resume.error)
            : 'Something went wrong on our side. The questions added so far are safe.'
        }
      />
      <Button
        label="Continue import"
        isLoading={resume.isPending}
        onPress={() => resume.mutate()}
      />
    </>
  );
}
