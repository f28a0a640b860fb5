import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatPrice } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { spacing } from '@/theme';

type Props = { productId: string; priceInr: number };

/** The product that the editor must create in the stores for a paid series. */
export function StoreProductCard({ productId, priceInr }: Props): ReactElement {
  async function copyProductId(): Promise<void> {
    const isCopied = await setStringAsync(productId).catch(() => false);
    if (isCopied) showToast('Product id copied', 'success');
    else showToast('Couldn’t copy. Try again.', 'error');
  }

  return (
    <Card tone="accent" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.product}>
          <Text variant="label" color="accentText">
            Store product id
          </Text>
          <Text variant="row">{productId}</Text>
        </View>
        <IconButton variant="plain" icon={Copy} label="Copy product id" onPress={copyProductId} />
      </View>
      <Text variant="meta" color="textSecondary">
        Students can buy this series once Google Play and the App Store have a product with this id,
        at {formatPrice(priceInr)}.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  product: { flex: 1, gap: 2 },
});
