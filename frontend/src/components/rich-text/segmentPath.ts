import type { FormulaSegment, GlyphTable } from './richDocument';

const NUMBER_PATTERN = /-?\d+/g;

function scaleOutline(outline: string, scale: number): string {
  return outline.replace(NUMBER_PATTERN, (value) =>
    String(Math.round(Number(value) * scale * 100) / 100),
  );
}

/**
 * Joins the glyphs and rules of a segment into one SVG path. An outline has only relative
 * commands, so a preceding move positions it.
 */
export function buildSegmentPath(segment: FormulaSegment, glyphs: GlyphTable): string {
  let path = segment.path ?? '';
  let x = 0;
  for (const placement of segment.placements.split(',').filter(Boolean)) {
    const [deltaX, y, glyphId = '', scale] = placement.split(' ');
    const outline = glyphs[glyphId] ?? '';
    x += Number(deltaX);
    path += `M${x} ${y}${scale ? scaleOutline(outline, Number(scale)) : outline}`;
  }
  return path;
}
