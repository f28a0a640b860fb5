import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

type DrawingColors = { paper: string; gold: string; ink: string };
type Drawing = (colors: DrawingColors) => ReactElement;

/** Shapes in a 160 by 130 view box. They inherit the stroke that `Illustration` sets. */
export const illustrationDrawings = {
  tests: ({ paper, gold }) => (
    <>
      <Rect x={44} y={20} width={66} height={88} rx={10} fill={paper} />
      <Rect x={63} y={14} width={28} height={12} rx={6} fill={paper} />
      <Circle cx={60} cy={46} r={5} />
      <Circle cx={60} cy={65} r={5} fill={gold} />
      <Circle cx={60} cy={84} r={5} />
      <Path d="M73 46h24M73 65h18M73 84h14" />
      <G transform="rotate(30 116 78)">
        <Path d="M110 52a6 6 0 0 1 12 0v44l-6 12-6-12Z" fill={gold} />
        <Path d="M110 58h12M110 96h12" />
      </G>
    </>
  ),
  search: ({ paper, gold }) => (
    <>
      <Rect x={40} y={20} width={64} height={84} rx={10} fill={paper} />
      <Path d="M53 38h38M53 51h24M53 64h14" />
      <Path d="m112 92 15 15" strokeWidth={7} />
      <Circle cx={98} cy={78} r={20} fill={gold} />
      <Circle cx={98} cy={78} r={13} fill={paper} />
    </>
  ),
  offline: ({ paper, gold, ink }) => (
    <>
      <Path d="M50 90a20 20 0 0 1-2-39.9A29 29 0 0 1 104 45a22.6 22.6 0 0 1 5 45Z" fill={paper} />
      <Path d="M60 62a25 25 0 0 1 36 0M68 71a14 14 0 0 1 20 0M78 80v.1" />
      <Circle cx={112} cy={90} r={15} fill={gold} />
      <Path d="m107 85 10 10m0-10-10 10" stroke={ink} />
    </>
  ),
  error: ({ paper, gold, ink }) => (
    <>
      <Path d="M69 30v26L46 95a8 8 0 0 0 7 12h54a8 8 0 0 0 7-12L91 56V30Z" fill={paper} />
      <Path d="M58 75 46 95a8 8 0 0 0 7 12h54a8 8 0 0 0 7-12l-12-20Z" fill={gold} />
      <Path d="M64 30h32" />
      <Path d="M80 83v9m0 7v.1" stroke={ink} strokeWidth={3.5} />
      <Circle cx={86} cy={18} r={4} />
      <Circle cx={74} cy={11} r={2.5} />
    </>
  ),
  locked: ({ paper, gold }) => (
    <>
      <Path d="M61 56V42a19 19 0 0 1 38 0v14" />
      <Rect x={47} y={56} width={66} height={50} rx={12} fill={paper} />
      <Path d="M80 84v10" />
      <Circle cx={80} cy={77} r={8} fill={gold} />
    </>
  ),
  chart: ({ paper, gold }) => (
    <>
      <Rect x={32} y={26} width={96} height={76} rx={12} fill={paper} />
      <Path d="m46 78 19-17 16 10 27-24M46 90h68" />
      <Circle cx={111} cy={44} r={6.5} fill={gold} />
    </>
  ),
  chat: ({ paper, gold, ink }) => (
    <>
      <Path
        d="M44 24h48a12 12 0 0 1 12 12v26a12 12 0 0 1-12 12H58L44 86V74a12 12 0 0 1-12-12V36a12 12 0 0 1 12-12Z"
        fill={paper}
      />
      <Path d="M61 43a7 7 0 1 1 10 6.3c-2 1-3 2.2-3 4.7m0 8v.1" />
      <Path
        d="M94 62h26a10 10 0 0 1 10 10v16a10 10 0 0 1-10 10v10l-12-10H94a10 10 0 0 1-10-10V72a10 10 0 0 1 10-10Z"
        fill={gold}
      />
      <Path d="M97 75h20M97 85h12" stroke={ink} />
    </>
  ),
  people: ({ paper, gold }) => (
    <>
      <Circle cx={104} cy={54} r={12} fill={gold} />
      <Path d="M82 100v-4a22 22 0 0 1 44 0v4Z" fill={gold} />
      <Circle cx={65} cy={44} r={16} fill={paper} />
      <Path d="M35 100v-3a30 30 0 0 1 60 0v3Z" fill={paper} />
    </>
  ),
  book: ({ paper, gold }) => (
    <>
      <Path
        d="M80 38c-12-9-30-10-48-7v64c18-3 36-2 48 7 12-9 30-10 48-7V31c-18-3-36-2-48 7Z"
        fill={paper}
      />
      <Path d="M80 38v64M44 48c9 0 17 1 24 4M44 62c9 0 17 1 24 4M44 76c6 0 11 1 15 2M92 80c7-3 15-4 24-4" />
      <Path d="M101 30v32l7-6 7 6V29.5Z" fill={gold} />
    </>
  ),
  done: ({ paper, gold, ink }) => (
    <>
      <Path d="m64 80-8 34 14-6 10 8 10-8 14 6-8-34Z" fill={paper} />
      <Circle cx={80} cy={56} r={33} fill={paper} />
      <Circle cx={80} cy={56} r={23} fill={gold} />
      <Path d="m70 57 7 7 14-16" stroke={ink} strokeWidth={4} />
    </>
  ),
} satisfies Record<string, Drawing>;
