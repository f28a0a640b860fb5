import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { WriteFailureBanner } from '@/components/attempt/WriteFailureBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/lib/toast';
import { useAttempt, useIsSyncStalled, usePaper } from '@/store/attempts/attemptHooks';
import { useAttemptStore } from '@/store/attempts/attemptStore';
import { syncAttempt } from '@/store/attempts/syncQueue';
import { spacing, useTheme } from '@/theme';

import { ProvisionalReport } from './ProvisionalReport';
import { summarizeAttempt } from './provisionalSummary';

type Props = { attemptId: string };

const QUEUE_MESSAGE =
  'Your answers are sent once you are online. A first attempt stays ranked if that is within 15 minutes of the timer’s end.';
const UNCONFIRMED_CLOCK_MESSAGE =
  'Time is up by this phone’s clock. If the clock was changed, connect now to get your time back.';

async function retrySubmission(attemptId: string): Promise<void> {
  await syncAttempt(attemptId);
  if (useAttemptStore.getState().syncFailureCounts[attemptId]) {
    showToast('Not sent yet. We will keep trying.');
  }
}

/** A finished attempt that the server has yet to accept. */
export function PendingSubmission({ attemptId }: Props): ReactElement {
  const isStalled = useIsSyncStalled(attemptId);
  return (
    <Screen
      header={<ScreenHeader title="Result" />}
      footer={
        isStalled && <Button label="Try sending now" onPress={() => retrySubmission(attemptId)} />
      }
    >
      {isStalled ? <ProvisionalResult attemptId={attemptId} /> : <SubmittingIndicator />}
    </Screen>
  );
}

function SubmittingIndicator(): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-busy style={styles.indicator}>
      <ActivityIndicator size="large" color={colors.accentText} />
      <Text variant="section">Submitting your test…</Text>
    </View>
  );
}

function ProvisionalResult({ attemptId }: Props): ReactElement {
  const paper = usePaper(attemptId).data?.paper;
  const progress = useAttempt(attemptId, ({ answers, visits, responseMarks }) => ({
    answers,
    visits,
    responseMarks,
  }));
  const hasWriteFailed = useAttemptStore((state) => state.writeFailures[attemptId]);
  const isClockUnconfirmed = useAttempt(attemptId, ({ submittedAtMs }) => submittedAtMs === null);
  const notice = hasWriteFailed ? (
    <WriteFailureBanner attemptId={attemptId} />
  ) : (
    <Banner
      tone="warning"
      icon={CloudOff}
      title="Saved on this phone"
      message={isClockUnconfirmed ? `${UNCONFIRMED_CLOCK_MESSAGE} ${QUEUE_MESSAGE}` : QUEUE_MESSAGE}
    />
  );
  if (!paper || !progress) return notice;
  return (
    <ProvisionalReport
      title={paper.title}
      summary={summarizeAttempt(paper, progress)}
      notice={notice}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
