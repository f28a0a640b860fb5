import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientFill } from '@/components/ui/GradientFill';
import { layout, radii, spacing, useTheme } from '@/theme';

import { HeroStatusBar } from './HeroStatusBar';

/** Space kept between the focused field and the keyboard: enough for the button below it. */
const KEYBOARD_CLEARANCE = 104;

interface HeroSheetScreenProps extends PropsWithChildren {
  hero: ReactNode;
  hasTabBar?: boolean;
}

/** A screen whose content is a rounded sheet over a band of the hero gradient. */
export function HeroSheetScreen({
  hero,
  hasTabBar = false,
  children,
}: HeroSheetScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [heroHeight, setHeroHeight] = useState(0);
  const paddingBottom = spacing.xxl + (hasTabBar ? 0 : insets.bottom);

  return (
    <View style={[styles.screen, { backgroundColor: colors.heroInk, paddingTop: insets.top }]}>
      <HeroStatusBar />
      {/* The band stays behind the status bar while the sheet scrolls over it. */}
      <View style={StyleSheet.absoluteFill}>
        <View style={{ height: insets.top + heroHeight + radii.drawer }}>
          <GradientFill />
        </View>
        <View style={[styles.page, { backgroundColor: colors.background }]} />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View
          style={styles.column}
          onLayout={(event) => setHeroHeight(event.nativeEvent.layout.height)}
        >
          {hero}
        </View>
        <View style={[styles.sheet, { backgroundColor: colors.background, paddingBottom }]}>
          <View style={[styles.column, styles.content]}>{children}</View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
  sheet: {
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.drawer,
    borderTopRightRadius: radii.drawer,
  },
  column: { width: '100%', maxWidth: layout.columnWidth, alignSelf: 'center' },
  content: { paddingHorizontal: layout.gutter, gap: spacing.lg },
});
