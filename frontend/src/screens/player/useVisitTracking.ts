import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useAttempt } from '@/store/attempts/attemptHooks';

import type { PlayerQuestion } from '@/components/attempt/paperLayout';
import { openQuestion, pauseVisit, type Player } from './playerActions';

/** Keeps a visit open while `question` is on screen. Pass undefined when none is. */
export function useVisitTracking(player: Player, question: PlayerQuestion | undefined): void {
  const isFocused = useIsFocused();
  const isForeground = useAttempt(player.attemptId, ({ clock }) => clock.mode !== 'suspended');
  const visitedId = useAttempt(player.attemptId, ({ openVisit }) => openVisit?.questionId);

  useEffect(() => {
    if (!isFocused || !isForeground) return pauseVisit(player, 'suspend');
    if (visitedId === question?.id) return;
    pauseVisit(player, 'navigate');
    if (question) openQuestion(player, question);
  }, [player, question, visitedId, isFocused, isForeground]);

  useEffect(() => () => pauseVisit(player, 'suspend'), [player]);
}
