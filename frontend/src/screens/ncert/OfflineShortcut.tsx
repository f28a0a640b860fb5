import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { formatCount } from '@/lib/format';
import { useConnectivityStore } from '@/store/connectivityStore';
import { layout, spacing } from '@/theme';

import { useSavedSolutions } from './savedSolutions';

/** Leads to the saved solutions while offline, when a list may not be in the query cache. */
export function OfflineShortcut(): ReactElement | null {
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const savedCount = useSavedSolutions(({ entries }) => entries.length);
  if (!isOffline || savedCount === 0) return null;
  return (
    <View style={styles.shortcut}>
      <Button
        variant="secondary"
        icon={CloudCheck}
        label={`Read ${formatCount(savedCount, 'saved solution')}`}
        onPress={() => router.push('/ncert/saved')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shortcut: { paddingHorizontal: layout.gutter, paddingVertical: spacing.md },
});
