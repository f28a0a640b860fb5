import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { EXAM_CHOICES } from '@/lib/examChoices';
import { formatCount } from '@/lib/format';
import { useCurrentUser } from '@/store/authStore';
import { layout, spacing } from '@/theme';

/** One card for each exam, the target exam first. Each opens that exam's series. */
export function ExamCards({ exams }: Pick<Schemas['Home'], 'exams'>): ReactElement {
  const { targetExam } = useCurrentUser();
  const targetFirst = [
    ...EXAM_CHOICES.filter(({ value }) => value === targetExam),
    ...EXAM_CHOICES.filter(({ value }) => value !== targetExam),
  ];

  return (
    <View style={styles.section}>
      <SectionHeader title="Your exams" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {targetFirst.map(({ value, label, icon, tone }) => {
          const testCount = exams.find(({ exam }) => exam === value)?.testCount;
          const isTarget = value === targetExam;
          return (
            <Card
              key={value}
              tone={isTarget ? 'accent' : undefined}
              style={styles.card}
              onPress={() => router.navigate({ pathname: '/series', params: { exam: value } })}
            >
              <View style={styles.cardTop}>
                <Icon icon={icon} tone={isTarget ? 'accent' : tone} />
                {isTarget && <Badge label="Target" tone="accent" />}
              </View>
              <Text variant="header">{label}</Text>
              <Text variant="meta" color="textSecondary">
                {testCount ? `${formatCount(testCount, 'test')} taken` : 'Explore series'}
              </Text>
            </Card>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  scroller: { marginHorizontal: -layout.gutter },
  cards: { gap: spacing.md, paddingHorizontal: layout.gutter },
  card: { minWidth: 148, gap: 2 },
  cardTop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
});
