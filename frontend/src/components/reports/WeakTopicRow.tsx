import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { BarRow } from '@/components/charts/BarRow';
import { SubjectCover } from '@/components/illustrations/SubjectCover';
import { IconButton } from '@/components/ui/IconButton';
import { openQuickPractice } from '@/lib/practiceNavigation';
import { spacing } from '@/theme';

import { formatMastery } from './formatMastery';
import { MistakesDrawer } from './MistakesDrawer';

type Props = { topic: Schemas['TopicMastery']; isReadOnly?: boolean };

/** Below this width the name needs the space of the cover. */
const MIN_COVER_WINDOW_WIDTH = 360;

export function WeakTopicRow({ topic, isReadOnly = false }: Props): ReactElement {
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const hasCover = isReadOnly || width >= MIN_COVER_WINDOW_WIDTH * fontScale;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.bar}>
          <BarRow
            title={topic.name}
            valueText={formatMastery(topic.mastery)}
            share={topic.mastery}
            tone="error"
            isValueBesideBar
            badgeText="weak topic"
            leading={hasCover && <SubjectCover subject={topic.subject} size={40} />}
            onPress={isReadOnly ? undefined : () => setIsDrawerOpen(true)}
          />
        </View>
        {!isReadOnly && (
          <IconButton
            icon={Play}
            variant="tint"
            label={`Practise ${topic.name}`}
            onPress={() => openQuickPractice({ topicIds: [topic.id] })}
          />
        )}
      </View>
      <MistakesDrawer topic={topic} isOpen={isDrawerOpen} onClose={() => setIsDrawerOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
