import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatCount, formatNumber } from '@/lib/format';
import { radii, spacing, useTheme } from '@/theme';

import { describeEntry, type Entry, getEntryName } from './standings';

type Props = { entry: Entry; isWeekly: boolean; isPinned?: boolean };

export function EntryRow({ entry, isWeekly, isPinned = false }: Props): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { isOwn } = entry;
  return (
    <View
      accessible
      aria-label={isPinned ? `Your position: ${describeEntry(entry)}` : describeEntry(entry)}
      style={[styles.row, isOwn && { backgroundColor: colors.accentTint }]}
    >
      <Text
        variant={isOwn ? 'header' : 'row'}
        color={isOwn ? 'accentText' : 'textMuted'}
        isTabular
        style={styles.rank}
      >
        {formatNumber(entry.rank)}
      </Text>
      {!isLargeText && (
        <Avatar name={entry.displayName} size={40} tone={isOwn ? 'accent' : undefined} />
      )}
      <View style={styles.name}>
        <Text variant="row" numberOfLines={1}>
          {getEntryName(entry)}
        </Text>
        {isWeekly && (
          <Text variant="caption" color="textSecondary">
            {formatCount(entry.testCount, 'test')}
          </Text>
        )}
      </View>
      <Text variant="header" isTabular>
        {formatNumber(entry.score)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  rank: { minWidth: spacing.xxl },
  name: { flex: 1 },
});
