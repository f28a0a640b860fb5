import svgpath from 'svgpath';

import type { FormulaNativeText, FormulaSegment } from '../rich-text.schemas.js';
import type { Drawing, Placement } from './flatten-svg.js';
import { WIRE_SCALE } from './outlines.js';

const UNITS_PER_EM = 1000;
/** The app draws this far outside a segment's box, so an italic overhang needs no extra width. */
const MAX_OVERHANG = 200;
// A phone rasterizes each segment into one bitmap.
const MAX_WIDTH_EM = 120;
const MAX_HEIGHT_EM = 40;
const MAX_AREA_EM = 1200;

function toWireUnits(length: number): number {
  // Adding zero turns -0 into 0.
  return Math.round(length * WIRE_SCALE) + 0;
}

function assertDrawableSize(width: number, height: number): void {
  const widthEm = width / UNITS_PER_EM;
  const heightEm = height / UNITS_PER_EM;
  if (widthEm <= MAX_WIDTH_EM && heightEm <= MAX_HEIGHT_EM && widthEm * heightEm <= MAX_AREA_EM) {
    return;
  }
  throw new Error(`The formula is too large: ${Math.ceil(widthEm)} by ${Math.ceil(heightEm)} em`);
}

/** Each x is relative to the previous one, so that recurring runs of glyphs compress well. */
function formatPlacements(placements: readonly Placement[]): string {
  return placements
    .map(({ glyph, x, y, scale }, index) => {
      const deltaX = toWireUnits(x - (placements[index - 1]?.x ?? 0));
      const placement = `${deltaX} ${toWireUnits(y)} ${glyph.id}`;
      return scale === 1 ? placement : `${placement} ${Number(scale.toFixed(3))}`;
    })
    .join(',');
}

function formatNativeText(nativeText: FormulaNativeText, offsetX: number): FormulaNativeText {
  return {
    text: nativeText.text,
    centerX: toWireUnits(nativeText.centerX + offsetX),
    baselineY: toWireUnits(nativeText.baselineY),
    size: toWireUnits(nativeText.size),
  };
}

/** Joins adjacent drawings into one segment; throws if it is too large to draw. */
export function buildSegment(drawings: readonly Drawing[]): FormulaSegment {
  const placements: Placement[] = [];
  const nativeTexts: FormulaNativeText[] = [];
  let path = '';
  let width = 0;

  for (const drawing of drawings) {
    const offsetX = Math.max(width, -drawing.bounds.left - MAX_OVERHANG);
    width = offsetX + Math.max(drawing.width, drawing.bounds.right - MAX_OVERHANG);
    for (const placement of drawing.placements) {
      placements.push({ ...placement, x: placement.x + offsetX });
    }
    for (const shape of drawing.paths) {
      path += svgpath(shape).translate(offsetX, 0).scale(WIRE_SCALE).round(0).rel().toString();
    }
    nativeTexts.push(...drawing.nativeTexts.map((text) => formatNativeText(text, offsetX)));
  }
  const ascent = Math.max(0, ...drawings.map(({ bounds }) => -bounds.top));
  const descent = Math.max(0, ...drawings.map(({ bounds }) => bounds.bottom));
  assertDrawableSize(width, ascent + descent);

  return {
    width: toWireUnits(width),
    ascent: toWireUnits(ascent),
    descent: toWireUnits(descent),
    placements: formatPlacements(placements),
    ...(path !== '' && { path }),
    ...(nativeTexts.length > 0 && { nativeTexts }),
  };
}
