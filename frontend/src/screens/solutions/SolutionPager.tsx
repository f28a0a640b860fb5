import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { layout, LIMITED_FONT_SCALE, radii, spacing, useTheme } from '@/theme';

import { JumpGrid } from './JumpGrid';
import type { SolutionBrowser } from './useSolutionBrowser';

/** Previous, next, Ask a doubt, and a drawer that jumps to any question of the current filter. */
export function SolutionPager({ browser }: { browser: SolutionBrowser }): ReactElement {
  const { entries, currentIndex, selectQuestion } = browser;
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const previousId = entries[currentIndex - 1]?.question.id;
  const nextId = entries[currentIndex + 1]?.question.id;
  const position = `${currentIndex + 1} of ${entries.length}`;

  function jumpToQuestion(questionId: string): void {
    selectQuestion(questionId);
    setIsDrawerOpen(false);
  }

  function openDoubtForm(): void {
    const question = entries[currentIndex]?.question;
    router.push({
      pathname: '/doubts/new',
      params: { questionId: question?.id, subject: question?.subject },
    });
  }

  return (
    <>
      <View style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          label="Previous question"
          isDisabled={!previousId}
          onPress={() => previousId && selectQuestion(previousId)}
        />
        <PressableScale
          aria-label={`${position}. Jump to a question`}
          onPress={() => setIsDrawerOpen(true)}
          style={[styles.position, { backgroundColor: colors.card }]}
        >
          <Text variant="label" isTabular maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {position}
          </Text>
        </PressableScale>
        <Button
          variant="secondary"
          size="small"
          label={isLargeText ? 'Ask' : 'Ask a doubt'}
          accessibilityLabel="Ask a doubt"
          onPress={openDoubtForm}
          style={styles.ask}
        />
        <IconButton
          variant="primary"
          icon={ChevronRight}
          label="Next question"
          isDisabled={!nextId}
          onPress={() => nextId && selectQuestion(nextId)}
        />
      </View>
      <Drawer
        title="Jump to a question"
        isOpen={isDrawerOpen}
        onClose={() => setIsDrawerOpen(false)}
      >
        <JumpGrid entries={entries} currentIndex={currentIndex} onSelect={jumpToQuestion} />
      </Drawer>
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  position: {
    justifyContent: 'center',
    minHeight: layout.touchTarget,
    paddingHorizontal: 10,
    borderRadius: radii.full,
  },
  ask: { flex: 1, paddingHorizontal: spacing.xs },
});
