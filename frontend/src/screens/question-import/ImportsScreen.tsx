import { useInfiniteQuery } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getImportListQueryOptions, saveQuestionTemplate } from '@/api/questionImports';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { spacing } from '@/theme';

import { FileGuideDrawer } from './FileGuideDrawer';
import { ImportRow } from './ImportRow';
import { saveFile } from './saveFile';
import { UploadCard } from './UploadCard';
import { useFileUpload } from './useFileUpload';

const RUNNING_POLL_INTERVAL_MS = 5000;

export function ImportsScreen(): ReactElement {
  const upload = useFileUpload();
  const [isGuideOpen, setGuideOpen] = useState(false);
  const importsQuery = useInfiniteQuery({
    ...getImportListQueryOptions(),
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.items.some(({ status }) => status === 'running')
        ? RUNNING_POLL_INTERVAL_MS
        : false,
  });

  const header = (
    <>
      <UploadCard upload={upload} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon={Download}
          label="Template"
          onPress={() => saveFile(saveQuestionTemplate)}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon={BookOpen}
          label="File guide"
          onPress={() => setGuideOpen(true)}
          style={styles.action}
        />
      </View>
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
      <FileGuideDrawer isOpen={isGuideOpen} onClose={() => setGuideOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
