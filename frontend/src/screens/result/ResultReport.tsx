import Gauge from 'lucide-react-native/icons/gauge';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { LeaderboardRow } from '@/screens/leaderboard/LeaderboardRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { openAttemptReport } from '@/lib/attemptNavigation';
import { RegradeNotices } from '@/screens/regrade/RegradeNotices';

import { DifficultQuestions } from './DifficultQuestions';
import { ResultInsights } from './ResultInsights';
import { submissionNotices, unrankedExplanations } from './resultWording';
import { ScoreBreakdown } from './ScoreBreakdown';
import { ScoreHero } from './ScoreHero';

type Props = { attempt: Schemas['Attempt']; result: Schemas['AttemptResult'] };

export function ResultReport({ attempt, result }: Props): ReactElement {
  const submissionNotice = submissionNotices[result.submissionKind];
  const isPractice = result.unrankedReason === 'practice';
  return (
    <>
      <ScoreHero testTitle={attempt.testTitle} result={result} />
      <RegradeNotices attemptId={attempt.id} result={result} />
      {result.unrankedReason && (
        <Banner
          title={isPractice ? 'This was practice' : 'This attempt is unranked'}
          message={unrankedExplanations[result.unrankedReason]}
        />
      )}
      {result.isRanked && result.attemptCount === 1 && (
        <Banner
          icon={Users}
          title="You’re the first to sit this test"
          message="Percentile counts the attempts below yours, so it changes as others finish."
        />
      )}
      {submissionNotice && <Banner tone="neutral" icon={Timer} {...submissionNotice} />}
      <ScoreBreakdown result={result} />
      <ResultInsights attemptId={attempt.id} sections={result.sections} hasCohort={!isPractice}>
        <View>
          {attempt.seriesId && <LeaderboardRow testId={attempt.testId} exam={attempt.exam} />}
          <ListRow
            leading={<Icon icon={Gauge} color="accentText" />}
            title="Efficiency and strategy"
            onPress={() => openAttemptReport(attempt.id)}
          />
        </View>
      </ResultInsights>
      <DifficultQuestions attemptId={attempt.id} questions={result.difficultQuestions} />
    </>
  );
}
