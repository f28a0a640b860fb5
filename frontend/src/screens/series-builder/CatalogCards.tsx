import { router, type Href } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { SubjectCover } from '@/components/illustrations/SubjectCover';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDuration, formatPrice } from '@/lib/format';
import { examLabels, kindLabels, type Kind, type Subject } from '@/lib/labels';
import { radii, spacing } from '@/theme';

const COVER_SIZE = 56;

type CardProps = {
  item: { title: string; kind: Kind; published: boolean };
  href: Href;
  subject: Subject | null;
  /** One line each; an undefined one is omitted. */
  facts: (string | undefined)[];
  badges: ReactNode;
};

function CatalogCard({ item, href, subject, facts, badges }: CardProps): ReactElement {
  return (
    <Card onPress={() => router.navigate(href)} style={styles.card}>
      <SubjectCover subject={subject} kind={item.kind} size={COVER_SIZE} />
      <View style={styles.details}>
        <Text variant="header" numberOfLines={3}>
          {item.title}
        </Text>
        <Text variant="meta" color="textMuted">
          {facts.filter(Boolean).join('\n')}
        </Text>
        <View style={styles.badges}>
          {item.published ? (
            <Badge label="Published" tone="success" />
          ) : (
            <Badge label="Draft" tone="info" />
          )}
          {badges}
        </View>
      </View>
    </Card>
  );
}

export function EditorSeriesCard({ series }: { series: Schemas['SeriesSummary'] }): ReactElement {
  const facts = [
    examLabels[series.exam],
    kindLabels[series.kind],
    formatCount(series.testCount, 'test'),
  ];
  return (
    <CatalogCard
      item={series}
      href={`/editor/series/${series.id}`}
      subject={series.mainSubject}
      facts={[facts.join(' · ')]}
      badges={<Badge label={formatPrice(series.priceInr)} tone="accent" />}
    />
  );
}

type TestProps = { test: Schemas['EditorTestSummary'] | Schemas['SeriesTest'] };

export function EditorTestCard({ test }: TestProps): ReactElement {
  const summary = 'seriesTitle' in test ? test : undefined;
  const [subject = null, ...otherSubjects] = test.subjects;
  const size = `${formatCount(test.questionCount, 'question')} · ${formatDuration(test.durationMin * 60)}`;
  return (
    <CatalogCard
      item={test}
      href={`/editor/tests/${test.id}`}
      subject={otherSubjects.length === 0 ? subject : null}
      facts={[summary?.seriesTitle, size]}
      badges={
        <>
          {summary?.isAttempted && <Badge label="Attempted" tone="accent" icon={Lock} />}
          {test.published && summary?.isSeriesPublished === false && (
            <Badge label="Series is a draft" tone="warning" />
          )}
        </>
      }
    />
  );
}

export function CatalogCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <Skeleton width={COVER_SIZE} height={COVER_SIZE} radius={radii.tile} />
      <View style={styles.skeletonLines}>
        <Skeleton width="80%" height={16} />
        <Skeleton width="55%" height={12} />
        <Skeleton width="40%" height={24} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  skeletonLines: { flex: 1, gap: spacing.sm },
  details: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
