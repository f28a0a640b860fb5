import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, typography, useTheme } from '@/theme';

import { CellBlockView } from './CellBlockView';
import type { GlyphTable, RichDocument } from './richDocument';
import { TableView } from './TableView';
import type { TextAppearance } from './textAppearance';

const MAX_FONT_SCALE = 2;

type Props = {
  document: RichDocument;
  /** The glyph table of the response that holds `document`. */
  glyphs: GlyphTable;
  size?: 'question' | 'body';
  /** Defaults to the primary text colour. */
  color?: string;
};

/** Draws a document that the server typeset. Its parent must bound its width. */
export const RichText = memo(function RichText({
  document,
  glyphs,
  size = 'question',
  color,
}: Props): ReactElement {
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const appearance: TextAppearance = {
    fontSize: typography[size].fontSize * fontScale,
    lineHeight: typography[size].lineHeight * fontScale,
    color: color ?? colors.text,
    isBold: false,
    glyphs,
  };
  return (
    <View style={styles.document}>
      {document.blocks.map((block, index) =>
        block.type === 'table' ? (
          <TableView key={index} table={block} appearance={appearance} />
        ) : (
          <CellBlockView key={index} block={block} appearance={appearance} />
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  document: { alignSelf: 'stretch', gap: spacing.md },
});
