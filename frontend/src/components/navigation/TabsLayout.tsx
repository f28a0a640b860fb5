import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { playHaptic } from '@/lib/haptics';
import { useCurrentUser } from '@/store/authStore';
import { type ColorName, spacing } from '@/theme';

import { TABS } from './tabs';

const TAB_BAR_HEIGHT = 62;
/** Five labels share the screen's width, so they cannot follow the largest font scales. */
const MAX_LABEL_SCALE = 1.3;

function getTabColor(isFocused: boolean): ColorName {
  return isFocused ? 'accentText' : 'textMuted';
}

export function TabsLayout(): ReactElement {
  const { role } = useCurrentUser();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenListeners={{ tabPress: () => playHaptic('selection') }}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarLabel: ({ focused, children }) => (
          <Text
            variant="caption"
            color={getTabColor(focused)}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={styles.label}
          >
            {children}
          </Text>
        ),
      }}
    >
      {TABS.map(({ name, title, icon, roles }) => (
        <Tabs.Protected key={name} guard={roles.includes(role)}>
          <Tabs.Screen
            name={name}
            options={{
              title,
              tabBarAccessibilityLabel: title,
              tabBarIcon: ({ focused }) => <Icon icon={icon} color={getTabColor(focused)} />,
            }}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: spacing.xs, elevation: 0 },
  // Wider than a tab's padded box at 320 dp, where "Questions" would be truncated.
  label: { minWidth: 62, textAlign: 'center', fontWeight: '600' },
});
