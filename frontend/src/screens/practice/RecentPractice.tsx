import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatDate, formatNumber } from '@/lib/format';
import { spacing } from '@/theme';

type Props = { results: Schemas['PracticeResult'][] };

export function RecentPractice({ results }: Props): ReactElement | null {
  if (results.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title="Recent practice" />
      {results.map(({ attemptId, title, submittedAt, score, maxScore }) => (
        <ListRow
          key={attemptId}
          icon={Target}
          tone="accent"
          title={title}
          subtitle={`${formatDate(submittedAt)} · ${formatNumber(score)} of ${formatNumber(maxScore)}`}
          onPress={() => router.push(`/attempts/${attemptId}/result`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm },
});
