import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatCount, formatPrice } from '@/lib/format';
import { radii, spacing, useTheme } from '@/theme';

import { SeriesSummaryRow } from './SeriesSummaryRow';

/** The series, its price and what the price buys. */
export function OrderDetails({ series }: { series: Schemas['SeriesSummary'] }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Card>
        <SeriesSummaryRow series={series} />
        <View accessible style={[styles.total, { backgroundColor: colors.surface }]}>
          <View style={styles.totalLabel}>
            <Text variant="row">Total</Text>
            <Text variant="meta" color="textMuted">
              Pay once, no renewal
            </Text>
          </View>
          <Text variant="title">{formatPrice(series.priceInr)}</Text>
        </View>
      </Card>
      <RowGroup title="What you get">
        <ListRow
          icon={ClipboardList}
          tone="accent"
          title={`${formatCount(series.testCount, 'test')}, ${formatCount(series.questionCount, 'question')}`}
          subtitle="Retake them as often as you like"
        />
        <ListRow
          icon={BookOpenCheck}
          tone="success"
          title="Worked solutions"
          subtitle="An explanation for every question"
        />
        <ListRow
          icon={ChartColumn}
          tone="physics"
          title="Rank and analysis"
          subtitle="Your percentile and weak topics"
        />
        <ListRow
          icon={Smartphone}
          tone="warning"
          title="On any phone"
          subtitle="It stays with your Kasoti account"
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  totalLabel: { flexShrink: 1 },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
  },
});
