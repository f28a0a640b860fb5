import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCoverArt } from '@/components/illustrations/coverArt';
import { Motif } from '@/components/illustrations/Motif';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { examLabels, kindLabels, type Exam, type Kind, type Subject } from '@/lib/labels';
import { spacing } from '@/theme';

type Props = {
  item: { title: string; exam: Exam; kind: Kind };
  subject?: Subject | null;
  caption?: string;
};

/** The cover of a test or a series. */
export function Cover({ item, subject = null, caption }: Props): ReactElement {
  const { gradient, motif } = getCoverArt(subject, item.kind);
  const isLargeText = useIsLargeText();
  return (
    <HeroCard gradient={gradient} style={styles.cover}>
      <View style={styles.heading}>
        <Text variant="label" color="onHero">
          {examLabels[item.exam]} · {kindLabels[item.kind]}
        </Text>
        <Text role="heading" variant="heroTitle" color="onHero">
          {item.title}
        </Text>
        {caption ? (
          <Text variant="meta" color="onHero">
            {caption}
          </Text>
        ) : null}
      </View>
      {!isLargeText && <Motif name={motif} size={84} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', alignItems: 'center', minHeight: 132 },
  heading: { flex: 1, gap: spacing.xs },
});
