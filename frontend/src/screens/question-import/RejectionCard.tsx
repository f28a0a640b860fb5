import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radii, spacing, useTheme } from '@/theme';

import type { RejectionWording } from './rejectionWording';

type Props = { rowNumber: number; columnLabel: string | null; wording: RejectionWording };

export function RejectionCard({ rowNumber, columnLabel, wording }: Props): ReactElement {
  const { colors } = useTheme();
  const { cause, remedy, excerpt } = wording;
  return (
    <Card style={styles.card}>
      <View style={styles.location}>
        <Badge label={`Row ${rowNumber}`} tone="error" />
        {columnLabel && (
          <Text variant="label" color="textMuted">
            {columnLabel}
          </Text>
        )}
      </View>
      <Text variant="row">{cause}</Text>
      {excerpt ? (
        <View style={[styles.excerpt, { backgroundColor: colors.surface }]}>
          <Text variant="meta" selectable>
            {excerpt}
          </Text>
        </View>
      ) : null}
      <Text variant="meta" color="textSecondary">
        {remedy}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  location: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  excerpt: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.tile },
});
