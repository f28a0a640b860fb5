import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/theme';

import { JumpGrid } from './JumpGrid';
import type { SolutionBrowser } from './useSolutionBrowser';

const ARROW_SIZE = 50;

/** Previous, next, and a drawer that jumps to any question of the current filter. */
export function SolutionPager({ browser }: { browser: SolutionBrowser }): ReactElement {
  const { entries, currentIndex, selectQuestion } = browser;
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const previousId = entries[currentIndex - 1]?.question.id;
  const nextId = entries[currentIndex + 1]?.question.id;
  const position = `${currentIndex + 1} of ${entries.length}`;

  function jumpToQuestion(questionId: string): void {
    selectQuestion(questionId);
    setIsDrawerOpen(false);
  }

  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label="Previous question"
        size={ARROW_SIZE}
        isDisabled={!previousId}
        onPress={() => previousId && selectQuestion(previousId)}
      />
      <Button
        variant="secondary"
        icon={LayoutGrid}
        label={position}
        accessibilityLabel={`${position}. Jump to a question`}
        onPress={() => setIsDrawerOpen(true)}
        style={styles.position}
      />
      <IconButton
        variant="primary"
        icon={ChevronRight}
        label="Next question"
        size={ARROW_SIZE}
        isDisabled={!nextId}
        onPress={() => nextId && selectQuestion(nextId)}
      />
      <Drawer
        title="Jump to a question"
        isOpen={isDrawerOpen}
        onClose={() => setIsDrawerOpen(false)}
      >
        <JumpGrid entries={entries} currentIndex={currentIndex} onSelect={jumpToQuestion} />
      </Drawer>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1, marginHorizontal: spacing.sm },
});
