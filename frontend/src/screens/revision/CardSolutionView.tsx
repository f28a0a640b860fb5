import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { RichText } from '@/components/rich-text/RichText';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ReviewedAnswer } from '@/screens/solutions/ReviewedAnswer';

import { AnnotationControls } from './AnnotationControls';
import type { AnnotationProps } from './useAnnotationChange';

type Props = Pick<AnnotationProps, 'onSaved'> & { solution: Schemas['RevisionSolution'] };

/** What follows a question's text: the answer beside the key, the explanation, cause and note. */
export function CardSolutionView({ solution, onSaved }: Props): ReactElement {
  const { card, question, glyphs } = solution;
  return (
    <>
      <ReviewedAnswer entry={solution} glyphs={glyphs} />
      <Card>
        <Text role="heading" variant="header">
          Explanation
        </Text>
        <RichText size="body" document={question.explanation} glyphs={glyphs} />
      </Card>
      <AnnotationControls annotation={card} isMistake={card.status !== null} onSaved={onSaved} />
    </>
  );
}
