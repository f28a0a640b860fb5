import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { listSegments, type Word } from './paragraphLayout';
import { getSegmentHeight, SegmentView } from './SegmentView';
import { getTextAscent, getTextStyle, type TextAppearance } from './textAppearance';

/** Unlike a plain space, it is measured at the end of a Text on every platform. */
const NO_BREAK_SPACE = '\u00A0';

type Props = { word: Word; appearance: TextAppearance };

export function WordView({ word, appearance }: Props): ReactElement {
  const { parts, hasTrailingSpace } = word;
  const spacedIndex = hasTrailingSpace ? parts.length - 1 : -1;
  const children = parts.map((part, index) =>
    part.type === 'segment' ? (
      <SegmentView
        key={index}
        segment={part.segment}
        appearance={appearance}
        hasTrailingSpace={index === spacedIndex}
      />
    ) : (
      <Text key={index} allowFontScaling={false} style={getTextStyle(appearance, part)}>
        {index === spacedIndex ? part.text + NO_BREAK_SPACE : part.text}
      </Text>
    ),
  );
  if (parts.length === 1) return <>{children}</>;

  // Yoga takes a row's baseline from its first child, and while measuring assumes that this child
  // starts at the top. A first child as tall as the row's ascent makes that true.
  const strutHeight = Math.max(
    getTextAscent(appearance),
    ...listSegments(word).map((segment) => getSegmentHeight(segment, appearance)),
  );
  return (
    <View style={styles.word}>
      <View style={{ height: strutHeight }} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  word: { flexDirection: 'row', alignItems: 'baseline' },
});
