import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import type { Action } from '@/components/ui/action';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { openSolutions } from '@/lib/attemptNavigation';
import { formatClock, formatDuration } from '@/lib/format';
import { radii, spacing, useTheme } from '@/theme';

import { paceClasses } from './paceClasses';
import { TimelineChart } from './TimelineChart';
import { summarizeTimeline } from './timelineLayout';

type Props = {
  attemptId: string;
  timeline: Schemas['AttemptTimeline'];
  isReadOnly: boolean;
  subtitle?: string;
  action?: Action;
};

export function TimelineCard(props: Props): ReactElement {
  const { attemptId, timeline, isReadOnly, subtitle, action } = props;
  const [visitIndex, setVisitIndex] = useState<number | null>(null);
  const hasVisits = timeline.visits.length > 0;
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="header">
          How {isReadOnly ? 'the' : 'your'} {formatDuration(timeline.timeUsedSec)} went
        </Text>
        {subtitle ? (
          <View style={styles.line}>
            <Text variant="meta" color="textMuted" numberOfLines={1} style={styles.fill}>
              {subtitle}
            </Text>
            {action && <TextLink {...action} />}
          </View>
        ) : null}
      </View>
      {hasVisits && (
        <TimelineChart timeline={timeline} selectedIndex={visitIndex} onSelect={setVisitIndex} />
      )}
      {visitIndex === null ? (
        <Text variant={hasVisits ? 'caption' : 'body'} color="textMuted">
          {hasVisits
            ? `${summarizeTimeline(timeline)} Touch a bar for details.`
            : 'No time on questions was recorded in this test.'}
        </Text>
      ) : (
        <VisitDetail
          attemptId={attemptId}
          timeline={timeline}
          visitIndex={visitIndex}
          onSelect={setVisitIndex}
        />
      )}
    </Card>
  );
}

type VisitDetailProps = Pick<Props, 'attemptId' | 'timeline'> & {
  visitIndex: number;
  onSelect: (visitIndex: number) => void;
};

/** The arrows reach visits that are too narrow for a finger. */
function VisitDetail(props: VisitDetailProps): ReactElement | null {
  const { attemptId, timeline, visitIndex, onSelect } = props;
  const { colors } = useTheme();
  const visit = timeline.visits[visitIndex];
  const question = visit && timeline.questions[visit.questionIndex];
  if (!visit || !question) return null;

  const { id: questionId, timeSec, referenceTimeSec, referenceSource } = question;
  const { label, tone } = paceClasses[question.paceClass];
  const source = referenceSource === 'solvers' ? 'solvers’ median' : 'paper’s pace';
  return (
    <View style={[styles.detail, { backgroundColor: colors.surface }]}>
      <View accessible aria-live="polite" style={styles.heading}>
        <View style={[styles.line, styles.wrapping]}>
          <Text variant="row">Question {question.number}</Text>
          <Badge label={label} tone={tone} />
        </View>
        <Text variant="meta" color="textSecondary">
          Open from {formatClock(visit.startMs / 1000)} to {formatClock(visit.endMs / 1000)}
        </Text>
        <Text variant="meta" color="textSecondary">
          {formatClock(timeSec)} in all · usually {formatClock(referenceTimeSec)} ({source})
        </Text>
      </View>
      <View style={styles.line}>
        <IconButton
          icon={ChevronLeft}
          label="Previous visit"
          isDisabled={visitIndex === 0}
          onPress={() => onSelect(visitIndex - 1)}
        />
        {questionId && (
          <Button
            variant="secondary"
            size="small"
            label="Solution"
            onPress={() => openSolutions(attemptId, { questionId })}
            style={styles.fill}
          />
        )}
        <IconButton
          icon={ChevronRight}
          label="Next visit"
          isDisabled={visitIndex === timeline.visits.length - 1}
          onPress={() => onSelect(visitIndex + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  detail: { gap: spacing.md, padding: spacing.md, borderRadius: radii.tile },
});
