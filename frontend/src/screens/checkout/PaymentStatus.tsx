import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Illustration } from '@/components/illustrations/Illustration';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

import type { CheckoutView } from './checkoutWording';
import { SeriesSummaryRow } from './SeriesSummaryRow';

type Props = { series: Schemas['SeriesSummary']; view: Exclude<CheckoutView, { kind: 'order' }> };

/** A payment that is waiting for a verdict, or a series that needs none. */
export function PaymentStatus({ series, view }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View aria-live="polite" style={styles.status}>
        {view.kind === 'unlocked' ? (
          <Illustration name="done" />
        ) : (
          <IconDisc icon={Hourglass} tone="warning" size={88} />
        )}
        <Text role="heading" variant="heroTitle" align="center">
          {view.title}
        </Text>
        <Text color="textSecondary" align="center" style={styles.message}>
          {view.message}
        </Text>
      </View>
      <Card>
        <SeriesSummaryRow series={series} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl },
  status: { alignItems: 'center', gap: spacing.md },
  message: { maxWidth: 320 },
});
