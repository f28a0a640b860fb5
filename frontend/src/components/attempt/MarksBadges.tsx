import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { formatSignedNumber } from '@/lib/format';
import { spacing } from '@/theme';

type Props = { section: { marksCorrect: number; marksWrong: number } };

export function MarksBadges({ section }: Props): ReactElement {
  const correctMarks = formatSignedNumber(section.marksCorrect);
  const wrongMarks = formatSignedNumber(section.marksWrong);
  return (
    <View
      accessible
      aria-label={`${correctMarks} if correct, ${wrongMarks} if wrong`}
      style={styles.badges}
    >
      <Badge label={correctMarks} tone="success" />
      <Badge label={wrongMarks} tone={section.marksWrong < 0 ? 'error' : 'info'} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', gap: spacing.xs },
});
