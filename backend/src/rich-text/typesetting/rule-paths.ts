import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';

/** MathJax sets these for table rules in its style sheet, not on the elements. */
const TABLE_RULE_THICKNESS = 70;
const DASH_LENGTH = 140;
const MAX_DASH_COUNT = 500;

type Point = readonly [x: number, y: number];

export function getNumberAttribute(element: LiteElement, name: string): number {
  return Number(element.attributes[name] ?? 0);
}

/**
 * Returns a stroke as a filled quadrilateral. It winds counterclockwise like the outlines of the
 * fonts, because an overlap of opposite windings within one path is drawn as a hole.
 */
function getStrokePath([x1, y1]: Point, [x2, y2]: Point, thickness: number): string {
  const length = Math.hypot(x2 - x1, y2 - y1);
  if (length === 0 || thickness <= 0) return '';
  const offsetX = ((y2 - y1) / length) * (thickness / 2);
  const offsetY = ((x1 - x2) / length) * (thickness / 2);
  return (
    `M${x1 + offsetX} ${y1 + offsetY}L${x2 + offsetX} ${y2 + offsetY}` +
    `L${x2 - offsetX} ${y2 - offsetY}L${x1 - offsetX} ${y1 - offsetY}Z`
  );
}

function getLinePath(element: LiteElement, start: Point, end: Point): string {
  const thickness = getNumberAttribute(element, 'stroke-width') || TABLE_RULE_THICKNESS;
  if (!/mjx-d(?:ashed|otted)/.test(String(element.attributes.class))) {
    return getStrokePath(start, end, thickness);
  }
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  const dashCount = Math.min(Math.ceil(length / (2 * DASH_LENGTH)), MAX_DASH_COUNT);
  const getPoint = (step: number): Point => [
    start[0] + ((end[0] - start[0]) * step) / (2 * dashCount - 1),
    start[1] + ((end[1] - start[1]) * step) / (2 * dashCount - 1),
  ];
  return Array.from({ length: dashCount }, (_, index) =>
    getStrokePath(getPoint(2 * index), getPoint(2 * index + 1), thickness),
  ).join('');
}

function getRectanglePath(element: LiteElement): string {
  const left = getNumberAttribute(element, 'x');
  const bottom = getNumberAttribute(element, 'y');
  const right = left + getNumberAttribute(element, 'width');
  const top = bottom + getNumberAttribute(element, 'height');
  const isFrame = element.attributes.fill === 'none' || 'data-frame' in element.attributes;
  if (!isFrame) {
    const middle = (bottom + top) / 2;
    return getStrokePath([left, middle], [right, middle], top - bottom);
  }
  const corner = TABLE_RULE_THICKNESS / 2;
  return [
    getLinePath(element, [left - corner, bottom], [right + corner, bottom]),
    getLinePath(element, [left - corner, top], [right + corner, top]),
    getLinePath(element, [left, bottom], [left, top]),
    getLinePath(element, [right, bottom], [right, top]),
  ].join('');
}

/** Returns the filled outline of a drawing element, in the element's own coordinates. */
export function getShapePath(element: LiteElement): string {
  switch (element.kind) {
    case 'path':
      return String(element.attributes.d);
    case 'rect':
      return getRectanglePath(element);
    case 'polygon':
      return `M${String(element.attributes.points)}Z`;
    case 'line':
      return getLinePath(
        element,
        [getNumberAttribute(element, 'x1'), getNumberAttribute(element, 'y1')],
        [getNumberAttribute(element, 'x2'), getNumberAttribute(element, 'y2')],
      );
    default:
      throw new Error(`The formula needs an SVG <${element.kind}>, which is not supported`);
  }
}
