import { LiteElement, type LiteNode } from '@mathjax/src/js/adaptors/lite/Element.js';
import svgpath from 'svgpath';

import type { FormulaNativeText } from '../rich-text.schemas.js';
import { type Bounds, clipPath, getGlyph, getPathBounds, type Glyph } from './outlines.js';
import { getNumberAttribute, getShapePath } from './rule-paths.js';

/** The width that MathJax's lite adaptor reserves for a character outside its fonts. */
const NATIVE_CHARACTER_WIDTH = 600;
const NATIVE_FONT_SIZE = 900;

interface Transform {
  x: number;
  y: number;
  scaleX: number;
  scaleY: number;
}

export interface Placement {
  glyph: Glyph;
  x: number;
  y: number;
  scale: number;
}

/** The content of one `svg`, in thousandths of an em from the left end of its baseline. */
export interface Drawing {
  width: number;
  /** Includes the ink that extends past the layout box. */
  bounds: Bounds;
  placements: Placement[];
  paths: string[];
  nativeTexts: FormulaNativeText[];
}

export function listChildElements(element: LiteElement): LiteElement[] {
  return element.children.filter((child: LiteNode) => child instanceof LiteElement);
}

function parseNumbers(list: string): number[] {
  return list
    .trim()
    .split(/[\s,]+/)
    .map(Number);
}

function translate(parent: Transform, x: number, y: number): Transform {
  return { ...parent, x: parent.x + x * parent.scaleX, y: parent.y + y * parent.scaleY };
}

function applyTransform(parent: Transform, element: LiteElement): Transform {
  const attribute = String(element.attributes.transform ?? '');
  let transform = parent;
  for (const [, name, values = ''] of attribute.matchAll(/(\w+)\(([^)]*)\)/g)) {
    const [first = 0, second] = parseNumbers(values);
    if (name === 'translate') {
      transform = translate(transform, first, second ?? 0);
    } else if (name === 'scale') {
      const { scaleX, scaleY } = transform;
      transform = { ...transform, scaleX: scaleX * first, scaleY: scaleY * (second ?? first) };
    } else {
      throw new Error(`The formula needs the SVG transform ${name}, which is not supported`);
    }
  }
  return transform;
}

function extendBounds({ bounds }: Drawing, ink: Bounds): void {
  bounds.left = Math.min(bounds.left, ink.left);
  bounds.top = Math.min(bounds.top, ink.top);
  bounds.right = Math.max(bounds.right, ink.right);
  bounds.bottom = Math.max(bounds.bottom, ink.bottom);
}

function addGlyph(drawing: Drawing, element: LiteElement, parent: Transform): void {
  const { x, y, scaleX: scale, scaleY } = applyTransform(parent, element);
  if (scale !== -scaleY) return addShape(drawing, element, parent);
  const glyph = getGlyph(String(element.attributes.d));
  const { left, top, right, bottom } = glyph.bounds;
  drawing.placements.push({ glyph, x, y, scale });
  extendBounds(drawing, {
    left: x + left * scale,
    top: y + top * scale,
    right: x + right * scale,
    bottom: y + bottom * scale,
  });
}

function addShape(drawing: Drawing, element: LiteElement, parent: Transform, clip?: Bounds): void {
  const path = svgpath(getShapePath(element))
    .transform(String(element.attributes.transform ?? ''))
    .scale(parent.scaleX, parent.scaleY)
    .translate(parent.x, parent.y);
  if (clip) clipPath(path, clip);
  extendBounds(drawing, getPathBounds(path));
  drawing.paths.push(path.toString());
}

/** A nested `svg` is a viewport that shows part of a stretched glyph. */
function addClippedShapes(drawing: Drawing, element: LiteElement, parent: Transform): void {
  const [viewX = 0, viewY = 0, width = 0, height = 0] = parseNumbers(
    String(element.attributes.viewBox),
  );
  const origin = translate(
    parent,
    getNumberAttribute(element, 'x'),
    getNumberAttribute(element, 'y'),
  );
  const corner = translate(origin, width, height);
  const clip = { left: origin.x, top: corner.y, right: corner.x, bottom: origin.y };
  for (const child of listChildElements(element)) {
    addShape(drawing, child, translate(origin, -viewX, -viewY), clip);
  }
}

function addNativeText(drawing: Drawing, element: LiteElement, parent: Transform): void {
  const { x, y, scaleX } = applyTransform(parent, element);
  const text = element.children.map((child) => ('value' in child ? child.value : '')).join('');
  drawing.nativeTexts.push({
    text,
    centerX: x + (Array.from(text).length * NATIVE_CHARACTER_WIDTH * scaleX) / 2,
    baselineY: y,
    size: NATIVE_FONT_SIZE * scaleX,
  });
}

function addElement(drawing: Drawing, element: LiteElement, parent: Transform): void {
  if (element.kind === 'g') {
    const transform = applyTransform(parent, element);
    for (const child of listChildElements(element)) addElement(drawing, child, transform);
  } else if (element.kind === 'svg') {
    addClippedShapes(drawing, element, parent);
  } else if (element.kind === 'text') {
    addNativeText(drawing, element, parent);
  } else if (!('data-c' in element.attributes)) {
    addShape(drawing, element, parent);
  } else if (element.attributes.d) {
    addGlyph(drawing, element, parent);
  }
}

/** Resolves the groups, transforms, strokes and clipping of one `svg` that MathJax produced. */
export function flattenSvg(svg: LiteElement): Drawing {
  if (!svg.attributes.viewBox) throw new Error('A formula cannot take the width of the page');
  const [, top = 0, width = 0, height = 0] = parseNumbers(String(svg.attributes.viewBox));
  const bounds = { left: 0, top, right: width, bottom: top + height };
  const drawing: Drawing = { width, bounds, placements: [], paths: [], nativeTexts: [] };
  for (const child of listChildElements(svg)) {
    addElement(drawing, child, { x: 0, y: 0, scaleX: 1, scaleY: 1 });
  }
  return drawing;
}
