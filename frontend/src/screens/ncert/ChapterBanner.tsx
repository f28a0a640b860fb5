import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NcertBook } from '@/api/ncert';
import { SubjectCover } from '@/components/illustrations/SubjectCover';
import { Text } from '@/components/ui/Text';
import { subjectTones } from '@/lib/labels';
import { spacing } from '@/theme';

import { formatBook, splitChapter } from './ncertWording';

type Props = { location: NcertBook & { chapter: string } };

export function ChapterBanner({ location }: Props): ReactElement {
  const { number, title } = splitChapter(location.chapter);
  return (
    <View style={styles.banner}>
      <SubjectCover subject={location.subject} size={64} />
      <View style={styles.text}>
        <Text variant="label" tone={subjectTones[location.subject]}>
          {number ? `${formatBook(location)} · Chapter ${number}` : formatBook(location)}
        </Text>
        <Text role="heading" variant="heroTitle">
          {title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xs },
});
