import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { SubjectCover } from '@/components/illustrations/SubjectCover';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { examLabels } from '@/lib/labels';
import { spacing } from '@/theme';

export function SeriesSummaryRow({ series }: { series: Schemas['SeriesSummary'] }): ReactElement {
  return (
    <View style={styles.row}>
      <SubjectCover subject={series.mainSubject} kind={series.kind} size={64} />
      <View style={styles.text}>
        <Text variant="header">{series.title}</Text>
        <Text variant="meta" color="textMuted">
          {examLabels[series.exam]} · {formatCount(series.testCount, 'test')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
