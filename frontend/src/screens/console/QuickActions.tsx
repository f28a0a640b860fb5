import { type Href, router } from 'expo-router';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Tags from 'lucide-react-native/icons/tags';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { spacing, type Tone } from '@/theme';

const QUICK_ACTIONS: { label: string; icon: IconComponent; tone: Tone; href: Href }[] = [
  { label: 'New question', icon: SquarePen, tone: 'accent', href: '/editor/questions/new' },
  { label: 'New test', icon: ClipboardPlus, tone: 'physics', href: '/editor/tests/new' },
  { label: 'Import', icon: Upload, tone: 'success', href: '/editor/imports' },
  { label: 'Topics', icon: Tags, tone: 'chemistry', href: '/editor/topics' },
];

export function QuickActions(): ReactElement {
  return (
    <View style={styles.actions}>
      {QUICK_ACTIONS.map(({ label, icon, tone, href }) => (
        <PressableScale key={label} onPress={() => router.push(href)} style={styles.action}>
          <IconDisc icon={icon} tone={tone} size={52} />
          <Text variant="caption" align="center" style={styles.label}>
            {label}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  action: { flexGrow: 1, minWidth: '20%', alignItems: 'center', gap: 6 },
  label: { fontWeight: '700' },
});
