import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NcertLocation } from '@/api/ncert';
import { Text } from '@/components/ui/Text';
import { subjectTones } from '@/lib/labels';
import { spacing } from '@/theme';

import { formatBook, formatQuestionNo, splitChapter } from './ncertWording';

export function SolutionHeading({ location }: { location: NcertLocation }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="label" tone={subjectTones[location.subject]}>
        {`${formatBook(location)} · ${splitChapter(location.chapter).title}`}
      </Text>
      <Text role="heading" variant="title">
        {formatQuestionNo(location.questionNo)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
