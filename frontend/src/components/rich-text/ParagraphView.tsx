import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View, type LayoutChangeEvent } from 'react-native';

import { HorizontalScroller } from './HorizontalScroller';
import { estimateWordWidth, listSegments, splitIntoLines, type Word } from './paragraphLayout';
import { getParagraphLabel, type RichParagraph, type RichTextInline } from './richDocument';
import { getTextStyle, type TextAppearance } from './textAppearance';
import { WordView } from './WordView';

/** A formula that fits at this scale shrinks, which is less work for the reader than scrolling. */
const MIN_SHRINK_SCALE = 0.85;

type Props = { paragraph: RichParagraph; appearance: TextAppearance };

function isNestableText(inline: RichParagraph['inlines'][number]): inline is RichTextInline {
  return inline.type === 'text' && !inline.script;
}

export function ParagraphView({ paragraph, appearance }: Props): ReactElement {
  const { inlines } = paragraph;
  if (!inlines.every(isNestableText)) {
    return <FlowParagraph paragraph={paragraph} appearance={appearance} />;
  }
  return (
    <Text allowFontScaling={false} style={getTextStyle(appearance)}>
      {inlines.map((inline, index) =>
        inline.isBold || inline.isItalic ? (
          <Text key={index} style={getTextStyle(appearance, inline)}>
            {inline.text}
          </Text>
        ) : (
          inline.text
        ),
      )}
    </Text>
  );
}

/** Lays words out as a wrapping row, because views inside a Text align differently per platform. */
function FlowParagraph({ paragraph, appearance }: Props): ReactElement {
  // Stays infinite while every formula fits, so that measuring causes no second render.
  const [lineWidth, setLineWidth] = useState(Infinity);
  const lines = splitIntoLines(paragraph);
  const maxWordWidth = Math.max(
    ...lines.flat().map((word) => getUnbreakableWidth(word, appearance)),
  );

  function updateLineWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setLineWidth(layout.width > 0 && layout.width < maxWordWidth ? layout.width : Infinity);
  }

  return (
    <View
      accessible
      role="group"
      aria-label={getParagraphLabel(paragraph)}
      onLayout={updateLineWidth}
    >
      {lines.map((words, lineIndex) => (
        <View
          key={lineIndex}
          style={[
            styles.line,
            { minHeight: appearance.lineHeight },
            paragraph.isCentered && styles.centeredLine,
          ]}
        >
          {words.map((word, index) => (
            <FittedWord key={index} word={word} appearance={appearance} lineWidth={lineWidth} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** A word that is a single Text wraps by itself. */
function getUnbreakableWidth(word: Word, { fontSize }: TextAppearance): number {
  const isSingleText = word.parts.length === 1 && listSegments(word).length === 0;
  return isSingleText ? 0 : estimateWordWidth(word, fontSize);
}

type FittedWordProps = { word: Word; appearance: TextAppearance; lineWidth: number };

function FittedWord({ word, appearance, lineWidth }: FittedWordProps): ReactElement {
  const scale = lineWidth / getUnbreakableWidth(word, appearance);
  if (scale >= 1) return <WordView word={word} appearance={appearance} />;
  if (scale >= MIN_SHRINK_SCALE) {
    return (
      <WordView word={word} appearance={{ ...appearance, fontSize: appearance.fontSize * scale }} />
    );
  }
  return (
    <HorizontalScroller>
      <View style={styles.scrolledWord}>
        <WordView word={word} appearance={appearance} />
      </View>
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  centeredLine: { justifyContent: 'center' },
  scrolledWord: { paddingHorizontal: 2 },
});
