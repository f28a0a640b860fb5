import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getAttemptStrategyQueryOptions } from '@/api/strategy';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { openSolutions } from '@/lib/attemptNavigation';
import { formatDate } from '@/lib/format';

import { FigureTiles } from './FigureTiles';
import { HabitsCard } from './HabitsCard';
import { NextActions } from './NextActions';
import { PaceBreakdown } from './PaceBreakdown';
import { StrategySkeleton } from './StrategySkeleton';
import { TimelineCard } from './TimelineCard';

/** The strategy report of the attempt in the route. A mentor's route also holds `studentId`. */
export function AttemptReportScreen(): ReactElement {
  const { attemptId, studentId } = useLocalSearchParams<{
    attemptId: string;
    studentId?: string;
  }>();
  const query = useQuery(getAttemptStrategyQueryOptions(attemptId, studentId));
  return (
    <Screen header={<ScreenHeader title="Test report" />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<StrategySkeleton />}>
        {(report) => <AttemptReport report={report} isReadOnly={studentId !== undefined} />}
      </QueryView>
    </Screen>
  );
}

type Props = { report: Schemas['AttemptStrategy']; isReadOnly: boolean };

function AttemptReport({ report, isReadOnly }: Props): ReactElement {
  const { attemptId, figures, timeline } = report;

  function openClass(paceClass: Schemas['PaceClass']): void {
    const questionIds = timeline?.questions
      .filter((question) => question.paceClass === paceClass)
      .flatMap(({ id }) => id ?? []);
    openSolutions(attemptId, { questionIds });
  }

  return (
    <>
      <View>
        <Text role="heading" variant="heroTitle">
          {report.testTitle}
        </Text>
        <Text variant="meta" color="textMuted">
          Efficiency and strategy · {formatDate(report.submittedAt)}
        </Text>
      </View>
      <FigureTiles figures={figures} />
      {timeline ? (
        <>
          <TimelineCard attemptId={attemptId} timeline={timeline} isReadOnly={isReadOnly} />
          <NextActions actions={report.actions} />
        </>
      ) : (
        <Banner
          icon={Hourglass}
          title="Waiting for any unsent answers"
          message="The timeline and advice appear once the phone used for this test reconnects, or 15 minutes after the test ended."
        />
      )}
      <PaceBreakdown
        classes={figures.classes}
        onOpenClass={timeline && !isReadOnly ? openClass : undefined}
      />
      <HabitsCard figures={figures} />
    </>
  );
}
