import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartSelection } from '@/components/charts/ChartFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

type Props = ChartSelection & { topicCount: number };

/** Reaches every topic, also one whose marker lies under another. */
export function TopicStepper({ topicCount, selectedIndex, onSelect }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label="Previous topic"
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <Text variant="meta" color="textMuted" align="center" style={styles.text} isTabular>
        {selectedIndex + 1} of {topicCount}, lowest mastery first
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next topic"
        isDisabled={selectedIndex === topicCount - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
