import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { openQuickPractice } from '@/lib/practiceNavigation';
import { spacing } from '@/theme';

/** The buttons below a student's list of weak topics. */
export function PracticeActions({ weakTopics }: { weakTopics: { id: string }[] }): ReactElement {
  return (
    <View style={styles.actions}>
      {weakTopics.length > 1 && (
        <Button
          label="Practise all"
          icon={Play}
          variant="secondary"
          size="small"
          style={styles.action}
          onPress={() => openQuickPractice({ topicIds: weakTopics.map(({ id }) => id) })}
        />
      )}
      <Button
        label="Custom practice"
        icon={SlidersHorizontal}
        variant="outline"
        size="small"
        style={styles.action}
        onPress={() => router.navigate('/practice')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
