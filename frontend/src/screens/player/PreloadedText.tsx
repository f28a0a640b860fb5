import { Activity, memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { PlayerQuestion } from '@/components/attempt/paperLayout';
import { RichText } from '@/components/rich-text/RichText';

import type { Player } from './playerActions';

type Props = {
  player: Player;
  question: PlayerQuestion;
  /** Selects an option in place of the question's text. */
  optionIndex?: number;
};

/**
 * Shows a text of `question`. React renders the same text of the previous and the next question
 * hidden, at low priority, so that a step to either only has to lay it out.
 */
export const PreloadedText = memo(function PreloadedText({
  player,
  question,
  optionIndex,
}: Props): ReactElement[] {
  const { questions, paper } = player.layout;
  const index = questions.indexOf(question);
  return questions.slice(Math.max(0, index - 1), index + 2).flatMap((candidate) => {
    const document = optionIndex === undefined ? candidate.text : candidate.options[optionIndex];
    if (!document || candidate.section.phaseIndex !== question.section.phaseIndex) return [];
    const isCurrent = candidate === question;
    return (
      <Activity key={candidate.id} mode={isCurrent ? 'visible' : 'hidden'}>
        <View aria-hidden={!isCurrent}>
          <RichText document={document} glyphs={paper.glyphs} />
        </View>
      </Activity>
    );
  });
});
