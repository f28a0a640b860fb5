import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '@/components/ui/GradientFill';
import type { Kind, Subject } from '@/lib/labels';

import { getCoverArt } from './coverArt';
import { Motif } from './Motif';

type Props = { subject: Subject | null; kind?: Kind; size: number };

export function SubjectCover({ subject, kind, size }: Props): ReactElement {
  const { gradient, motif } = getCoverArt(subject, kind);
  return (
    <View style={[styles.cover, { width: size, height: size, borderRadius: 8 + size / 10 }]}>
      <GradientFill colors={gradient} />
      <Motif name={motif} size={size * 0.76} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
