import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { SubjectCover } from '@/components/illustrations/SubjectCover';
import { MistakesDrawer } from '@/components/reports/MistakesDrawer';
import { Card } from '@/components/ui/Card';
import { subjectTones } from '@/lib/labels';
import { radii, spacing, useTheme, type Tone } from '@/theme';

import { AccuracyRow } from './AccuracyRow';

type Chapter = Schemas['ChapterAccuracy'];
type RowProps = { tone: Tone; isReadOnly: boolean };

function getWeakLabel(weakTopicCount: number): string | undefined {
  return weakTopicCount > 0 ? `${weakTopicCount} weak` : undefined;
}

type Props = { subject: Schemas['SubjectAccuracy']; isReadOnly: boolean };

/** A subject's accuracy. It expands into chapters, and each chapter into topics. */
export function SubjectCard({ subject, isReadOnly }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const tone = subjectTones[subject.subject];
  return (
    <Card style={styles.card}>
      <AccuracyRow
        title={subject.subject}
        figures={subject}
        tone={tone}
        weakLabel={getWeakLabel(subject.weakTopicCount)}
        leading={<SubjectCover subject={subject.subject} size={40} />}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        subject.chapters.map((chapter) => (
          <ChapterTile key={chapter.name} chapter={chapter} tone={tone} isReadOnly={isReadOnly} />
        ))}
    </Card>
  );
}

function ChapterTile({ chapter, ...rowProps }: RowProps & { chapter: Chapter }): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={[styles.tile, { backgroundColor: colors.surface }]}>
      <AccuracyRow
        title={chapter.name}
        figures={chapter}
        tone={rowProps.tone}
        weakLabel={getWeakLabel(chapter.weakTopicCount)}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={[styles.topics, { borderColor: colors.divider }]}>
          {chapter.topics.map((topic) => (
            <TopicRow key={topic.id} topic={topic} {...rowProps} />
          ))}
        </View>
      )}
    </View>
  );
}

type TopicRowProps = RowProps & { topic: Chapter['topics'][number] };

function TopicRow({ topic, tone, isReadOnly }: TopicRowProps): ReactElement {
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const canOpen = !isReadOnly && topic.answeredCount > 0;
  return (
    <>
      <AccuracyRow
        title={topic.name}
        figures={topic}
        tone={topic.isWeak ? 'error' : tone}
        weakLabel={topic.isWeak ? 'Weak' : undefined}
        onPress={canOpen ? () => setIsDrawerOpen(true) : undefined}
      />
      <MistakesDrawer topic={topic} isOpen={isDrawerOpen} onClose={() => setIsDrawerOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  tile: { gap: spacing.md, padding: spacing.md, borderRadius: radii.tile },
  topics: { gap: spacing.md, paddingLeft: spacing.md, borderLeftWidth: 2 },
});
