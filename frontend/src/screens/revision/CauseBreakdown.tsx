import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCauseReportQueryOptions } from '@/api/revision';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { getVisibleData } from '@/components/ui/queryState';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber } from '@/lib/format';
import type { ReportTabProps } from '@/screens/reports/reportTabProps';
import { layout, radii, spacing } from '@/theme';

import { causeLabels } from './revisionLabels';

type Props = Pick<ReportTabProps, 'filter' | 'isReadOnly'>;

export function CauseBreakdown({ filter, isReadOnly }: Props): ReactElement | null {
  const query = useQuery(getCauseReportQueryOptions(filter));
  const totals = getVisibleData(query)?.totals;
  if (!totals) {
    return query.error ? (
      <RetryBanner title="Couldn’t load marks lost by cause" query={query} />
    ) : (
      <Skeleton height={220} radius={radii.card} />
    );
  }
  if (totals.length === 0) return null;

  const maxMarksLost = Math.max(...totals.map(({ marksLost }) => marksLost));
  return (
    <Card>
      <Text role="heading" variant="header">
        Marks lost by cause
      </Text>
      <View>
        {totals.map((total) => (
          <CauseRow
            key={total.cause ?? 'none'}
            total={total}
            maxMarksLost={maxMarksLost}
            isReadOnly={isReadOnly}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        A wrong answer costs the question’s marks and the penalty.{' '}
        {isReadOnly ? 'The student tags each cause.' : 'Tag its cause under the solution.'}
      </Text>
    </Card>
  );
}

type RowProps = {
  total: Schemas['CauseReport']['totals'][number];
  maxMarksLost: number;
  isReadOnly: boolean;
};

function CauseRow({ total, maxMarksLost, isReadOnly }: RowProps): ReactElement {
  const { cause, marksLost } = total;
  const title = cause ? causeLabels[cause] : 'Not tagged';
  const answers = formatCount(total.answerCount, 'answer');
  const label = `${title}: ${formatCount(marksLost, 'mark')} lost in ${answers}`;
  const figures = (
    <View aria-hidden style={styles.figures}>
      <View style={styles.line}>
        <Text variant="row" style={styles.title}>
          {title}
          <Text variant="meta" color="textMuted">
            {' '}
            · {answers}
          </Text>
        </Text>
        <Text variant="row" isTabular>
          {formatNumber(-marksLost)}
        </Text>
      </View>
      <ProgressBar
        progress={marksLost / maxMarksLost}
        label={title}
        tone={cause ? 'error' : 'neutral'}
      />
    </View>
  );
  if (isReadOnly) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {figures}
      </View>
    );
  }
  return (
    <PressableScale
      aria-label={label}
      style={styles.row}
      onPress={() => router.push({ pathname: '/revision', params: { cause: cause ?? 'all' } })}
    >
      {figures}
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.touchTarget,
    paddingVertical: spacing.sm,
  },
  figures: { flex: 1, gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
