import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useIsWideScreen } from '@/hooks/useIsWideScreen';
import { NeedsAttentionSection } from '@/screens/question-quality/NeedsAttentionSection';
import { QueueEntry } from '@/screens/doubts/QueueEntry';
import { spacing } from '@/theme';

import { ContentCounts } from './ContentCounts';
import { DraftQuestions, DraftTests } from './Drafts';
import { NcertSection } from './NcertSection';
import { QuickActions } from './QuickActions';
import { RecentImports } from './RecentImports';
import { SetupGuide } from './SetupGuide';
import { UnsavedQuestions } from './UnsavedQuestions';

type Props = { overview: Schemas['EditorOverview'] };

export function ConsoleDashboard({ overview }: Props): ReactElement {
  const isWide = useIsWideScreen();
  const { counts } = overview;
  const isSetUp = counts.visibleTestCount > 0;
  const column = [styles.column, isWide && styles.sharedColumn];
  return (
    <View style={[styles.column, isWide && styles.sideBySide]}>
      <View style={column}>
        {isSetUp ? <ContentCounts counts={counts} /> : <SetupGuide overview={overview} />}
        {isSetUp && <QuickActions />}
        <UnsavedQuestions />
        <NeedsAttentionSection />
        <QueueEntry />
        <DraftTests overview={overview} />
      </View>
      <View style={column}>
        <DraftQuestions overview={overview} />
        <RecentImports />
        <NcertSection />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xl },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  sharedColumn: { flex: 1 },
});
