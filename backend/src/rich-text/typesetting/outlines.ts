import { createHash } from 'node:crypto';

import svgpath from 'svgpath';

/** 42 bits: among all outlines of the fonts, a collision has a probability below 1 in 10,000. */
const GLYPH_ID_LENGTH = 7;

/**
 * Converts MathJax's 1,000 units per em to the 250 of the wire format. Rounding then moves a point
 * by about a tenth of a pixel on a phone, and the outlines compress a quarter smaller.
 */
export const WIRE_SCALE = 0.25;

type SvgPath = ReturnType<typeof svgpath>;

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Glyph {
  /** A hash of the outline, so it is equal on every server instance and font version. */
  id: string;
  outline: string;
  /** In MathJax's units, unlike `outline`. */
  bounds: Bounds;
}

const glyphsByFontPath = new Map<string, Glyph>();

/** Returns the bounds of the end points and control points of `path`. */
export function getPathBounds(path: SvgPath): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  mapCoordinates(
    path,
    (x) => {
      bounds.left = Math.min(bounds.left, x);
      bounds.right = Math.max(bounds.right, x);
      return x;
    },
    (y) => {
      bounds.top = Math.min(bounds.top, y);
      bounds.bottom = Math.max(bounds.bottom, y);
      return y;
    },
  );
  return bounds;
}

function mapCoordinates(
  path: SvgPath,
  mapX: (x: number) => number,
  mapY: (y: number) => number,
): SvgPath {
  return path
    .abs()
    .unarc()
    .iterate((segment) => {
      for (let index = 1; index < segment.length; index += 1) {
        const isX = segment[0] !== 'V' && index % 2 === 1;
        segment[index] = (isX ? mapX : mapY)(Number(segment[index]));
      }
    });
}

/** Clips by clamping, which is exact for the straight extenders of arrows, bars and brackets. */
export function clipPath(path: SvgPath, { left, top, right, bottom }: Bounds): SvgPath {
  return mapCoordinates(
    path,
    (x) => Math.min(Math.max(x, left), right),
    (y) => Math.min(Math.max(y, top), bottom),
  );
}

/** Converts a font's path (absolute, y upwards) to a glyph (relative, y downwards). */
export function getGlyph(fontPath: string): Glyph {
  const knownGlyph = glyphsByFontPath.get(fontPath);
  if (knownGlyph) return knownGlyph;

  const path = svgpath(fontPath).scale(1, -1);
  const bounds = getPathBounds(path);
  const outline = path.scale(WIRE_SCALE).round(0).rel().toString().replace(/^M/, 'm');
  const id = createHash('sha256').update(outline).digest('base64url').slice(0, GLYPH_ID_LENGTH);
  const glyph = { id, outline, bounds };
  glyphsByFontPath.set(fontPath, glyph);
  return glyph;
}
