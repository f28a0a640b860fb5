import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  getImportListQueryOptions,
  saveQuestionTemplate,
  uploadQuestionFile,
} from '@/api/questionImports';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { spacing } from '@/theme';

import { FileHelp } from './FileHelp';
import { ImportRow } from './ImportRow';
import { UploadCard } from './UploadCard';
import { useFileUpload } from './useFileUpload';

const RUNNING_POLL_INTERVAL_MS = 5000;

const COLUMN_GROUPS = {
  'Every row needs': {
    question: 'Put formulas between dollar signs: $v = u + at$',
    'option_a to option_d': 'Leave all four empty for a numeric question',
    answer: 'B or ABD for options. 6, 5.22 to 5.24, or 8 or 6 for numbers',
    'subject, chapter': 'New chapters and topics are created for you',
  },
  Optional: {
    explanation: 'A question without one stays a draft',
    'topic, difficulty, exams, source_year': 'For example Lenses; simple; JEE Main, NEET; 2024',
    type: 'single, multi or numeric. Needed for JEE Advanced',
    image: 'The name of a picture in the same ZIP',
    status: 'Write draft to keep a row unpublished',
  },
};

export function ImportsScreen(): ReactElement {
  const upload = useFileUpload(uploadQuestionFile, ({ id }) =>
    router.push(`/editor/imports/${id}`),
  );
  const importsQuery = useInfiniteQuery({
    ...getImportListQueryOptions(),
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.items.some(({ status }) => status === 'running')
        ? RUNNING_POLL_INTERVAL_MS
        : false,
  });

  const header = (
    <>
      <UploadCard title="Fill the bank from a spreadsheet" upload={upload} />
      <FileHelp columnGroups={COLUMN_GROUPS} saveTemplate={saveQuestionTemplate} />
      <SectionHeader title="Recent imports" />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title="Import questions" />}
      isScrollable={false}
      isPadded={false}
    >
      <PagedList
        query={importsQuery}
        header={header}
        gap={spacing.xs}
        getKey={({ id }) => id}
        renderItem={(questionImport) => <ImportRow questionImport={questionImport} />}
        skeleton={<SkeletonList rowCount={4} rowHeight={56} />}
        empty={
          <EmptyState
            illustration="tests"
            title="No imports yet"
            message="Download the template, fill one row for each question, and choose the file."
          />
        }
      />
    </Screen>
  );
}
