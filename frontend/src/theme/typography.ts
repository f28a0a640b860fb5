import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import type { TextStyle } from 'react-native';

/** The argument of `useFonts` in the root layout. */
export const fontAssets = { Fraunces_600SemiBold };

const serifFamily: keyof typeof fontAssets = 'Fraunces_600SemiBold';

/** The largest font scale of large type, pinned bars and fixed columns. Body text reaches 2. */
export const LIMITED_FONT_SCALE = 1.4;

export const typography = {
  display: { fontFamily: serifFamily, fontSize: 40, lineHeight: 48 },
  score: { fontFamily: serifFamily, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: serifFamily, fontSize: 28, lineHeight: 36 },
  heroTitle: { fontFamily: serifFamily, fontSize: 22, lineHeight: 28 },
  stat: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  header: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  row: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  question: { fontSize: 17, lineHeight: 26, fontWeight: '400' },
  input: { fontSize: 16, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  meta: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
