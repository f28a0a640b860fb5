import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { SubjectCover } from '@/components/illustrations/SubjectCover';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

type Props = Pick<Schemas['RevisionCard'], 'subject' | 'topicName'> & {
  detail: string;
  trailing?: ReactNode;
};

export function QuestionSource({ subject, topicName, detail, trailing }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <SubjectCover subject={subject} size={40} />
      <View style={styles.text}>
        <Text variant="row" numberOfLines={2}>
          {topicName}
        </Text>
        <Text variant="meta" color="textMuted">
          {subject} · {detail}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
