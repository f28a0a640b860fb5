import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { spacing } from '@/theme';

/** Loading cards in the shape of a post: a byline above two lines of text. */
export function PostSkeletons({ count }: { count: number }): ReactElement {
  return (
    <View style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonList rowCount={1} />
          <Skeleton height={14} />
          <Skeleton height={14} width="70%" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
