import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDuration, formatNumber } from '@/lib/format';
import { radii, spacing, useTheme } from '@/theme';

import { paceClasses, paceColors } from './paceClasses';

type PaceClass = Schemas['PaceClass'];
type ClassTotal = Schemas['StrategyFigures']['classes'][number];
type Props = { classes: ClassTotal[]; onOpenClass?: (paceClass: PaceClass) => void };

export function PaceBreakdown({ classes, onOpenClass }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <Text role="heading" variant="header">
        How the questions went
      </Text>
      <View aria-hidden style={styles.bar}>
        {classes
          .filter(({ questionCount }) => questionCount > 0)
          .map(({ paceClass, questionCount }) => (
            <View
              key={paceClass}
              style={{ flexGrow: questionCount, backgroundColor: colors[paceColors[paceClass]] }}
            />
          ))}
      </View>
      <View>
        {classes.map((total) => (
          <ClassRow
            key={total.paceClass}
            total={total}
            color={colors[paceColors[total.paceClass]]}
            hasChevronColumn={onOpenClass !== undefined}
            onPress={
              onOpenClass && total.questionCount > 0
                ? () => onOpenClass(total.paceClass)
                : undefined
            }
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        The usual time is what a typical student takes to get the question right. Until 30 students
        have, it is the paper’s time per question.
      </Text>
    </Card>
  );
}

type ClassRowProps = {
  total: ClassTotal;
  color: string;
  hasChevronColumn: boolean;
  onPress?: () => void;
};

function ClassRow({ total, color, hasChevronColumn, onPress }: ClassRowProps): ReactElement {
  const { label, hint } = paceClasses[total.paceClass];
  const { questionCount, timeSec } = total;
  return (
    <ListRow
      title={label}
      subtitle={hint}
      accessibilityLabel={`${label}: ${formatCount(questionCount, 'question')}, ${formatDuration(timeSec)}`}
      leading={<View style={[styles.swatch, { backgroundColor: color }]} />}
      trailing={
        <>
          <View style={styles.total}>
            <Text variant="row" color={questionCount > 0 ? 'text' : 'textMuted'} isTabular>
              {formatNumber(questionCount)}
            </Text>
            {timeSec > 0 && (
              <Text variant="caption" color="textMuted">
                {formatDuration(timeSec)}
              </Text>
            )}
          </View>
          {hasChevronColumn && (
            <View style={styles.chevron}>
              {onPress && <Icon icon={ChevronRight} size={spacing.lg} color="textMuted" />}
            </View>
          )}
        </>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 14, borderRadius: radii.full, overflow: 'hidden' },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radii.full },
  chevron: { width: spacing.lg },
  total: { alignItems: 'flex-end', gap: 2 },
});
