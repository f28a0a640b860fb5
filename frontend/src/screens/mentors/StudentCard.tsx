import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { formatNumber, formatPercent } from '@/lib/format';
import { spacing } from '@/theme';

import { StudentIdentity } from './StudentIdentity';

type Props = { student: Schemas['StudentSummary']; now: number };

export function StudentCard({ student, now }: Props): ReactElement {
  const { id, attemptCount, averageShare, weakTopics } = student;
  return (
    <Card onPress={() => router.push(`/students/${id}`)}>
      <StudentIdentity
        student={student}
        now={now}
        trailing={<Icon icon={ChevronRight} size={20} color="textMuted" />}
      />
      {attemptCount > 0 && (
        <>
          <StatGrid columnCount={2}>
            <StatTile label="Average score" value={formatPercent(averageShare)} />
            <StatTile label="Tests taken" value={formatNumber(attemptCount)} />
          </StatGrid>
          <View style={styles.topics}>
            <Text variant="caption" color="textMuted" style={styles.topicsLabel}>
              {weakTopics.length > 0 ? 'Weak topics' : 'No weak topics so far'}
            </Text>
            {weakTopics.map((topic) => (
              <Badge key={topic.id} label={topic.name} tone="error" />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  topics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  topicsLabel: { width: '100%' },
});
