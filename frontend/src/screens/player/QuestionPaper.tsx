import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RichText } from '@/components/rich-text/RichText';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { getOptionLetter } from '@/lib/labels';
import { layout, spacing, useTheme } from '@/theme';

import {
  listOpenQuestions,
  type PaperLayout,
  type PlayerQuestion,
} from '@/components/attempt/paperLayout';
import { QuestionHeading } from './QuestionHeading';

type Props = {
  paperLayout: PaperLayout;
  phaseIndex: number;
  onSelect: (question: PlayerQuestion) => void;
};

/** Every open question in one read-only list, as the exam's "Question paper" shows them. */
export function QuestionPaper({ paperLayout, phaseIndex, onSelect }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.list, { borderColor: colors.divider }]}>
      <FlashList
        data={listOpenQuestions(paperLayout, phaseIndex)}
        keyExtractor={(question) => question.id}
        getItemType={(question) => question.type}
        renderItem={({ item }) => (
          <PaperEntry paperLayout={paperLayout} question={item} onSelect={onSelect} />
        )}
      />
    </View>
  );
}

type EntryProps = Omit<Props, 'phaseIndex'> & { question: PlayerQuestion };

function PaperEntry({ paperLayout, question, onSelect }: EntryProps): ReactElement {
  const { colors } = useTheme();
  const { paper, tabs, questions } = paperLayout;
  const tab = tabs[question.tabIndex];
  return (
    <View style={[styles.entry, { borderColor: colors.divider }]}>
      {tab?.questions[0] === question && (
        <Text role="heading" variant="section">
          {tab.name}
        </Text>
      )}
      <QuestionHeading question={question} questionCount={questions.length} />
      <RichText document={question.text} glyphs={paper.glyphs} size="body" />
      {question.options.map((option, index) => (
        <View key={index} style={styles.option}>
          <Text color="textMuted">({getOptionLetter(index)})</Text>
          <View style={styles.optionText}>
            <RichText document={option} glyphs={paper.glyphs} size="body" />
          </View>
        </View>
      ))}
      <View style={styles.link}>
        <TextLink label={`Go to question ${question.number}`} onPress={() => onSelect(question)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, borderTopWidth: 1 },
  entry: {
    gap: spacing.sm,
    marginHorizontal: layout.gutter,
    paddingVertical: spacing.lg,
    borderBottomWidth: 1,
  },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  optionText: { flex: 1 },
  link: { alignItems: 'flex-end' },
});
