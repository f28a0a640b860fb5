import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { GradientFill } from '@/components/ui/GradientFill';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';
import { LIMITED_FONT_SCALE, radii, spacing, useTheme } from '@/theme';

import { describeEntry, type Entry, getEntryName } from './standings';

/** The index of the entry on each step, from left to right. */
const STEP_ORDER = [1, 0, 2];

/** Equal ranks get equal steps. */
function getStepHeight(rank: number): number {
  return [92, 64][rank - 1] ?? 48;
}

export function Podium({ entries }: { entries: Entry[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.podium}>
      {STEP_ORDER.map((index) => {
        const entry = entries[index];
        if (entry) return <PodiumStep key={index} entry={entry} />;
        const vacantStep = { height: getStepHeight(index + 1), backgroundColor: colors.card };
        return <View key={index} style={[styles.column, styles.step, vacantStep]} />;
      })}
    </View>
  );
}

function PodiumStep({ entry }: { entry: Entry }): ReactElement {
  const { colors } = useTheme();
  const isFirst = entry.rank === 1;
  const step = { minHeight: getStepHeight(entry.rank), backgroundColor: colors.accentTint };
  return (
    <View accessible aria-label={describeEntry(entry)} style={styles.column}>
      <View style={styles.person}>
        <Avatar
          name={entry.displayName}
          size={isFirst ? 62 : 52}
          tone={isFirst ? 'warning' : undefined}
        />
        <Text
          variant="row"
          color={entry.isOwn ? 'accentText' : 'text'}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.name}
        >
          {getEntryName(entry)}
        </Text>
        <Text variant="meta" color="textMuted" isTabular>
          {formatNumber(entry.score)}
        </Text>
      </View>
      <View style={[styles.step, step]}>
        {isFirst && <GradientFill />}
        <Text variant="title" color={isFirst ? 'gold' : 'accentText'}>
          {entry.rank}
        </Text>
      </View>
    </View>
  );
}

export function PodiumSkeleton(): ReactElement {
  return (
    <View style={styles.podium}>
      {STEP_ORDER.map((index) => (
        <View key={index} style={[styles.column, styles.skeletonColumn]}>
          <Skeleton width={56} height={56} radius={radii.full} />
          <Skeleton width="60%" height={14} />
          <Skeleton width="100%" height={getStepHeight(index + 1)} radius={radii.input} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1 },
  skeletonColumn: { alignItems: 'center', gap: spacing.md },
  person: { alignItems: 'center', paddingBottom: spacing.xs },
  name: { alignSelf: 'stretch', paddingTop: spacing.xs },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: spacing.xs,
    borderTopLeftRadius: radii.input,
    borderTopRightRadius: radii.input,
  },
});
