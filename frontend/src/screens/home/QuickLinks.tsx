import { router, type Href } from 'expo-router';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { spacing, type Tone } from '@/theme';

type QuickLink = { label: string; href: Href; icon: IconComponent; tone: Tone };

const QUICK_LINKS: QuickLink[] = [
  { label: 'Series', href: '/series', icon: Layers, tone: 'accent' },
  { label: 'Reports', href: '/reports', icon: ChartNoAxesColumn, tone: 'physics' },
];

export function QuickLinks(): ReactElement {
  return (
    <View style={styles.row}>
      {QUICK_LINKS.map(({ label, href, icon, tone }) => (
        <PressableScale
          key={label}
          role="link"
          style={styles.link}
          onPress={() => router.navigate(href)}
        >
          <IconDisc icon={icon} tone={tone} size={52} />
          <Text variant="label">{label}</Text>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  link: { flexGrow: 1, alignItems: 'center', gap: spacing.sm },
});
