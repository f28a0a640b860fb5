/** Each `draw` function returns rich-text image markup whose URL is an SVG data URL. */

type Point = readonly [x: number, y: number];

/** Captures the base64 SVG of a figure, which the loader replaces with an upload's URL. */
export const FIGURE_URL_PATTERN = /data:image\/svg\+xml;base64,([\w+/=]+)/g;

/** A line graph through `points`, with their coordinates marked on the axes. */
export function drawGraph(xLabel: string, yLabel: string, points: readonly Point[]): string {
  const xScale = 210 / Math.max(...points.map(([x]) => x));
  const yScale = 110 / Math.max(...points.map(([, y]) => y));
  const toCanvas = ([x, y]: Point): Point => [45 + x * xScale, 150 - y * yScale];
  const guides = points.map((point) => {
    const [x, y] = toCanvas(point);
    const guide = `<path d="M45 ${y}H${x}V150" stroke="#888" stroke-width="1" stroke-dasharray="4"/>`;
    return guide + drawLabel(x, 168, point[0]) + (point[1] ? drawLabel(26, y + 5, point[1]) : '');
  });
  const coordinates = points.map(([x, y]) => `(${x}, ${y})`).join(', ');
  return toImageMarkup(`Graph of ${yLabel} against ${xLabel} through ${coordinates}`, 310, 180, [
    ...guides,
    drawPath('M45 24V150H295'),
    `<path d="M${points.map(toCanvas).join('L')}" stroke-width="2.5"/>`,
    drawLabel(45, 16, yLabel),
    drawLabel(283, 142, xLabel),
  ]);
}

/** An unscaled curve for an option. `curve` is SVG path data whose origin is (22, 82). */
export function drawSketch(description: string, labels: [string, string], curve: string): string {
  return toImageMarkup(description, 140, 96, [
    drawPath('M22 8V82H120'),
    `<path d="${curve}" stroke-width="2.5"/>`,
    drawLabel(130, 87, labels[0]),
    drawLabel(11, 18, labels[1]),
  ]);
}

export function drawIncline(): string {
  return toImageMarkup('A block on a plane inclined at 37 degrees', 260, 170, [
    drawPath('M35 160H225V17Z M75 160A40 40 0 0 0 67 136'),
    '<rect x="130" y="60" width="44" height="28" fill="#ddd" transform="rotate(-37 130 88)"/>',
    drawLabel(94, 152, '37°'),
  ]);
}

/** One resistor in series with a parallel pair, across a battery. Resistances are in ohms. */
export function drawResistorNetwork(
  emf: number,
  series: number,
  upper: number,
  lower: number,
): string {
  const description = `${series} ohms in series with ${upper} and ${lower} ohms in parallel, across ${emf} volts`;
  return toImageMarkup(description, 300, 180, [
    drawPath('M144 140H15V62H45M95 62H140M175 34H140V90H175M225 34H260V90H225M260 62H285V140H154'),
    drawPath('M144 126V154M154 133V147'),
    drawResistor(45, 62, `${series} Ω`),
    drawResistor(175, 34, `${upper} Ω`),
    drawResistor(175, 90, `${lower} Ω`),
    drawLabel(149, 172, `${emf} V`),
  ]);
}

/** A Wheatstone bridge whose lower right arm is the unknown X. Resistances are in ohms. */
export function drawBridge(upperLeft: number, upperRight: number, lowerLeft: number): string {
  const description = `A bridge with upper arms ${upperLeft} and ${upperRight} ohms and lower arms ${lowerLeft} ohms and X`;
  return toImageMarkup(description, 300, 180, [
    drawPath('M70 34H40V114H70M120 34H180M120 114H180M230 34H260V114H230M150 34V60M150 88V114'),
    drawPath('M40 74H15V156H144M154 156H285V74H260M144 142V170M154 149V163'),
    '<circle cx="150" cy="74" r="14"/>',
    drawLabel(150, 79, 'G'),
    drawResistor(70, 34, `${upperLeft} Ω`),
    drawResistor(180, 34, `${upperRight} Ω`),
    drawResistor(70, 114, `${lowerLeft} Ω`),
    drawResistor(180, 114, 'X'),
  ]);
}

/** A benzene ring with one substituent, written from the atom that is bonded to the ring. */
export function drawRing(substituent: string): string {
  return toImageMarkup(`Benzene ring bearing ${substituent}`, 175, 70, [
    drawPath('M10 35L25 9H55L70 35L55 61H25ZM70 35H88M16 35L28 14M52 14L64 35M52 56H28'),
    drawLabel(91, 40, substituent, 'start'),
  ]);
}

/** The region between an upward parabola and a line through its vertex. */
export function drawParabolaRegion(): string {
  return toImageMarkup('The shaded region between a parabola and a line', 240, 170, [
    '<path d="M90 150Q140 150 190 40Z" fill="#ddd" stroke="none"/>',
    drawPath('M15 150H225M90 165V8M25 103.525Q112.5 228.65 200 16.9M78 163.2L212 15.8'),
    drawLabel(230, 155, 'x'),
    drawLabel(79, 16, 'y'),
  ]);
}

/** Two unaffected parents with an affected daughter and an unaffected son. */
export function drawPedigree(): string {
  return toImageMarkup(
    'Unaffected parents with an affected daughter and an unaffected son',
    220,
    140,
    [
      drawPath('M50 12h30v30h-30ZM80 27H140M110 27V70M65 95V70H155V95M140 95h30v30h-30Z'),
      '<circle cx="155" cy="27" r="15"/><circle cx="65" cy="110" r="15" fill="#111"/>',
    ],
  );
}

function drawResistor(x: number, y: number, label: string): string {
  const zigzag = drawPath(`M${x} ${y}l5 -7l8 14l8 -14l8 14l8 -14l8 14l5 -7`);
  return zigzag + drawLabel(x + 25, y - 14, label);
}

function drawPath(pathData: string): string {
  return `<path d="${pathData}"/>`;
}

function drawLabel(x: number, y: number, text: string | number, anchor: string = 'middle'): string {
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" fill="#111" stroke="none">${text}</text>`;
}

function toImageMarkup(
  description: string,
  width: number,
  height: number,
  elements: string[],
): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#fff"/>
    <g fill="none" stroke="#111" stroke-width="1.5" stroke-linejoin="round"
      font-family="sans-serif" font-size="14">${elements.join('')}</g>
  </svg>`;
  return `![${description}](data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')})`;
}
