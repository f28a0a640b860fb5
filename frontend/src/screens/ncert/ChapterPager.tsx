import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

const ARROW_SIZE = 50;

type Props = { solution: Schemas['NcertSolution']; onOpen: (id: string) => void };

export function ChapterPager({ solution, onOpen }: Props): ReactElement {
  const { previousId, nextId, position, chapterSolutionCount } = solution;
  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label="Previous solution"
        size={ARROW_SIZE}
        isDisabled={!previousId}
        onPress={() => previousId && onOpen(previousId)}
      />
      <View style={styles.position}>
        <Text variant="meta" color="textSecondary" align="center" isTabular>
          {`${position} of ${chapterSolutionCount} in this chapter`}
        </Text>
        <ProgressBar progress={position / chapterSolutionCount} label="Position in the chapter" />
      </View>
      <IconButton
        variant="primary"
        icon={ChevronRight}
        label="Next solution"
        size={ARROW_SIZE}
        isDisabled={!nextId}
        onPress={() => nextId && onOpen(nextId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  position: { flex: 1, gap: spacing.sm },
});
