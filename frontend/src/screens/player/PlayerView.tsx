import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { Screen } from '@/components/ui/Screen';

import { ExitDrawer } from './ExitDrawer';
import { PaletteGrid } from './PaletteGrid';
import type { PlayerQuestion } from '@/components/attempt/paperLayout';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { openQuestion, type Player } from './playerActions';
import { PlayerFooter } from './PlayerFooter';
import { PlayerHeader } from './PlayerHeader';
import { PlayerNotice } from './PlayerNotice';
import { QuestionPaper } from './QuestionPaper';
import { QuestionView } from './QuestionView';
import { SectionTabs } from './SectionTabs';
import { SubmitDrawer } from './SubmitDrawer';
import { useCurrentQuestion } from './useCurrentQuestion';
import { useSwipeBackLock } from './useSwipeBackLock';
import { useVisitTracking } from './useVisitTracking';

export function PlayerView({ player }: { player: Player }): ReactElement | null {
  const { attemptId, layout } = player;
  const [openDrawer, setOpenDrawer] = useState<'palette' | 'submit' | 'exit' | null>(null);
  const [isPaperShown, setIsPaperShown] = useState(false);
  const question = useCurrentQuestion(player);
  const closeDrawer = (): void => setOpenDrawer(null);
  const openPalette = (): void => setOpenDrawer('palette');
  const goBack = (): void => (isPaperShown ? setIsPaperShown(false) : setOpenDrawer('exit'));

  useVisitTracking(player, isPaperShown ? undefined : question);
  useAndroidBack(goBack);
  useSwipeBackLock();

  function showQuestion(selected: PlayerQuestion): void {
    openQuestion(player, selected);
    setIsPaperShown(false);
    closeDrawer();
  }

  function showPaper(): void {
    setIsPaperShown(true);
    closeDrawer();
  }

  const tab = question && layout.tabs[question.tabIndex];
  if (!tab) return null;
  return (
    <Screen
      isScrollable={false}
      isPadded={false}
      header={
        <>
          <PlayerHeader
            player={player}
            isPaperShown={isPaperShown}
            onBack={goBack}
            onOpenPalette={openPalette}
          />
          {!isPaperShown && <SectionTabs player={player} question={question} />}
        </>
      }
      footer={
        !isPaperShown && (
          <PlayerFooter player={player} question={question} onReachEnd={openPalette} />
        )
      }
    >
      {isPaperShown ? (
        <QuestionPaper paperLayout={layout} phaseIndex={tab.phaseIndex} onSelect={showQuestion} />
      ) : (
        <QuestionView player={player} question={question} />
      )}
      <PlayerNotice attemptId={attemptId} imageCount={layout.paper.imageUrls.length} />
      <Drawer
        isOpen={openDrawer === 'palette'}
        onClose={closeDrawer}
        title={tab.name}
        headerAction={{ label: 'Question paper', onPress: showPaper }}
        footer={<Button label="Submit test" onPress={() => setOpenDrawer('submit')} />}
      >
        <PaletteGrid
          attemptId={attemptId}
          questions={tab.questions}
          currentQuestionId={question.id}
          onSelect={showQuestion}
        />
      </Drawer>
      <SubmitDrawer
        player={player}
        phaseIndex={tab.phaseIndex}
        isOpen={openDrawer === 'submit'}
        onClose={closeDrawer}
      />
      <ExitDrawer attemptId={attemptId} isOpen={openDrawer === 'exit'} onClose={closeDrawer} />
    </Screen>
  );
}
