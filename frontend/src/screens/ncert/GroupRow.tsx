import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { type Subject, subjectTones } from '@/lib/labels';
import { radii, spacing, useTheme } from '@/theme';

type Props = {
  title: string;
  number?: string;
  subject: Subject;
  solutionCount: number;
  onPress: () => void;
};

/** A chapter or an exercise. The disc shows `number`, or an icon when there is none. */
export function GroupRow({ title, number, subject, solutionCount, onPress }: Props): ReactElement {
  const tone = subjectTones[subject];
  const { tones } = useTheme();
  const disc = (
    <View style={[styles.disc, { backgroundColor: tones[tone].tint }]}>
      {number ? (
        <Text variant="header" tone={tone} isTabular>
          {number}
        </Text>
      ) : (
        <Icon icon={BookOpen} size={20} tone={tone} />
      )}
    </View>
  );
  return (
    <Card style={styles.card}>
      <ListRow
        leading={disc}
        title={title}
        subtitle={formatCount(solutionCount, 'solution')}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  disc: {
    minWidth: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
