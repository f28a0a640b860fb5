import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

/** The server counts one past this and stops. */
const MAX_EXACT_COUNT = 999;

export function DueRevisionCard({ dueCount }: { dueCount: number }): ReactElement {
  const countText = dueCount > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(dueCount);
  const unit = dueCount === 1 ? 'mistake' : 'mistakes';
  return (
    <Card
      accessibilityLabel={`Due for revision: ${countText} ${unit}`}
      style={styles.card}
      onPress={() => router.push('/revision')}
    >
      <Text variant="meta" color="textMuted">
        Due for revision
      </Text>
      <Text variant="stat" isTabular>
        {countText}
        <Text variant="meta" color="textMuted">
          {` ${unit}`}
        </Text>
      </Text>
      <View style={styles.link}>
        <Text variant="label" color="accentText" style={styles.linkText}>
          {dueCount > 0 ? 'Revise now' : 'Notebook'}
        </Text>
        <Icon icon={ChevronRight} size={16} color="accentText" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginTop: 'auto',
    paddingVertical: spacing.xs,
  },
  linkText: { flexShrink: 1 },
});
