import type { TextStyle } from 'react-native';

import type { GlyphTable, RichTextInline } from './richDocument';

/** Holds for the system fonts of Android and iOS, within a pixel. */
const TEXT_ASCENT_RATIO = 0.72;
const SCRIPT_SCALE = 0.72;
const SCRIPT_OFFSETS_EM = { sub: 0.2, sup: -0.38 };

/** Sizes are in dp and include the device's font scale, so text and formulas scale alike. */
export type TextAppearance = {
  fontSize: number;
  lineHeight: number;
  color: string;
  isBold: boolean;
  glyphs: GlyphTable;
};

/** Returns the distance from the top of a line of text to its baseline. */
export function getTextAscent({ lineHeight }: TextAppearance): number {
  return lineHeight * TEXT_ASCENT_RATIO;
}

export function getTextStyle(appearance: TextAppearance, inline?: RichTextInline): TextStyle {
  const { fontSize, lineHeight, color } = appearance;
  const style: TextStyle = {
    fontSize,
    lineHeight,
    color,
    fontWeight: inline?.isBold || appearance.isBold ? '700' : '400',
    fontStyle: inline?.isItalic ? 'italic' : 'normal',
  };
  if (!inline?.script) return style;
  return {
    ...style,
    fontSize: fontSize * SCRIPT_SCALE,
    lineHeight: lineHeight * SCRIPT_SCALE,
    transform: [{ translateY: fontSize * SCRIPT_OFFSETS_EM[inline.script] }],
  };
}
