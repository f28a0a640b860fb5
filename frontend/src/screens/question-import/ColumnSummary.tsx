import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatCount } from '@/lib/format';
import { spacing } from '@/theme';

type Props = { labels: string[]; ignoredColumns: string[] };

export function ColumnSummary({ labels, ignoredColumns }: Props): ReactElement {
  return (
    <>
      <SectionHeader title="Columns found" />
      <View style={styles.badges}>
        {labels.map((label) => (
          <Badge key={label} icon={Check} tone="success" label={label} />
        ))}
      </View>
      {ignoredColumns.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(ignoredColumns.length, 'column')} ignored`}
          message={ignoredColumns.join(', ')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
