import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useAttempt } from '@/store/attempts/attemptHooks';
import { getRemainingMs, getStage, isAnswered } from '@/store/attempts/localAttempt';

import { ContinueTestCard } from './ContinueTestCard';

/** An attempt that this device holds: running, waiting to be sent, or refused by the server. */
export function DeviceAttempt({ attemptId }: { attemptId: string }): ReactElement | null {
  const summary = useAttempt(attemptId, (attempt) => ({
    stage: getStage(attempt),
    title: attempt.title,
    remainingSec: Math.ceil(getRemainingMs(attempt) / 1000),
    answeredCount: Object.values(attempt.answers).filter(isAnswered).length,
    questionCount: attempt.questionCount,
  }));
  if (!summary) return null;
  const { stage, ...progress } = summary;
  if (stage === 'running') return <ContinueTestCard attemptId={attemptId} {...progress} />;

  const isRefused = stage === 'refused';
  return (
    <Banner
      tone="warning"
      icon={isRefused ? undefined : CloudUpload}
      title={progress.title}
      message={
        isRefused
          ? 'This phone’s answers were not accepted. See why.'
          : 'Saved on this phone and waiting to be sent.'
      }
      onPress={() => router.push(`/attempts/${attemptId}/result`)}
    />
  );
}
