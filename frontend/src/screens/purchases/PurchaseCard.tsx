import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDate, formatPrice } from '@/lib/format';
import { spacing } from '@/theme';

const BADGE_BY_STATUS: Record<Schemas['PurchaseStatus'], BadgeProps> = {
  paid: { label: 'Paid', tone: 'success', icon: CircleCheck },
  pending: { label: 'Pending', tone: 'warning', icon: Hourglass },
  failed: { label: 'Failed', tone: 'error', icon: CircleX },
  refunded: { label: 'Refunded', tone: 'info', icon: Undo2 },
};

const STORE_LABELS: Record<Schemas['Store'], string> = {
  googlePlay: 'Google Play',
  appStore: 'App Store',
};

export function PurchaseCard({ purchase }: { purchase: Schemas['Purchase'] }): ReactElement {
  const { seriesId, seriesTitle, status, store, orderId, amountInr, createdAt } = purchase;

  function openPurchase(): void {
    router.push(status === 'pending' ? `/checkout/${seriesId}` : `/series/${seriesId}`);
  }

  return (
    <Card onPress={openPurchase} style={styles.card}>
      <View style={styles.heading}>
        <Text variant="header" style={styles.title}>
          {seriesTitle}
        </Text>
        <Text variant="header" isTabular>
          {formatPrice(amountInr)}
        </Text>
      </View>
      <View style={styles.facts}>
        <Badge {...BADGE_BY_STATUS[status]} />
        <Text variant="meta" color="textMuted">
          {formatDate(createdAt)} · {STORE_LABELS[store]}
        </Text>
      </View>
      {orderId !== null && (
        <Text variant="caption" color="textMuted">
          Order {orderId}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
