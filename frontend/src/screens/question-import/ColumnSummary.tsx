import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatCount } from '@/lib/format';
import { spacing } from '@/theme';

import { columnLabels } from './rejectionWording';

type Props = { preview: Schemas['ImportPreview'] };

export function ColumnSummary({
  preview: { recognizedColumns, ignoredColumns },
}: Props): ReactElement {
  return (
    <>
      <SectionHeader title="Columns found" />
      <View style={styles.badges}>
        {recognizedColumns.map(({ column }) => (
          <Badge key={column} icon={Check} tone="success" label={columnLabels[column]} />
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
