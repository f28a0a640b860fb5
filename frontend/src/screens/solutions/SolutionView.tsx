import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { RichText } from '@/components/rich-text/RichText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import {
  difficultyLabels,
  difficultyTones,
  outcomeLabels,
  outcomeTones,
  questionTypeLabels,
  type Outcome,
} from '@/lib/labels';
import { spacing } from '@/theme';

import { ReviewedAnswer } from './ReviewedAnswer';
import type { SolutionEntry } from './solutionEntries';
import { SolutionStats } from './SolutionStats';

type Props = { entry: SolutionEntry; glyphs: Schemas['GlyphTable'] };

const outcomeExplanations: Partial<Record<Outcome, string>> = {
  partial: 'You chose some of the correct options and no wrong one, which earns part of the marks.',
  bonus: 'This question had an error, so it earned you full marks.',
  overLimit: 'This section counts only a set number of answers, and this one came after them.',
};

export function SolutionView({ entry, glyphs }: Props): ReactElement {
  const { question, response } = entry;
  const outcomeExplanation = outcomeExplanations[response.outcome];
  return (
    <>
      <SolutionHeading entry={entry} />
      <RichText document={question.text} glyphs={glyphs} />
      <ReviewedAnswer entry={entry} glyphs={glyphs} />
      <Card>
        <SolutionStats entry={entry} />
        {outcomeExplanation && (
          <Text variant="meta" color="textSecondary">
            {outcomeExplanation}
          </Text>
        )}
        <Text role="heading" variant="header">
          Explanation
        </Text>
        <RichText size="body" document={question.explanation} glyphs={glyphs} />
      </Card>
    </>
  );
}

function SolutionHeading({ entry: { question, response } }: Pick<Props, 'entry'>): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.titleLine}>
        <Text role="heading" aria-live="polite" variant="header" style={styles.title}>
          Question {question.number}
        </Text>
        <View style={styles.badges}>
          {response.marked && <Badge label="Marked" tone="accent" icon={Flag} />}
          <Badge
            label={difficultyLabels[question.difficulty]}
            tone={difficultyTones[question.difficulty]}
          />
          <Badge label={outcomeLabels[response.outcome]} tone={outcomeTones[response.outcome]} />
        </View>
      </View>
      <Text variant="meta" color="textMuted">
        {question.subject} · {question.topicName} · {questionTypeLabels[question.type]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, maxWidth: '100%' },
});
